import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AllDoneCard } from '@/components/shared/AllDoneCard';
import { DownloadChip } from '@/components/shared/DownloadChip';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectNextPick, selectTodayPicks } from '@/store/dailyPlan/selectors';

import { OfflineBanner } from './OfflineBanner';
import { PickCard } from './PickCard';

export function PickList(): ReactNode {
  const { t } = useTranslation();
  const { openTab } = useAppNavigation();
  const picks = useAppSelector(selectTodayPicks);
  const isAllDone = useAppSelector((state) => selectNextPick(state) === undefined);
  const level = useAppSelector((state) => state.settings.level);
  const dialogueIds = picks.map((pick) => pick.dialogue.id);
  const browseAction = { actionLabel: t('browse.open'), onAction: () => openTab('Browse') };

  if (picks.length === 0) {
    return (
      <EmptyState
        illustration="books"
        title={t('today.emptyTitle', { level })}
        message={t('today.emptyMessage')}
        {...browseAction}
      />
    );
  }
  return (
    <Column gap="md">
      {isAllDone && <AllDoneCard {...browseAction} />}
      <Row gap="sm" style={styles.header}>
        <AppText variant="section" role="heading" isScaleLimited style={styles.title}>
          {t('today.picksTitle')}
        </AppText>
        <DownloadChip dialogueIds={dialogueIds} />
      </Row>
      <OfflineBanner dialogueIds={dialogueIds} />
      {picks.map((pick) => (
        <PickCard key={pick.slot} pick={pick} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -SPACING.xs },
  title: { flex: 1, paddingLeft: SPACING.xs },
});
