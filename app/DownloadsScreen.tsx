import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DeleteAllSheet } from '@/components/settings/DeleteAllSheet';
import { DownloadList } from '@/components/settings/DownloadList';
import { BackHeader } from '@/components/shared/BackHeader';
import { NoticeBar } from '@/components/shared/NoticeBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSheet } from '@/hooks/useSheet';
import { selectDownloadItems } from '@/store/downloads/selectors';

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const insets = useSafeAreaInsets();
  const deleteAllSheet = useSheet();
  const hasDownloads = useAppSelector((state) => selectDownloadItems(state).length > 0);
  return (
    <Column isFlexible>
      <BackHeader title={t('downloads.title')} />
      {hasDownloads ? (
        <DownloadList onDeleteAll={deleteAllSheet.open} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="headphones"
            title={t('downloads.emptyTitle')}
            message={t('downloads.emptyMessage')}
            actionLabel={t('browse.open')}
            onAction={() => openTab('Browse')}
          />
        </ScrollContent>
      )}
      <NoticeBar bottomOffset={insets.bottom} />
      <DeleteAllSheet {...deleteAllSheet.props} />
    </Column>
  );
}
