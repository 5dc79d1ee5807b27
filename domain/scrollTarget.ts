const MAX_CONTEXT_HEIGHT = 112;

interface ScrollGeometry {
  rowTop: number;
  rowHeight: number;
  scrollOffset: number;
  viewportHeight: number;
}

/**
 * Returns the offset that shows the row below some of its predecessor, or null when the row is in
 * view. A row taller than the viewport is aligned at its bottom, where its controls are.
 */
export function getScrollTarget({
  rowTop,
  rowHeight,
  scrollOffset,
  viewportHeight,
}: ScrollGeometry): number | null {
  if (rowTop >= scrollOffset && rowTop + rowHeight <= scrollOffset + viewportHeight) return null;
  const spareHeight = viewportHeight - rowHeight;
  return Math.max(0, rowTop - Math.min(spareHeight, spareHeight / 2, MAX_CONTEXT_HEIGHT));
}
