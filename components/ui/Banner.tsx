import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

const VARIANTS = {
  info: { fill: 'primaryTint', content: 'primary' },
  warning: { fill: 'accentTint', content: 'accentText' },
  error: { fill: 'errorTint', content: 'error' },
  inverse: { fill: 'text', content: 'card' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface BannerAction {
  label: string;
  /** Drawn in place of the label. */
  icon?: IconName;
  onPress: () => void;
}

interface BannerProps {
  variant: keyof typeof VARIANTS;
  icon?: IconName;
  message: string;
  action?: BannerAction;
}

export function Banner({ variant, icon, message, action }: BannerProps): ReactNode {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  useAnnouncement(message);
  return (
    <Row style={[styles.banner, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={18} color={content} />}
      <AppText variant="captionStrong" color={content} isScaleLimited style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable aria-label={action.label} style={styles.action} onPress={action.onPress}>
          {action.icon ? (
            <Icon name={action.icon} size={18} color={content} />
          ) : (
            <AppText variant="label" color={content} isScaleLimited style={styles.actionLabel}>
              {action.label}
            </AppText>
          )}
        </AppPressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.md, borderRadius: RADIUS.control },
  message: { flex: 1, padding: SPACING.sm, paddingRight: SPACING.xs },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  actionLabel: { paddingHorizontal: SPACING.lg, textDecorationLine: 'underline' },
});
