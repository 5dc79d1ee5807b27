import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnimatedHeight } from '@/components/ui/AnimatedHeight';
import { AppPressable } from '@/components/ui/AppPressable';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectShownGrade } from '@/store/dictation/selectors';
import { startPlayback } from '@/store/playback/thunks';
import { selectHighlight } from '@/store/player/selectors';
import type { Sentence } from '@/types/catalogue';

import { SentenceActions } from './SentenceActions';
import { SentenceControls } from './SentenceControls';
import { SentenceHighlightLayer } from './SentenceHighlightLayer';
import { EnglishText, TranslationText } from './SentenceTexts';
import { SpeakerLine } from './SpeakerLine';

interface SentenceRowProps {
  sentence: Sentence;
  onLookup: (sentence: Sentence) => void;
  onHeightChange: (rowIndex: number, height: number) => void;
}

export const SentenceRow = memo(function SentenceRow({
  sentence,
  onLookup,
  onHeightChange,
}: SentenceRowProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const highlight = useAppSelector((state) => selectHighlight(state, sentence));
  const isAnswerCorrect = useAppSelector(
    (state) => selectShownGrade(state, sentence.index)?.isCorrect,
  );
  const isCurrent = highlight !== 'none';
  const playSentence = (): void => dispatch(startPlayback(sentence.index, 'sentence'));

  return (
    <View
      testID="sentence-row"
      style={styles.row}
      onLayout={(event) => onHeightChange(sentence.index, event.nativeEvent.layout.height)}
    >
      <Card>
        <SentenceHighlightLayer highlight={isCurrent && isAnswerCorrect ? 'correct' : highlight} />
        {/* One touch target, but one screen-reader element for each language. */}
        <AppPressable
          accessible={false}
          role="none"
          tabIndex={-1}
          style={styles.texts}
          onPress={playSentence}
        >
          <View
            accessible
            role="button"
            aria-selected={isCurrent}
            accessibilityLanguage="en"
            accessibilityHint={t('player.playSentence')}
            accessibilityActions={[{ name: 'activate', label: t('player.playSentence') }]}
            onAccessibilityTap={playSentence}
            onAccessibilityAction={playSentence}
          >
            <SpeakerLine sentence={sentence} highlight={highlight} />
            <EnglishText sentence={sentence} />
          </View>
          <TranslationText sentence={sentence} />
        </AppPressable>
        <SentenceActions sentence={sentence} onLookup={onLookup} />
        <AnimatedHeight>
          {isCurrent && (
            <View style={styles.controls}>
              <SentenceControls sentence={sentence} />
            </View>
          )}
        </AnimatedHeight>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xs },
  texts: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: 14, paddingBottom: SPACING.md },
  controls: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
