import type { ReactNode } from 'react';

import { CataloguePlaceholder } from '@/components/shared/CataloguePlaceholder';
import { ScrollTabScreen } from '@/components/shared/TabScreen';
import { ContinueCard } from '@/components/today/ContinueCard';
import { PickList } from '@/components/today/PickList';
import { TodayHeader } from '@/components/today/TodayHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasCatalogue } from '@/store/catalogue/selectors';
import { selectDailyPlan } from '@/store/dailyPlan/selectors';

export function TodayScreen(): ReactNode {
  const isReady = useAppSelector(
    (state) => selectHasCatalogue(state) && selectDailyPlan(state) !== null,
  );
  return (
    <ScrollTabScreen>
      <TodayHeader />
      <ContinueCard />
      {isReady ? <PickList /> : <CataloguePlaceholder />}
    </ScrollTabScreen>
  );
}
