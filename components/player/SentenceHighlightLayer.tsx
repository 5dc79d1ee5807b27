import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADIUS, TRANSITION_DURATION_MS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { SentenceHighlight } from '@/store/player/selectors';

const FADE = { duration: TRANSITION_DURATION_MS };

interface SentenceHighlightLayerProps {
  highlight: SentenceHighlight | 'correct';
}

export function SentenceHighlightLayer({ highlight }: SentenceHighlightLayerProps): ReactNode {
  const colors = useColors();
  const { fill, border } = {
    none: { fill: colors.card, border: colors.card },
    listen: { fill: colors.primaryTint, border: colors.primary },
    speak: { fill: colors.accentTint, border: colors.accent },
    correct: { fill: colors.successTint, border: colors.success },
  }[highlight];
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(fill, FADE),
    borderColor: withTiming(border, FADE),
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.layer, colorStyle]} />;
}

const styles = StyleSheet.create({
  layer: { borderWidth: 2, borderRadius: RADIUS.card },
});
