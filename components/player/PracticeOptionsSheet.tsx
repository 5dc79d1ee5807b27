import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet, type SheetControlProps } from '@/components/ui/Sheet';
import { StepperRow } from '@/components/ui/StepperRow';
import { useSettings } from '@/hooks/useSettings';
import { PAUSE_LENGTHS } from '@/types/practice';
import { SHADOW_REPETITION_RANGE } from '@/types/records';

export function PracticeOptionsSheet(sheetProps: SheetControlProps): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <Sheet {...sheetProps} title={t('practice.options')}>
      <Column gap="xl">
        <StepperRow
          label={t('practice.repetitions')}
          hint={t('practice.repetitionsHint')}
          value={settings.shadowRepetitionCount}
          range={SHADOW_REPETITION_RANGE}
          onChange={(shadowRepetitionCount) => updateSettings({ shadowRepetitionCount })}
        />
        <Column gap="md">
          <Column>
            <AppText variant="bodyStrong">{t('practice.pauseLength')}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('practice.pauseLengthHint')}
            </AppText>
          </Column>
          <SegmentedControl
            options={PAUSE_LENGTHS}
            value={settings.pauseLength}
            getLabel={(pauseLength) => t(`practice.pauseLengths.${pauseLength}`)}
            onChange={(pauseLength) => updateSettings({ pauseLength })}
          />
        </Column>
      </Column>
    </Sheet>
  );
}
