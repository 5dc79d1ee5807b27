import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectShownGrade } from '@/store/dictation/selectors';
import { selectPlayingStepKind, selectShadowRepetition } from '@/store/playback/selectors';
import { selectIsLearnerLine, type SentenceHighlight } from '@/store/player/selectors';
import type { Sentence } from '@/types/catalogue';

import { ClipIndicator } from './ClipIndicator';
import { SpeakerAvatar } from './SpeakerAvatar';

/** Returns what the practice mode adds after the speaker's name, if anything. */
function useModeCaption(sentence: Sentence, isCurrent: boolean): string | null {
  const { t } = useTranslation();
  const isLearnerLine = useAppSelector((state) => selectIsLearnerLine(state, sentence));
  const grade = useAppSelector((state) => selectShownGrade(state, sentence.index));
  const repetitionNumber = useAppSelector((state) =>
    isCurrent ? selectShadowRepetition(state) : null,
  );
  const repetitionCount = useAppSelector((state) => state.settings.shadowRepetitionCount);

  if (isLearnerLine) return t('practice.you');
  if (repetitionNumber) {
    return t('common.position', { number: repetitionNumber, total: repetitionCount });
  }
  if (!grade) return null;
  if (grade.isCorrect) return t('dictation.correct');
  if (grade.correctWordCount === grade.expectedWordCount) return t('dictation.extraWords');
  return t('dictation.wordScore', {
    correctCount: grade.correctWordCount,
    total: grade.expectedWordCount,
  });
}

interface SpeakerLineProps {
  sentence: Sentence;
  highlight: SentenceHighlight;
}

export function SpeakerLine({ sentence, highlight }: SpeakerLineProps): ReactNode {
  const isCurrent = highlight !== 'none';
  const caption = useModeCaption(sentence, isCurrent);
  const isAnswerCorrect = useAppSelector(
    (state) => selectShownGrade(state, sentence.index)?.isCorrect,
  );
  const highlightColor = highlight === 'speak' ? 'accentText' : 'primary';
  const isPlayingClip = useAppSelector(
    (state) => isCurrent && selectPlayingStepKind(state) === 'sentence',
  );
  return (
    <Row style={styles.line}>
      <SpeakerAvatar speaker={sentence.speaker} />
      <AppText variant="captionStrong" color="textMuted" isScaleLimited>
        {sentence.speaker}
      </AppText>
      {caption && (
        <AppText
          variant="captionStrong"
          color={isAnswerCorrect ? 'success' : highlightColor}
          isScaleLimited
        >
          · {caption}
        </AppText>
      )}
      {isAnswerCorrect && <Icon name="checkmark-circle" size={16} color="success" />}
      {isPlayingClip && <ClipIndicator />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for the row's star and lookup buttons.
  line: {
    flexWrap: 'wrap',
    columnGap: 6,
    marginRight: 2 * MIN_TOUCH_SIZE - SPACING.lg,
    marginBottom: 6,
  },
});
