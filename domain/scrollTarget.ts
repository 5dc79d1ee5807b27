const MAX_CONTEXT_HEIGHT = 112;

export type RowEdge = 'top' | 'bottom';

interface ScrollGeometry {
  rowTop: number;
  rowHeight: number;
  scrollOffset: number;
  viewportHeight: number;
  /** The edge to show of a row that is taller than the viewport. */
  preferredEdge: RowEdge;
}

/** Returns the offset that shows the row below some of its predecessor; null when it is in view. */
export function getScrollTarget({
  rowTop,
  rowHeight,
  scrollOffset,
  viewportHeight,
  preferredEdge,
}: ScrollGeometry): number | null {
  if (rowTop >= scrollOffset && rowTop + rowHeight <= scrollOffset + viewportHeight) return null;
  const spareHeight = viewportHeight - rowHeight;
  if (spareHeight < 0 && preferredEdge === 'top') return rowTop;
  return Math.max(0, rowTop - Math.min(spareHeight, spareHeight / 2, MAX_CONTEXT_HEIGHT));
}
