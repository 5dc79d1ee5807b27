import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: LayoutProps): ReactNode {
  return (
    <View
      style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

export function Row({ style, ...layoutProps }: LayoutProps): ReactNode {
  return <Column style={[styles.row, style]} {...layoutProps} />;
}

/** Pushes its children to both ends, and wraps them when large text leaves no room. */
export function SplitRow({ style, ...layoutProps }: LayoutProps): ReactNode {
  return <Row style={[styles.split, style]} {...layoutProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  split: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
