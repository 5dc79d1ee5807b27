import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';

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

export function ListTabScreen<Item>(listProps: FlashListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const contentPadding = useContentPadding();
  useScrollToTop(listRef);
  return (
    <TabFrame>
      <FlashList
        ref={listRef}
        contentContainerStyle={contentPadding}
        // Anchoring to a visible row would scroll the header away when a filter changes.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        {...listProps}
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg },
});
