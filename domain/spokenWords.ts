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
  /** The distinct letters with which a reading of the word can start. */
  initials: string[];
}

/** Only typed text may omit an apostrophe; in the expected text, `were` is never `we're`. */
type TextOrigin = 'expected' | 'typed';

const WORD_PATTERN = /\S*\d (?:thousand|[mb]illion)\b\S*|\S+/gi;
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

/** `dont` → `don't`. Ambiguous contractions are absent, so `were` never expands to `we are`. */
const CONTRACTIONS_BY_LETTERS = new Map(
  [...CONTRACTIONS.keys()]
    .filter((contraction) => !AMBIGUOUS_CONTRACTIONS.has(contraction))
    .map((contraction) => [removeSeparators(contraction), contraction]),
);

function listWordReadings(token: string, origin: TextOrigin): string[] {
  const word = (origin === 'typed' && CONTRACTIONS_BY_LETTERS.get(token)) || token;
  const fullForms = CONTRACTIONS.get(word) ?? [SPELLING_VARIANTS.get(word) ?? word];
  // A typed `we're` must not match an expected `were`.
  return origin === 'typed' && AMBIGUOUS_CONTRACTIONS.has(word) ? fullForms : [word, ...fullForms];
}

/** Rewrites `don ' t` as `don't`, and both `$ 5` and `5$` as `$5`. */
function attachSymbols(typedText: string): string {
  return typedText
    .replace(/(\p{L}) ?(['’‘ʼ`´′]) ?(?=(?:[stdm]|re|ve|ll)\b)/giu, '$1$2')
    .replace(/(\d(?:[\d,.]*\d)?)([$€£₩])(?!\d)/g, '$2$1')
    .replace(/([$€£₩]) (?=\d)/g, '$1');
}

export function splitSpokenWords(text: string, origin: TextOrigin): SpokenWord[] {
  const singleSpacedText = text.replace(/\s+/g, ' ');
  const writtenText = origin === 'typed' ? attachSymbols(singleSpacedText) : singleSpacedText;
  const writtenWords = writtenText.match(WORD_PATTERN) ?? [];
  return writtenWords
    .map((writtenWord, index) => {
      const normalizedWord = deburr(
        writtenWord.replace(/[’‘ʼ`´′]/g, "'").normalize('NFKC'),
      ).toLowerCase();
      const context = {
        isDayOfMonth: MONTH_PATTERN.test(writtenWords[index - 1] ?? ''),
        isCurrencyOptional: origin === 'typed',
      };
      const tokens = (normalizedWord.match(TOKEN_PATTERN) ?? [])
        .map((token) =>
          /\d/.test(token) ? listNumberReadings(token, context) : listWordReadings(token, origin),
        )
        .map((readings) => uniq(readings.map(removeSeparators)));
      const initials = uniq(tokens[0]?.map((reading) => reading.charAt(0)));
      return { text: writtenWord, tokens, initials };
    })
    .filter((word) => word.tokens.length > 0);
}

/** A cheap necessary condition for spans that start with these words to have a common reading. */
export function hasCommonInitial(firstWord: SpokenWord, secondWord: SpokenWord): boolean {
  return firstWord.initials.some((initial) => secondWord.initials.includes(initial));
}

/** Reports whether some reading of `firstWords` spells the same as some reading of `secondWords`. */
export function hasCommonReading(firstWords: SpokenWord[], secondWords: SpokenWord[]): boolean {
  if (!firstWords[0] || !secondWords[0]) return firstWords.length === secondWords.length;
  if (!hasCommonInitial(firstWords[0], secondWords[0])) return false;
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
