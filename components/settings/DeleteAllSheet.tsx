import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetControlProps } from '@/components/ui/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { removeAllDownloads } from '@/store/downloads/thunks';

export function DeleteAllSheet(sheetProps: SheetControlProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('downloads.deleteAllTitle')}
      message={t('downloads.removeMessage')}
      confirmLabel={t('downloads.deleteAllConfirm')}
      onConfirm={() => dispatch(removeAllDownloads())}
    />
  );
}
