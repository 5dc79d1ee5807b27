import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, SplitRow } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Skeleton } from '@/components/ui/Skeleton';
import { formatByteCount } from '@/domain/formatting';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { SyncProgress } from '@/store/catalogue/slice';
import { syncCatalogue } from '@/store/catalogue/thunks';

function formatProgress({ fraction, loadedBytes = 0 }: SyncProgress): string {
  return fraction === null ? formatByteCount(loadedBytes) : `${Math.round(fraction * 100)}%`;
}

function SyncProgressCard(): ReactNode {
  const { t } = useTranslation();
  const progress = useAppSelector((state) => state.catalogue.syncProgress);
  return (
    <Card fill="primaryTint" padding="lg">
      <Column gap="sm">
        <SplitRow>
          <AppText variant="label" color="primary">
            {t(`catalogue.${progress?.phase ?? 'connecting'}`)}
          </AppText>
          <AppText variant="label" color="primary">
            {progress && formatProgress(progress)}
          </AppText>
        </SplitRow>
        <ProgressBar fraction={progress?.fraction ?? 0} />
      </Column>
    </Card>
  );
}

/** What a tab shows until the first catalogue has arrived. */
export function CataloguePlaceholder(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector((state) => state.catalogue.syncFailure);

  if (failure) {
    return (
      <EmptyState
        illustration={failure === 'unavailable' ? 'antenna' : 'package'}
        title={t(`catalogue.${failure}.title`)}
        message={t(`catalogue.${failure}.message`)}
        actionLabel={t('common.retry')}
        onAction={() => dispatch(syncCatalogue())}
      />
    );
  }
  return (
    <Column gap="md">
      <SyncProgressCard />
      <Skeleton shape="dialogue" />
    </Column>
  );
}
