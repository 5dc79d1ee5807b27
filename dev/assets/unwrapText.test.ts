import { unwrapText } from './unwrapText';

const FULL_LINE = 'This line is long enough to have been wrapped by an editor';

test.each([
  ['joins a wrapped line to the next', `${FULL_LINE}\n  here.`, `${FULL_LINE} here.`],
  ['accepts CRLF line endings', `${FULL_LINE}\r\nhere.\r\n`, `${FULL_LINE} here.`],
  ['keeps one blank line between paragraphs', `${FULL_LINE}\n\n\nNext`, `${FULL_LINE}\n\nNext`],
  ['keeps the break after a heading', `PREAMBLE\n${FULL_LINE}`, `PREAMBLE\n${FULL_LINE}`],
  ['keeps the break before a list item', `${FULL_LINE}\n2. Next`, `${FULL_LINE}\n2. Next`],
  ['removes horizontal rules', '-----\nTitle\n-----\n\nBody', 'Title\n\nBody'],
])('%s', (_title, text, expectedText) => {
  expect(unwrapText(text)).toBe(expectedText);
});
