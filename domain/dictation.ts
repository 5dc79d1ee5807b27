import { diffArrays } from 'diff';

import { hasCommonReading, splitSpokenWords, type SpokenWord } from './spokenWords';

/** The most words that one written word can stand for, as in `$125.50`. */
const MAX_SPAN_WORD_COUNT = 9;

export interface WordDiffEntry {
  /** `missing` is an expected word that was not typed; `wrong` is a typed word that was not said. */
  kind: 'correct' | 'missing' | 'wrong';
  text: string;
}

export interface DictationGrade {
  isCorrect: boolean;
  diff: WordDiffEntry[];
  correctWordCount: number;
  expectedWordCount: number;
}

function createEntries(kind: WordDiffEntry['kind'], words: SpokenWord[]): WordDiffEntry[] {
  return words.map((word) => ({ kind, text: word.text }));
}

/** Counts the leading words of `words` that together read as `word`; 0 when there are none. */
function countSpanWords(word: SpokenWord, words: SpokenWord[]): number {
  const spanWords = words.slice(0, MAX_SPAN_WORD_COUNT);
  return (
    spanWords.findIndex((_, index) => hasCommonReading([word], spanWords.slice(0, index + 1))) + 1
  );
}

/** Groups each span of `words` that reads as one of `otherWords`: `I am` for `I'm`. */
function groupSpans(words: SpokenWord[], otherWords: SpokenWord[]): SpokenWord[][] {
  const remainingWords = [...words];
  const spans: SpokenWord[][] = [];
  while (remainingWords.length > 0) {
    const wordCounts = otherWords.map((word) => countSpanWords(word, remainingWords));
    spans.push(remainingWords.splice(0, Math.max(1, ...wordCounts)));
  }
  return spans;
}

function diffSpokenWords(expectedWords: SpokenWord[], typedWords: SpokenWord[]): WordDiffEntry[] {
  // diffArrays reports an unchanged item from its second argument, here the expected spelling.
  const changes = diffArrays(
    groupSpans(typedWords, expectedWords),
    groupSpans(expectedWords, typedWords),
    {
      comparator: hasCommonReading,
    },
  );
  return changes.flatMap(({ added, removed, value }) => {
    if (added) return createEntries('missing', value.flat());
    return createEntries(removed ? 'wrong' : 'correct', value.flat());
  });
}

/** Grades what was heard: case, punctuation, spacing, contractions and numerals do not matter. */
export function gradeDictation(expectedText: string, typedText: string): DictationGrade {
  const expectedWords = splitSpokenWords(expectedText, 'expected');
  const typedWords = splitSpokenWords(typedText, 'typed');
  const isCorrect = hasCommonReading(expectedWords, typedWords);
  const diff = isCorrect
    ? createEntries('correct', expectedWords)
    : diffSpokenWords(expectedWords, typedWords);
  return {
    isCorrect,
    diff,
    correctWordCount: diff.filter((entry) => entry.kind === 'correct').length,
    expectedWordCount: expectedWords.length,
  };
}
