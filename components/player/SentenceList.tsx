import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAutoScroll } from '@/hooks/useAutoScroll';
import { selectIsPanelInUse } from '@/store/player/selectors';
import type { Sentence } from '@/types/catalogue';

import { CompletionFooter } from './CompletionFooter';
import { LookupSheet } from './LookupSheet';
import { SentenceRow } from './SentenceRow';

const LIST_PADDING = SPACING.sm;

export function SentenceList({ dialogueId }: { dialogueId: string }): ReactNode {
  const sentences = useAppSelector((state) => state.playback.sentences);
  const currentIndex = useAppSelector((state) => state.playback.currentIndex);
  const hasFinishedPlayAll = useAppSelector(
    ({ playback }) =>
      playback.hasReachedEnd && playback.scope === 'dialogue' && playback.mode !== 'dictation',
  );
  const isPanelInUse = useAppSelector(selectIsPanelInUse);
  const { scrollViewProps, reportRowHeight, scrollToEnd } = useAutoScroll(
    currentIndex,
    LIST_PADDING,
    isPanelInUse ? 'bottom' : 'top',
  );
  // The sentence stays set while the sheet slides out.
  const [lookup, setLookup] = useState<{ sentence: Sentence; isOpen: boolean }>();
  const openLookup = useCallback((sentence: Sentence) => setLookup({ sentence, isOpen: true }), []);

  // Brings Mark complete into view.
  useEffect(() => {
    if (hasFinishedPlayAll) scrollToEnd();
  }, [hasFinishedPlayAll, scrollToEnd]);

  return (
    <>
      <ScrollView
        {...scrollViewProps}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        {sentences.map((sentence) => (
          <SentenceRow
            key={sentence.id}
            sentence={sentence}
            onLookup={openLookup}
            onHeightChange={reportRowHeight}
          />
        ))}
        <CompletionFooter dialogueId={dialogueId} onOfferShown={scrollToEnd} />
      </ScrollView>
      {lookup && (
        <LookupSheet {...lookup} onClose={() => setLookup({ ...lookup, isOpen: false })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACING.lg, paddingTop: LIST_PADDING, paddingBottom: SPACING.xl },
});
