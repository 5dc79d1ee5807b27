import { createSelector } from '@reduxjs/toolkit';

import { hasPickCandidate, type PickPool } from '@/domain/dailyPicks';
import { findSummary } from '@/domain/dialogueTable';
import { selectDialogueTable, selectLevelIds } from '@/store/catalogue/selectors';
import { selectIsCompleted } from '@/store/progress/selectors';
import type { RootState } from '@/store/types';
import type { DialogueSummary } from '@/types/content';
import type { DailyPlan } from '@/types/records';

export interface TodayPick {
  slot: number;
  dialogue: DialogueSummary;
  isReplaced: boolean;
}

export const selectDailyPlan = (state: RootState): DailyPlan | null => state.dailyPlan.plan;

const selectPoolIds = (state: RootState): string[] => selectLevelIds(state, state.settings.level);

export const selectPickPool = (state: RootState): PickPool => ({
  dialogueIds: selectPoolIds(state),
  isCompleted: (dialogueId) => selectIsCompleted(state, dialogueId),
});

export const selectTodayPicks = createSelector(
  [selectDailyPlan, selectDialogueTable],
  (plan, table): TodayPick[] =>
    (plan?.picks ?? []).flatMap((pick, slot) => {
      const dialogue = findSummary(table, pick.dialogueId);
      return dialogue ? [{ slot, dialogue, isReplaced: pick.replaced }] : [];
    }),
);

export const selectHasPickCandidate = createSelector(
  [selectDailyPlan, selectPoolIds],
  (plan, dialogueIds) => plan !== null && hasPickCandidate(plan, dialogueIds),
);

export const selectCompletedPickCount = (state: RootState): number =>
  selectTodayPicks(state).filter((pick) => selectIsCompleted(state, pick.dialogue.id)).length;

export const selectNextPick = (state: RootState): DialogueSummary | undefined =>
  selectTodayPicks(state).find((pick) => !selectIsCompleted(state, pick.dialogue.id))?.dialogue;
