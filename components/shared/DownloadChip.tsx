import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, type ChipProps } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';
import { useSheet } from '@/hooks/useSheet';
import {
  selectCombinedDownloadState,
  selectDownloadFraction,
  type DownloadState,
} from '@/store/downloads/selectors';
import { cancelDownloads, downloadDialogues, removeDownloads } from '@/store/downloads/thunks';

/** Starts, cancels, retries or removes the download of `dialogueIds`, according to its state. */
export function DownloadChip({ dialogueIds }: { dialogueIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompactWidth = useIsCompactWidth();
  const removalSheet = useSheet();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const downloadState = useAppSelector((state) => selectCombinedDownloadState(state, dialogueIds));
  const fraction = useAppSelector((state) => selectDownloadFraction(state, dialogueIds));
  const percent = Math.round(fraction * 100);
  const startProps = {
    disabled: !isOnline,
    onPress: () => dispatch(downloadDialogues(dialogueIds)),
  };

  const chipPropsByState: Record<DownloadState, ChipProps> = {
    none: {
      ...startProps,
      label: t(dialogueIds.length > 1 ? 'downloads.downloadAll' : 'downloads.download'),
      icon: 'arrow-down',
    },
    downloading: {
      label: `${percent}%`,
      'aria-label': t('downloads.cancel', { percent }),
      variant: 'selected',
      leading: (
        <ProgressRing fraction={fraction} diameter={22} color="primary">
          <Icon name="stop" size={9} color="primary" />
        </ProgressRing>
      ),
      onPress: () => dispatch(cancelDownloads(dialogueIds)),
    },
    done: {
      label: t('downloads.done'),
      variant: 'success',
      icon: 'checkmark-circle',
      onPress: removalSheet.open,
    },
    failed: {
      ...startProps,
      label: t('common.retry'),
      'aria-label': t('downloads.retry'),
      variant: 'error',
      icon: 'refresh',
    },
  };

  return (
    <>
      <Chip {...chipPropsByState[downloadState]} isLabelHidden={isCompactWidth} />
      <ConfirmSheet
        {...removalSheet.props}
        title={t('downloads.removeTitle', { count: dialogueIds.length })}
        message={t('downloads.removeMessage')}
        confirmLabel={t('downloads.remove')}
        onConfirm={() => dispatch(removeDownloads(dialogueIds))}
      />
    </>
  );
}
