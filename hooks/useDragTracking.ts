import { useCallback, useRef } from 'react';

/** Covers the momentum after a drag, and a moment to read. */
const DRAG_COOLDOWN_MS = 2000;

interface DragTracking {
  dragProps: { onScrollBeginDrag: () => void; onScrollEndDrag: () => void };
  /** True during a drag and for `DRAG_COOLDOWN_MS` after it. */
  checkIsDragging: () => boolean;
}

export function useDragTracking(): DragTracking {
  const dragEndTimeRef = useRef(-Infinity);
  return {
    checkIsDragging: useCallback(() => Date.now() < dragEndTimeRef.current + DRAG_COOLDOWN_MS, []),
    dragProps: {
      onScrollBeginDrag() {
        dragEndTimeRef.current = Infinity;
      },
      onScrollEndDrag() {
        dragEndTimeRef.current = Date.now();
      },
    },
  };
}
