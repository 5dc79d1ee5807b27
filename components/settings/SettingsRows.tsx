import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, SplitRow } from '@/components/ui/Layout';
import { RADIUS, SHADOWS, SPACING, TRANSITION_DURATION_MS } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const THUMB_TRAVEL = 20;

interface RowProps {
  label: string;
  onPress: () => void;
}

export function ControlRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <Column isFlexible>{children}</Column>
    </View>
  );
}

export function LinkRow({ label, value, onPress }: RowProps & { value?: string }): ReactNode {
  return (
    <AppPressable style={styles.row} onPress={onPress}>
      <SplitRow isFlexible>
        <AppText style={styles.linkText}>{label}</AppText>
        {value && (
          <AppText variant="translation" color="textMuted" style={styles.linkText}>
            {value}
          </AppText>
        )}
      </SplitRow>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </AppPressable>
  );
}

export function DestructiveRow({
  label,
  disabled,
  onPress,
}: RowProps & { disabled?: boolean }): ReactNode {
  return (
    <AppPressable disabled={disabled} style={styles.row} onPress={onPress}>
      <AppText color="error" style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

/** The whole row is the switch, which gives it one large target and one screen-reader element. */
export function SwitchRow({
  label,
  isChecked,
  onPress,
}: RowProps & { isChecked: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }),
      },
    ],
  }));
  return (
    <AppPressable role="switch" aria-checked={isChecked} style={styles.row} onPress={onPress}>
      <AppText style={styles.label}>{label}</AppText>
      <View
        style={[
          styles.track,
          { backgroundColor: isChecked ? colors.primary : colors.controlOutline },
        ]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: colors.onSaturated }, thumbStyle]}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  label: { flex: 1 },
  linkText: { flexShrink: 1 },
  track: { width: 51, padding: 2, borderRadius: RADIUS.full },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.full, boxShadow: SHADOWS.raised },
});
