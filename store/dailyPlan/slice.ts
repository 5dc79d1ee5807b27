import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { recordsLoaded } from '@/store/persistence/records';
import type { DailyPlan } from '@/types/records';

interface DailyPlanState {
  plan: DailyPlan | null;
}

const initialState: DailyPlanState = { plan: null };

export const dailyPlanSlice = createSlice({
  name: 'dailyPlan',
  initialState,
  reducers: {
    dailyPlanChanged(state, { payload: plan }: PayloadAction<DailyPlan>) {
      state.plan = plan;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(recordsLoaded, (_state, { payload: records }) => ({
      plan: records.dailyPlan.rows[0] ?? null,
    })),
});

export const { dailyPlanChanged } = dailyPlanSlice.actions;
