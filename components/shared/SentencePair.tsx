import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import type { Sentence } from '@/types/catalogue';

/** A sentence above its translation, at list size. */
export function SentencePair({ sentence }: { sentence: Sentence }): ReactNode {
  return (
    <>
      <AppText variant="bodyStrong" accessibilityLanguage="en">
        {sentence.english}
      </AppText>
      <AppText variant="translation" color="textMuted" accessibilityLanguage="ko">
        {sentence.korean}
      </AppText>
    </>
  );
}
