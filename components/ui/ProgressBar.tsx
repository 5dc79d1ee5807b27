import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { applyOpacity, RADIUS, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number | SharedValue<number>;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  fraction,
  color = 'primary',
  height = 4,
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: typeof fraction === 'number' ? fraction : fraction.get() }],
  }));
  return (
    <View style={[styles.track, { height, backgroundColor: applyOpacity(colors[color], 0.22) }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADIUS.full },
  fill: { flex: 1, transformOrigin: 'left' },
});
