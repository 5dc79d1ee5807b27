import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { ButtonPair } from './Button';
import { Column } from './Layout';
import { Sheet, type SheetControlProps } from './Sheet';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <Column gap="xl">
        <AppText color="textMuted">{message}</AppText>
        <ButtonPair
          start={{ label: t('common.cancel'), variant: 'secondary', onPress: sheetProps.onClose }}
          end={{ label: confirmLabel, variant: 'destructive', onPress: handleConfirm }}
        />
      </Column>
    </Sheet>
  );
}
