import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  outline: { fill: 'card', border: 'border', content: 'textMuted' },
  selected: { fill: 'primaryTint', border: 'primaryTint', content: 'primary' },
  filled: { fill: 'controlFill', border: 'controlFill', content: 'text' },
  surface: { fill: 'card', border: 'card', content: 'text' },
  success: { fill: 'successTint', border: 'successTint', content: 'success' },
  error: { fill: 'errorTint', border: 'errorTint', content: 'error' },
} satisfies Record<string, Record<'fill' | 'border' | 'content', ColorName>>;

export interface ChipProps extends AppPressableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  isLabelHidden?: boolean;
}

export function Chip({
  label,
  variant = 'outline',
  icon,
  leading,
  trailingIcon,
  isLabelHidden,
  style,
  ...pressableProps
}: ChipProps): ReactNode {
  const colors = useColors();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <AppPressable aria-label={label} style={[styles.target, style]} {...pressableProps}>
      <View style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={content} />}
        {!isLabelHidden && (
          <AppText variant="label" color={content} isScaleLimited style={styles.label}>
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={content} />}
      </View>
    </AppPressable>
  );
}

interface ToggleChipProps extends ChipProps {
  role: 'switch' | 'radio';
  isChecked: boolean;
}

export function ToggleChip({ isChecked, ...chipProps }: ToggleChipProps): ReactNode {
  return (
    <Chip variant={isChecked ? 'selected' : 'outline'} aria-checked={isChecked} {...chipProps} />
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  label: { flexShrink: 1 },
});
