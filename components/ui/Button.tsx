import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'controlFill', content: 'text' },
  surface: { fill: 'card', content: 'primary' },
  accent: { fill: 'accentTint', content: 'accentText' },
  success: { fill: 'successTint', content: 'success' },
  destructive: { fill: 'errorTint', content: 'error' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ButtonProps extends AppPressableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={18} color={content} />}
      <AppText variant="bodyStrong" color={content} isCentered isScaleLimited style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

/** Two buttons side by side, or stacked when their labels do not fit. */
export function ButtonPair({ start, end }: Record<'start' | 'end', ButtonProps>): ReactNode {
  return (
    <Row gap="sm" style={styles.pair}>
      <Button {...start} style={styles.pairedButton} />
      <Button {...end} style={styles.pairedButton} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
  pair: { flexWrap: 'wrap' },
  pairedButton: {
    flexGrow: 1,
    minWidth: '48%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
});
