import { diffArrays } from 'diff';
import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';

import {
  hasCommonInitial,
  hasCommonReading,
  splitSpokenWords,
  type SpokenWord,
} from './spokenWords';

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

interface Hunk {
  isMatch: boolean;
  expectedWords: SpokenWord[];
  wrongWords: SpokenWord[];
}

function createEntries(kind: WordDiffEntry['kind'], words: SpokenWord[]): WordDiffEntry[] {
  return words.map((word) => ({ kind, text: word.text }));
}

/** Counts the leading words of `words` that together read as `word`; 0 when there are none. */
function countSpanWords(word: SpokenWord, words: SpokenWord[]): number {
  if (!hasCommonInitial(word, words[0]!)) return 0;
  const spanWords = words.slice(0, MAX_SPAN_WORD_COUNT);
  return (
    spanWords.findIndex((_, index) => hasCommonReading([word], spanWords.slice(0, index + 1))) + 1
  );
}

/** Groups each span of `words` that reads as one of `otherWords`: `I am` for `I'm`. */
function groupSpans(words: SpokenWord[], otherWords: SpokenWord[]): SpokenWord[][] {
  const distinctWords = uniqBy(otherWords, 'text');
  const remainingWords = [...words];
  const spans: SpokenWord[][] = [];
  while (remainingWords.length > 0) {
    const wordCounts = distinctWords.map((word) => countSpanWords(word, remainingWords));
    spans.push(remainingWords.splice(0, Math.max(1, ...wordCounts)));
  }
  return spans;
}

/** Splits both texts into alternating matching and differing hunks. */
function listHunks(expectedSpans: SpokenWord[][], typedSpans: SpokenWord[][]): Hunk[] {
  // diffArrays reports an unchanged item from its second argument, here the expected spelling.
  const changes = diffArrays(typedSpans, expectedSpans, { comparator: hasCommonReading });
  const hunks: Hunk[] = [];
  for (const { added, removed, value } of changes) {
    const isMatch = !added && !removed;
    if (hunks.at(-1)?.isMatch !== isMatch) {
      hunks.push({ isMatch, expectedWords: [], wrongWords: [] });
    }
    hunks.at(-1)![removed ? 'wrongWords' : 'expectedWords'].push(...value.flat());
  }
  return hunks;
}

function listWordHunks(expectedWords: SpokenWord[], typedWords: SpokenWord[]): Hunk[] {
  return listHunks(chunk(expectedWords, 1), chunk(typedWords, 1));
}

function createHunkEntries({ isMatch, expectedWords, wrongWords }: Hunk): WordDiffEntry[] {
  // Words that differ singly can match as a whole: `7 30pm` for `7:30 p.m.`
  if (isMatch || hasCommonReading(expectedWords, wrongWords)) {
    return createEntries('correct', expectedWords);
  }
  return [...createEntries('wrong', wrongWords), ...createEntries('missing', expectedWords)];
}

function countErrors(diff: WordDiffEntry[]): number {
  return diff.filter((entry) => entry.kind !== 'correct').length;
}

function diffSpokenWords(expectedWords: SpokenWord[], typedWords: SpokenWord[]): WordDiffEntry[] {
  const wordDiff = listWordHunks(expectedWords, typedWords).flatMap(createHunkEntries);
  const spanDiff = listHunks(
    groupSpans(expectedWords, typedWords),
    groupSpans(typedWords, expectedWords),
  )
    // A span that was grouped on one side only may still match word by word.
    .flatMap((hunk) => (hunk.isMatch ? hunk : listWordHunks(hunk.expectedWords, hunk.wrongWords)))
    .flatMap(createHunkEntries);
  // Spans can misalign a text that has both forms: "Here it is. It's chocolate."
  return countErrors(spanDiff) < countErrors(wordDiff) ? spanDiff : wordDiff;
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
