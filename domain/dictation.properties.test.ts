import * as fc from 'fast-check';
import { toCardinal, toOrdinal } from 'n2words/en-US';

import { CONTRACTIONS } from './contractions';
import { gradeDictation } from './dictation';

fc.configureGlobal({ seed: 20270109, numRuns: 200 });

const VOCABULARY =
  "I am I'm we're were he's is not can't a way away café $4.50 7:30 21st 50% two".split(' ');
const wordsArbitrary = fc.array(fc.constantFrom(...VOCABULARY), { minLength: 1, maxLength: 12 });

test('any text is correct against itself', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (text) => {
      expect(gradeDictation(text, text).isCorrect).toBe(true);
    }),
  );
});

test('case, apostrophe style and separators never change the grade', () => {
  fc.assert(
    fc.property(
      wordsArbitrary,
      fc.constantFrom('  ', ', ', ' - ', '! '),
      fc.constantFrom('', '’', " ' "),
      (words, separator, apostrophe) => {
        const typedText = words.join(separator).toUpperCase().replaceAll("'", apostrophe);

        expect(gradeDictation(words.join(' '), typedText).isCorrect).toBe(true);
      },
    ),
  );
});

test('one omitted word is the only error in the diff', () => {
  fc.assert(
    fc.property(wordsArbitrary, fc.nat(), (words, offset) => {
      const typedWords = words.filter((_word, index) => index !== offset % words.length);
      const { diff } = gradeDictation(words.join(' '), typedWords.join(' '));

      expect(diff.map(({ kind }) => kind).filter((kind) => kind !== 'correct')).toEqual([
        'missing',
      ]);
    }),
  );
});

test('the diff lists every expected word once, in order', () => {
  fc.assert(
    fc.property(wordsArbitrary, wordsArbitrary, (expectedWords, typedWords) => {
      const { diff } = gradeDictation(expectedWords.join(' '), typedWords.join(' '));

      expect(diff.filter(({ kind }) => kind !== 'wrong').map(({ text }) => text)).toEqual(
        expectedWords,
      );
    }),
  );
});

test('digits match their own number words and not those of the next number', () => {
  fc.assert(
    fc.property(fc.nat(9_999_999), (value) => {
      expect(gradeDictation(toCardinal(value), value.toLocaleString('en-US')).isCorrect).toBe(true);
      expect(gradeDictation(toCardinal(value + 1), String(value)).isCorrect).toBe(false);
    }),
  );
});

test('a day of the month matches its ordinal', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 31 }), (day) => {
      expect(gradeDictation(`March ${day}`, `march ${toOrdinal(day)}`).isCorrect).toBe(true);
    }),
  );
});

test('every contraction in the table matches each of its full forms, both ways', () => {
  const rejectedForms = [...CONTRACTIONS].flatMap(([contraction, fullForms]) =>
    fullForms.filter(
      (fullForm) =>
        !gradeDictation(contraction, fullForm).isCorrect ||
        !gradeDictation(fullForm, contraction).isCorrect,
    ),
  );

  expect(rejectedForms).toEqual([]);
});
