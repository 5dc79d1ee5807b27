import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';

export interface TextSegment {
  text: string;
  isMarked: boolean;
}

/** Prefers a whole-word match, so that "in" is not marked inside "thinking". */
function findPhraseIndex(text: string, phrase: string): number {
  const wholeWordIndex = text.search(new RegExp(`\\b${escapeRegExp(phrase)}\\b`));
  return wholeWordIndex >= 0 ? wholeWordIndex : text.indexOf(phrase);
}

/** Splits `text` into consecutive segments, marking the first occurrence of each phrase. */
export function splitByPhrases(text: string, phrases: readonly string[]): TextSegment[] {
  const matches = phrases
    .map((phrase) => ({ startIndex: findPhraseIndex(text, phrase), length: phrase.length }))
    .filter((match) => match.startIndex >= 0);
  const segments: TextSegment[] = [];
  let offset = 0;

  function appendSegment(endIndex: number, isMarked: boolean): void {
    if (endIndex <= offset) return;
    segments.push({ text: text.slice(offset, endIndex), isMarked });
    offset = endIndex;
  }

  for (const { startIndex, length } of sortBy(matches, 'startIndex')) {
    appendSegment(startIndex, false);
    appendSegment(startIndex + length, true);
  }
  appendSegment(text.length, false);
  return segments;
}
