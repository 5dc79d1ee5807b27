import { formatByteCount, formatSpeed } from './formatting';

test.each([
  [0.5, '0.5×'],
  [0.75, '0.75×'],
  [1, '1.0×'],
])('formats speed %d as %s', (speed, expectedText) => {
  expect(formatSpeed(speed)).toBe(expectedText);
});

test.each([
  [0, '0 KB'],
  [84_400, '84 KB'],
  [999_499, '999 KB'],
  [999_500, '1.0 MB'],
  [12_340_000, '12.3 MB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
