import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface StepperRowProps {
  label: string;
  hint?: string;
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

export function StepperRow({ label, hint, value, range, onChange }: StepperRowProps): ReactNode {
  const { t } = useTranslation();

  function changeValue(newValue: number): void {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <Row>
      <Column isFlexible>
        <AppText variant={hint ? 'bodyStrong' : 'body'} isScaleLimited>
          {label}
        </AppText>
        {hint && (
          <AppText variant="caption" color="textMuted" isScaleLimited>
            {hint}
          </AppText>
        )}
      </Column>
      <Row>
        <IconButton
          label={t('common.decrease', { label })}
          icon="remove"
          fill="controlFill"
          disabled={value <= range.min}
          onPress={() => changeValue(value - 1)}
        />
        <AppText
          variant="section"
          isCentered
          isScaleLimited

          style={styles.value}
        >
          {value}
        </AppText>
        <IconButton
          label={t('common.increase', { label })}
          icon="add"
          fill="controlFill"
          disabled={value >= range.max}
          onPress={() => changeValue(value + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 28 },
});
