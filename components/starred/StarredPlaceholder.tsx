import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CataloguePlaceholder } from '@/components/shared/CataloguePlaceholder';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectHasCatalogue } from '@/store/catalogue/selectors';
import { loadStarredSentences } from '@/store/starred/thunks';

/** What the Starred tab shows while it has no sentence to list. */
export function StarredPlaceholder({
  hasUnresolvedStars,
}: {
  hasUnresolvedStars: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openTab } = useAppNavigation();
  const hasCatalogue = useAppSelector(selectHasCatalogue);
  const hasLoadFailed = useAppSelector((state) => state.starred.hasLoadFailed);

  if (!hasCatalogue) return <CataloguePlaceholder />;
  if (!hasUnresolvedStars) {
    return (
      <EmptyState
        illustration="star"
        title={t('starred.emptyTitle')}
        message={t('starred.emptyMessage')}
        actionLabel={t('browse.open')}
        onAction={() => openTab('Browse')}
      />
    );
  }
  if (!hasLoadFailed) return <Skeleton shape="dialogue" />;
  return (
    <EmptyState
      illustration="warning"
      title={t('starred.loadFailed')}
      message={t('player.loadFailedMessage')}
      actionLabel={t('common.retry')}
      onAction={() => dispatch(loadStarredSentences())}
    />
  );
}
