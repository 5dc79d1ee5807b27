import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';

import { AMBIGUOUS_CONTRACTIONS, CONTRACTIONS } from './contractions';
import { listNumberReadings, NUMERAL_PATTERN } from './numberReadings';

/** The ways to say one token, each without spaces or punctuation: `he's` → hes, heis, hehas. */
type Readings = string[];

export interface SpokenWord {
  /** The word as written, with its punctuation. */
  text: string;
  /** `7pm` and `well-known` have two tokens each. */
  tokens: Readings[];
}

/** Only typed text may omit an apostrophe; in the expected text, `were` is never `we're`. */
type TextOrigin = 'expected' | 'typed';

const WORD_PATTERN = /\S*[$€£₩] ?\d\S*(?: (?:thousand|[mb]illion)\b\S*)?|\S+/gi;
const TOKEN_PATTERN = new RegExp(`${NUMERAL_PATTERN.source}|[%&]|\\p{L}+(?:'\\p{L}+)*`, 'gu');
const MONTH_PATTERN =
  /^(january|february|march|april|may|june|july|august|september|october|november|december)$/i;

const SPELLING_VARIANTS = new Map([
  ['%', 'percent'],
  ['&', 'and'],
  ['ok', 'okay'],
  ['alright', 'all right'],
  ['mr', 'mister'],
  ['dr', 'doctor'],
]);

function removeSeparators(reading: string): string {
  return reading.replace(/[ ',-]/g, '');
}

const CONTRACTIONS_BY_LETTERS = new Map(
  [...CONTRACTIONS.keys()].map((contraction) => [removeSeparators(contraction), contraction]),
);

function listWordReadings(token: string, origin: TextOrigin): Readings {
  const word = (origin === 'typed' && CONTRACTIONS_BY_LETTERS.get(token)) || token;
  const fullForms = (CONTRACTIONS.get(word) ?? [SPELLING_VARIANTS.get(word) ?? word]).map(
    removeSeparators,
  );
  const spellings = AMBIGUOUS_CONTRACTIONS.has(word) ? [word, token] : [removeSeparators(word)];
  return uniq([...spellings, ...fullForms]);
}

export function splitSpokenWords(text: string, origin: TextOrigin): SpokenWord[] {
  const writtenWords = text.match(WORD_PATTERN) ?? [];
  return writtenWords
    .map((writtenWord, index) => {
      const normalizedWord = deburr(
        writtenWord.replace(/[’‘ʼ`´′]/g, "'").normalize('NFKC'),
      ).toLowerCase();
      const isDayOfMonth = MONTH_PATTERN.test(writtenWords[index - 1] ?? '');
      const tokens = (normalizedWord.match(TOKEN_PATTERN) ?? []).map((token) =>
        /\d/.test(token)
          ? uniq(listNumberReadings(token, isDayOfMonth).map(removeSeparators))
          : listWordReadings(token, origin),
      );
      return { text: writtenWord, tokens };
    })
    .filter((word) => word.tokens.length > 0);
}

/** Reports whether some reading of `firstWords` spells the same as some reading of `secondWords`. */
export function hasCommonReading(firstWords: SpokenWord[], secondWords: SpokenWord[]): boolean {
  const firstTokens = firstWords.flatMap((word) => word.tokens);
  const secondTokens = secondWords.flatMap((word) => word.tokens);
  const visitedStates = new Set<string>();

  // Depth-first search that always extends the side with fewer unmatched letters.
  function matchTokens(
    firstIndex: number,
    secondIndex: number,
    firstText: string,
    secondText: string,
  ): boolean {
    if (!firstText.startsWith(secondText) && !secondText.startsWith(firstText)) return false;
    const firstRest = firstText.slice(secondText.length);
    const secondRest = secondText.slice(firstText.length);
    const state = [firstIndex, secondIndex, firstRest, secondRest].join();
    if (visitedStates.has(state)) return false;
    visitedStates.add(state);

    const firstReadings = firstTokens[firstIndex];
    const secondReadings = secondTokens[secondIndex];
    if (firstRest) {
      return (secondReadings ?? []).some((reading) =>
        matchTokens(firstIndex, secondIndex + 1, firstRest, reading),
      );
    }
    if (!firstReadings) return !secondRest && !secondReadings;
    return firstReadings.some((reading) =>
      matchTokens(firstIndex + 1, secondIndex, reading, secondRest),
    );
  }

  return matchTokens(0, 0, '', '');
}
