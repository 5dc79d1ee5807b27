import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { applyOpacity, type ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface ProgressRingProps {
  fraction: number;
  diameter: number;
  color: ColorName;
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  diameter,
  color,
  children,
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const strokeWidth = diameter / 10;
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.container, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} style={styles.ring}>
        <Circle {...circleProps} stroke={applyOpacity(colors.controlOutline, 0.25)} />
        <Circle
          {...circleProps}
          stroke={colors[color]}
          strokeDasharray={[circumference * fraction, circumference]}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
