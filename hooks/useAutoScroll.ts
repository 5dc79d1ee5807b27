import sum from 'lodash/sum';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollViewInstance, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getScrollTarget } from '@/domain/scrollTarget';

const LAYOUT_DEBOUNCE_MS = 60;
const DRAG_COOLDOWN_MS = 2500;

interface AutoScroll {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollViewInstance | null> };
  /** Stable across renders, so that it does not defeat the rows' memoization. */
  reportRowHeight: (rowIndex: number, height: number) => void;
  scrollToEnd: () => void;
}

/** Keeps the row at `currentIndex` in view, except while the learner is scrolling. */
export function useAutoScroll(currentIndex: number, listPadding: number): AutoScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const listRef = useRef({
    currentIndex,
    rowHeights: [] as number[],
    scrollOffset: 0,
    viewportHeight: 0,
    suspendedUntil: 0,
    hasPositioned: false,
  });

  const scheduleScroll = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      const list = listRef.current;
      const rowHeight = list.rowHeights[list.currentIndex];
      if (!rowHeight || !list.viewportHeight || Date.now() < list.suspendedUntil) return;
      const rowTop = sum(list.rowHeights.slice(0, list.currentIndex));
      const target = getScrollTarget({ ...list, rowTop, rowHeight: rowHeight + 2 * listPadding });
      if (target !== null)
        scrollViewRef.current?.scrollTo({
          y: target,
          animated: list.hasPositioned && !isMotionReduced,
        });
      list.hasPositioned = true;
    }, LAYOUT_DEBOUNCE_MS);
  }, [isMotionReduced, listPadding]);

  useEffect(() => {
    listRef.current.currentIndex = currentIndex;
    scheduleScroll();
    return () => clearTimeout(timerRef.current);
  }, [currentIndex, scheduleScroll]);

  const reportRowHeight = useCallback(
    (rowIndex: number, height: number) => {
      listRef.current.rowHeights[rowIndex] = height;
      scheduleScroll();
    },
    [scheduleScroll],
  );

  return {
    reportRowHeight,
    scrollToEnd: () => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 50,
      onScroll(event) {
        listRef.current.scrollOffset = event.nativeEvent.contentOffset.y;
      },
      onScrollBeginDrag() {
        listRef.current.suspendedUntil = Infinity;
      },
      onScrollEndDrag() {
        listRef.current.suspendedUntil = Date.now() + DRAG_COOLDOWN_MS;
      },
      // A resize, such as the keyboard's, overrides the cooldown so that the field stays visible.
      onLayout(event) {
        listRef.current.viewportHeight = event.nativeEvent.layout.height;
        listRef.current.suspendedUntil = 0;
        scheduleScroll();
      },
    },
  };
}
