import { getScrollTarget } from './scrollTarget';

test.each([
  ['does not scroll to a row at the top edge', 500, 100, null],
  ['does not scroll to a row at the bottom edge', 1000, 100, null],
  ['shows a partly hidden row below its predecessor', 1050, 100, 938],
  ['scrolls back to a row above the viewport', 300, 100, 188],
  ['never scrolls before the start', 50, 100, 0],
  ['centres a row that nearly fills the viewport', 2000, 500, 1950],
  ['aligns a row taller than the viewport at its bottom', 2000, 800, 2200],
])('%s', (_behaviour, rowTop, rowHeight, expectedOffset) => {
  expect(
    getScrollTarget({
      rowTop,
      rowHeight,
      scrollOffset: 500,
      viewportHeight: 600,
      preferredEdge: 'bottom',
    }),
  ).toBe(expectedOffset);
});

test('aligns a row taller than the viewport at its top when that edge is preferred', () => {
  const geometry = { rowTop: 1000, rowHeight: 700, scrollOffset: 0, viewportHeight: 600 };

  expect(getScrollTarget({ ...geometry, preferredEdge: 'top' })).toBe(1000);
});
