import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { splitByPhrases } from '@/domain/phraseSegments';
import { useAppSelector } from '@/hooks/useAppStore';
import { useColors } from '@/hooks/useColors';
import { selectSentenceNotes } from '@/store/player/selectors';
import type { Sentence } from '@/types/catalogue';

/** The English text, with a dotted underline below each phrase that has a note. */
export function MarkedSentence({ sentence }: { sentence: Sentence }): ReactNode {
  const colors = useColors();
  const notes = useAppSelector((state) => selectSentenceNotes(state, sentence.id));
  const phrases = notes.map((note) => note.phrase);
  return (
    <AppText variant="sentence" accessibilityLanguage="en">
      {splitByPhrases(sentence.english, phrases).map(({ text, isMarked }, index) =>
        isMarked ? (
          <Text key={index} style={[styles.marked, { textDecorationColor: colors.primary }]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  marked: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
