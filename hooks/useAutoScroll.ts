import sum from 'lodash/sum';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { TextInput, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getScrollTarget, type RowEdge } from '@/domain/scrollTarget';

import { useDragTracking } from './useDragTracking';

const LAYOUT_DEBOUNCE_MS = 60;

interface ListLayout {
  currentIndex: number;
  rowHeights: number[];
  scrollOffset: number;
  viewportHeight: number;
  /** False once the learner has scrolled the current row out of view, until the row changes. */
  isFollowing: boolean;
  /** The first scroll, to the saved position, is not animated. */
  hasPositioned: boolean;
}

interface AutoScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollViewInstance | null> };
  /** Stable across renders, so that it does not defeat the rows' memoization. */
  reportRowHeight: (rowIndex: number, height: number) => void;
  scrollToEnd: () => void;
}

function measureCurrentRow({ rowHeights, currentIndex }: ListLayout): {
  rowTop: number;
  rowHeight: number;
} {
  return {
    rowTop: sum(rowHeights.slice(0, currentIndex)),
    rowHeight: rowHeights[currentIndex] ?? 0,
  };
}

/** Keeps the row at `currentIndex` in view, except while the learner is scrolling. */
export function useAutoScroll(
  currentIndex: number,
  listPadding: number,
  preferredEdge: RowEdge,
): AutoScroll {
  const isAnimated = !useReducedMotion();
  const { dragProps, checkIsDragging } = useDragTracking();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const layoutRef = useRef<ListLayout>({
    currentIndex,
    rowHeights: [],
    scrollOffset: 0,
    viewportHeight: 0,
    isFollowing: true,
    hasPositioned: false,
  });

  const scheduleScroll = useCallback(() => {
    if (!layoutRef.current.isFollowing) return;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      const layout = layoutRef.current;
      const { rowTop, rowHeight } = measureCurrentRow(layout);
      // The dictation field must clear the keyboard even right after a drag.
      const isSuspended = checkIsDragging() && !TextInput.State.currentlyFocusedInput();
      if (!rowHeight || !layout.viewportHeight || isSuspended) return;
      const y = getScrollTarget({
        ...layout,
        preferredEdge,
        rowTop,
        rowHeight: rowHeight + 2 * listPadding,
      });
      if (y !== null) {
        scrollViewRef.current?.scrollTo({ y, animated: layout.hasPositioned && isAnimated });
      }
      layout.hasPositioned = true;
    }, LAYOUT_DEBOUNCE_MS);
  }, [checkIsDragging, isAnimated, listPadding, preferredEdge]);

  useEffect(() => {
    Object.assign(layoutRef.current, { currentIndex, isFollowing: true });
    scheduleScroll();
    return () => clearTimeout(timerRef.current);
  }, [currentIndex, scheduleScroll]);

  return {
    reportRowHeight: useCallback(
      (rowIndex, height) => {
        layoutRef.current.rowHeights[rowIndex] = height;
        scheduleScroll();
      },
      [scheduleScroll],
    ),
    scrollToEnd: useCallback(() => {
      clearTimeout(timerRef.current);
      layoutRef.current.isFollowing = false;
      scrollViewRef.current?.scrollToEnd({ animated: isAnimated });
    }, [isAnimated]),
    scrollViewProps: {
      ...dragProps,
      ref: scrollViewRef,
      scrollEventThrottle: 50,
      onScroll(event) {
        const layout = layoutRef.current;
        const { rowTop, rowHeight } = measureCurrentRow(layout);
        const scrollOffset = event.nativeEvent.contentOffset.y;
        layout.scrollOffset = scrollOffset;
        layout.isFollowing =
          rowTop + rowHeight > scrollOffset && rowTop < scrollOffset + layout.viewportHeight;
      },
      onLayout(event) {
        layoutRef.current.viewportHeight = event.nativeEvent.layout.height;
        scheduleScroll();
      },
    },
  };
}
