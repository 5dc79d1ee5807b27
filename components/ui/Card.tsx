import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SHADOWS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface CardProps extends ViewProps {
  fill?: ColorName;
  padding?: keyof typeof SPACING;
}

export function Card({ fill = 'card', padding, style, ...viewProps }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors[fill] },
        fill === 'card' && styles.shadow,
        padding && { padding: SPACING[padding] },
        style,
      ]}
      {...viewProps}
    />
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card that a list draws row by row. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[{ backgroundColor: colors.card }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  shadow: { boxShadow: SHADOWS.card },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
