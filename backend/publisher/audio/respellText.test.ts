import { createRespeller } from './respellText';

const respellText = createRespeller({
  "we're": 'weir',
  café: 'cafe',
  Jun: 'June',
  ID: 'eye dee',
  'Ms.': 'Miz',
  won: 'wahn',
  live: 'liv',
  'live music': 'live music',
});

test.each([
  ['replaces a capitalized word', "We're here.", 'Weir here.'],
  ['replaces a word that ends in an accented letter', 'The café, please.', 'The cafe, please.'],
  ['replaces a name before a possessive ending', "Jun's bag", "June's bag"],
  ['treats punctuation in an entry literally', 'Ms. Kim, Msg', 'Miz Kim, Msg'],
  ['keeps a longer word', 'Junk alive', 'Junk alive'],
  ['keeps a negative contraction', "I won't.", "I won't."],
  ['keeps the lowercase form of an uppercase entry', 'ID id', 'eye dee id'],
  ['prefers the longest entry', 'I live for live music.', 'I liv for live music.'],
])('%s', (_description, text, expected) => {
  expect(respellText(text)).toBe(expected);
});
