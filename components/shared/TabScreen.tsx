import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useDragTracking } from '@/hooks/useDragTracking';

import { NoticeBar } from './NoticeBar';

function TabFrame({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  return (
    <Column isFlexible style={{ paddingTop: insets.top }}>
      {children}
      <NoticeBar bottomOffset={tabBarHeight} />
    </Column>
  );
}

/** Content scrolls under the tab bar, so it ends with that much padding. */
function useContentPadding(): { padding: number; paddingBottom: number } {
  return { padding: SPACING.lg, paddingBottom: useBottomTabBarHeight() + SPACING.lg };
}

export function ScrollTabScreen({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const contentPadding = useContentPadding();
  useScrollToTop(scrollViewRef);
  return (
    <TabFrame>
      <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.content, contentPadding]}>
        {children}
      </ScrollView>
    </TabFrame>
  );
}

interface ListTabScreenProps<Item> extends FlashListProps<Item> {
  /** Stays above the list while it scrolls. */
  fixedHeader?: ReactNode;
  /** The row to keep in view, unless the learner is scrolling; -1 for none. */
  activeIndex?: number;
}

export function ListTabScreen<Item>({
  fixedHeader,
  activeIndex = -1,
  ...listProps
}: ListTabScreenProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentPadding = useContentPadding();
  const isMotionReduced = useReducedMotion();
  const { dragProps, checkIsDragging } = useDragTracking();
  useScrollToTop(listRef);

  useEffect(() => {
    if (activeIndex < 0 || checkIsDragging()) return;
    void listRef.current?.scrollToIndex({
      index: activeIndex,
      viewPosition: 0.3,
      animated: !isMotionReduced,
    });
  }, [activeIndex, checkIsDragging, isMotionReduced]);

  return (
    <TabFrame>
      {fixedHeader && <Column style={styles.fixedHeader}>{fixedHeader}</Column>}
      <FlashList
        ref={listRef}
        contentContainerStyle={{ ...contentPadding, paddingTop: fixedHeader ? 0 : SPACING.lg }}
        // Anchoring to a visible row would scroll the header away when a filter changes.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...dragProps}
        {...listProps}
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  fixedHeader: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  content: { flexGrow: 1, gap: SPACING.lg },
});
