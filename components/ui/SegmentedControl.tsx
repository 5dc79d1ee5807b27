import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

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
              isScaleLimited
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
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
  // On iOS, a fixed line height can make adjustsFontSizeToFit shrink the text to its minimum.
  label: { lineHeight: undefined },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - SEGMENT_INSET,
  },
});
