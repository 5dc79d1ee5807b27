import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectCombinedDownloadState, selectDownloadItems } from '@/store/downloads/selectors';

/** Points to what can still be played when any of `dialogueIds` needs the missing connection. */
export function OfflineBanner({ dialogueIds }: { dialogueIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const isBlocked = useAppSelector(
    (state) => !state.device.isOnline && selectCombinedDownloadState(state, dialogueIds) !== 'done',
  );
  const hasDownloads = useAppSelector(
    (state) => isBlocked && selectDownloadItems(state).length > 0,
  );
  if (!isBlocked) return null;

  const action = { label: t('downloads.title'), onPress: () => openScreen('Downloads') };
  return (
    <Banner
      variant="warning"
      icon="cloud-offline"
      message={t('today.offline')}
      action={hasDownloads ? action : undefined}
    />
  );
}
