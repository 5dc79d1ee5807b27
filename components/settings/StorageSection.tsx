import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Section } from '@/components/ui/Section';
import { formatByteCount } from '@/domain/formatting';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSheet } from '@/hooks/useSheet';
import { selectDownloadedBytes, selectDownloadItems } from '@/store/downloads/selectors';
import { noticeShown } from '@/store/notices/slice';
import { progressReset } from '@/store/progress/slice';

import { DeleteAllSheet } from './DeleteAllSheet';
import { DestructiveRow, LinkRow } from './SettingsRows';

export function StorageSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openScreen } = useAppNavigation();
  const deleteAllSheet = useSheet();
  const resetSheet = useSheet();
  const downloadCount = useAppSelector((state) => selectDownloadItems(state).length);
  const byteCount = useAppSelector(selectDownloadedBytes);

  function handleReset(): void {
    dispatch(progressReset());
    dispatch(noticeShown({ kind: 'progressReset' }));
  }

  return (
    <>
      <Section title={t('settings.storage')}>
        <LinkRow
          label={t('downloads.title')}
          value={
            downloadCount > 0
              ? `${downloadCount} · ${formatByteCount(byteCount)}`
              : t('downloads.none')
          }
          onPress={() => openScreen('Downloads')}
        />
        <DestructiveRow
          label={t('downloads.deleteAll')}
          disabled={downloadCount === 0}
          onPress={deleteAllSheet.open}
        />
        <DestructiveRow label={t('settings.resetProgress')} onPress={resetSheet.open} />
      </Section>
      <DeleteAllSheet {...deleteAllSheet.props} />
      <ConfirmSheet
        {...resetSheet.props}
        title={t('settings.resetTitle')}
        message={t('settings.resetMessage')}
        confirmLabel={t('settings.resetConfirm')}
        onConfirm={handleReset}
      />
    </>
  );
}
