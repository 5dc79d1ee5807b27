import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '@/constants/theme';

/** Eases to the height of its children, so the content below it never jumps. */
export function AnimatedHeight({ children }: { children: ReactNode }): ReactNode {
  const height = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  function handleLayout(event: LayoutChangeEvent): void {
    height.set(withTiming(event.nativeEvent.layout.height, { duration: TRANSITION_DURATION_MS }));
  }

  return (
    <Animated.View style={[styles.container, heightStyle]}>
      <View style={styles.content} onLayout={handleLayout}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
});
