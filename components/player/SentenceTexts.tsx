import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WordDiff } from '@/components/dictation/WordDiff';
import { AppText } from '@/components/ui/AppText';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectShownGrade } from '@/store/dictation/selectors';
import { selectIsEnglishVisible, selectIsTranslationVisible } from '@/store/player/selectors';
import type { Sentence } from '@/types/catalogue';

import { MarkedSentence } from './MarkedSentence';

function HiddenText({
  variant,
  label,
}: {
  variant: 'sentence' | 'translation';
  label: string;
}): ReactNode {
  return (
    <AppText variant={variant} color="textMuted" aria-label={label} style={styles.hidden}>
      ••••
    </AppText>
  );
}

export function EnglishText({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const isVisible = useAppSelector((state) => selectIsEnglishVisible(state, sentence));
  const grade = useAppSelector((state) => selectShownGrade(state, sentence.index));
  if (!isVisible) return <HiddenText variant="sentence" label={t('player.englishHidden')} />;
  return grade && !grade.isCorrect ? (
    <WordDiff diff={grade.diff} />
  ) : (
    <MarkedSentence sentence={sentence} />
  );
}

export function TranslationText({ sentence }: { sentence: Sentence }): ReactNode {
  const { t } = useTranslation();
  const isVisible = useAppSelector((state) => selectIsTranslationVisible(state, sentence));
  if (!isVisible) return <HiddenText variant="translation" label={t('player.translationHidden')} />;
  return (
    <AppText variant="translation" color="textMuted" accessibilityLanguage="ko">
      {sentence.korean}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hidden: { letterSpacing: 4 },
});
