import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';

import { createDailyPlan, fillDailyPlan, replaceDailyPick } from '@/domain/dailyPicks';
import type { AppThunk, RootState } from '@/store/types';
import type { DailyPlan } from '@/types/records';

import { selectDailyPlan, selectPickPool } from './selectors';
import { dailyPlanChanged } from './slice';

type PlanKey = Pick<DailyPlan, 'date' | 'level' | 'dailyCount'>;

function selectPlanKey({ catalogue, device, launch, settings }: RootState): PlanKey | null {
  if (!catalogue.index || !device.localDate || !launch.salt || !settings.onboarded) return null;
  return { date: device.localDate, level: settings.level, dailyCount: settings.dailyCount };
}

/** Generates the picks for a new date, level or count, and refills those that an update removed. */
export function refreshDailyPlan(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crypto }) => {
    const planKey = selectPlanKey(getState());
    if (!planKey) return;
    const seed = await crypto.computeSha256(
      [planKey.date, planKey.level, getState().launch.salt].join(':'),
    );

    const state = getState();
    const isSuperseded = !isEqual(planKey, selectPlanKey(state));
    if (isSuperseded) return;
    const plan = selectDailyPlan(state);
    const pool = selectPickPool(state);
    const newPlan =
      plan && isMatch(plan, planKey)
        ? fillDailyPlan(plan, pool)
        : createDailyPlan({ ...planKey, seed }, pool);
    if (newPlan !== plan) dispatch(dailyPlanChanged(newPlan));
  };
}

export function replacePick(slot: number): AppThunk {
  return (dispatch, getState) => {
    const plan = selectDailyPlan(getState());
    if (plan) dispatch(dailyPlanChanged(replaceDailyPick(plan, slot, selectPickPool(getState()))));
  };
}
