import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  MAX_CONTROL_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** The longest labels just fit this width at the default text size. */
const NARROWEST_SCREEN_WIDTH = 320;

interface SegmentedControlProps<Value> {
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  getLabel?: (value: Value) => string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  getLabel = String,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const maxFontScale = clamp(
    useWindowDimensions().width / NARROWEST_SCREEN_WIDTH,
    1,
    MAX_CONTROL_FONT_SCALE,
  );
  const selectedStyle = { backgroundColor: colors.selectedSegment, boxShadow: SHADOWS.raised };
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.controlFill }]}>
      {options.map((option) => (
        <AppPressable
          key={option}
          role="radio"
          aria-checked={option === value}
          style={styles.target}
          onPress={() => onChange(option)}
        >
          <View style={[styles.segment, option === value && selectedStyle]}>
            <AppText
              variant="label"
              color={option === value ? 'text' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
            >
              {getLabel(option)}
            </AppText>
          </View>
        </AppPressable>
      ))}
    </View>
  );
}

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    height: MIN_TOUCH_SIZE,
    padding: SEGMENT_INSET,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - SEGMENT_INSET,
  },
});
