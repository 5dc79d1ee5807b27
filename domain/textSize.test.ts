import { exceedsUtf8Size } from './textSize';

test.each([
  ['abcdef', 6],
  ['한마디', 9],
  ['é😀', 6],
])('measures %s as %d bytes', (text, byteCount) => {
  expect(exceedsUtf8Size(text, byteCount)).toBe(false);
  expect(exceedsUtf8Size(text, byteCount - 1)).toBe(true);
});
