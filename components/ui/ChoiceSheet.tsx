import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Column, SplitRow } from './Layout';
import { RadioMark } from './RadioMark';
import { Sheet, type SheetControlProps } from './Sheet';

interface ChoiceSheetProps<Value> extends SheetControlProps {
  title: string;
  choices: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSheet<Value>({
  choices,
  value,
  onChange,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" gap="sm">
        {choices.map((choice) => {
          const isChecked = choice.value === value;
          return (
            <AppPressable
              key={choice.label}
              role="radio"
              aria-checked={isChecked}
              style={[
                styles.choice,
                { backgroundColor: isChecked ? colors.primaryTint : colors.background },
              ]}
              onPress={() => {
                onChange(choice.value);
                sheetProps.onClose();
              }}
            >
              <SplitRow isFlexible>
                <AppText variant="bodyStrong" color={isChecked ? 'primary' : 'text'}>
                  {choice.label}
                </AppText>
                {choice.detail && (
                  <AppText variant="caption" color="textMuted">
                    {choice.detail}
                  </AppText>
                )}
              </SplitRow>
              <RadioMark isChecked={isChecked} />
            </AppPressable>
          );
        })}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
