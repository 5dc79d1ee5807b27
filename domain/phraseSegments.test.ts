import * as fc from 'fast-check';

import { splitByPhrases } from './phraseSegments';

test.each([
  [
    'phrases given in any order',
    'Could I get it to go?',
    ['to go', 'Could I'],
    '[Could I] get it [to go]?',
  ],
  ['a whole word before a substring', 'thinking in English', ['in'], 'thinking [in] English'],
  ['only the first occurrence', 'no, no', ['no'], '[no], no'],
  ['a phrase with regular expression syntax', 'Only $5?', ['$5?'], 'Only [$5?]'],
  [
    'overlapping phrases',
    'look forward to it',
    ['look forward', 'forward to'],
    '[look forward][ to] it',
  ],
  [
    'a nested phrase once',
    'look forward to it',
    ['forward', 'look forward to'],
    '[look forward to] it',
  ],
  ['nothing for an absent phrase', 'Hello.', ['Bye'], 'Hello.'],
])('marks %s', (_description, text, phrases, expectedText) => {
  const segments = splitByPhrases(text, phrases);

  expect(
    segments.map((segment) => (segment.isMarked ? `[${segment.text}]` : segment.text)).join(''),
  ).toBe(expectedText);
});

test('the segments always concatenate to the text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '.') });

  fc.assert(
    fc.property(textArbitrary, fc.array(textArbitrary), (text, phrases) => {
      expect(
        splitByPhrases(text, phrases)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 20270109 },
  );
});
