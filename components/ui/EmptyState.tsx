import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '@/constants/illustrations';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  /** A secondary action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  actionLabel,
  onAction,
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors.primaryTint }]}>
        <Image source={ILLUSTRATIONS[illustration]} style={styles.illustration} />
      </View>
      <AppText variant="section" role="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText variant="translation" color="textMuted" isCentered style={styles.text}>
        {message}
      </AppText>
      <Button label={actionLabel} style={styles.action} onPress={onAction} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  circle: { padding: 28, marginBottom: SPACING.lg, borderRadius: RADIUS.full },
  illustration: { width: 80, height: 80 },
  text: { maxWidth: 288 },
  action: { minWidth: 160, marginTop: SPACING.md },
});
