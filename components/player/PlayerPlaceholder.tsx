import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';

interface PlayerPlaceholderProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function PlayerPlaceholder({ hasFailed, onRetry }: PlayerPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      {hasFailed ? (
        <EmptyState
          illustration="warning"
          title={t('player.loadFailedTitle')}
          message={t('player.loadFailedMessage')}
          actionLabel={t('common.retry')}
          onAction={onRetry}
        />
      ) : (
        <Skeleton shape="sentence" />
      )}
    </ScrollContent>
  );
}
