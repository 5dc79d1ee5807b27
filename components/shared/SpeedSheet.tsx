import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import type { SheetControlProps } from '@/components/ui/Sheet';
import { formatSpeed } from '@/domain/formatting';
import { SPEEDS, type Speed } from '@/types/practice';

interface SpeedSheetProps extends SheetControlProps {
  title: string;
  value: Speed;
  onChange: (speed: Speed) => void;
}

export function SpeedSheet(sheetProps: SpeedSheetProps): ReactNode {
  const { t } = useTranslation();
  const choices = SPEEDS.map((speed) => ({
    value: speed,
    label: formatSpeed(speed),
    detail: speed === 1 ? t('settings.normalSpeed') : undefined,
  }));
  return <ChoiceSheet {...sheetProps} choices={choices} />;
}
