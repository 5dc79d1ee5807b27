import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  color?: ColorName;
  fill?: ColorName;
  iconSize?: number;
  diameter?: number;
}

export function IconCircle({
  icon,
  color,
  fill,
  iconSize = 22,
  diameter = 40,
}: IconCircleProps): ReactNode {
  const colors = useColors();
  // A triangle looks centred only when it is shifted towards its tip.
  const paddingLeft = icon === 'play' ? iconSize / 8 : 0;
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, paddingLeft },
        fill && { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}

interface IconButtonProps extends IconCircleProps, AppPressableProps {
  label: string;
}

export function IconButton({
  label,
  icon,
  color,
  fill,
  iconSize,
  diameter,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  return (
    <AppPressable aria-label={label} style={[styles.target, style]} {...pressableProps}>
      <IconCircle icon={icon} color={color} fill={fill} iconSize={iconSize} diameter={diameter} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
