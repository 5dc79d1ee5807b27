import { createSelector } from '@reduxjs/toolkit';

import { hasPickCandidate, type PickPool } from '@/domain/dailyPicks';
import { selectDialoguesById, selectLevelDialogues } from '@/store/catalogue/selectors';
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

const selectPoolIds = createSelector(
  [(state: RootState) => selectLevelDialogues(state, state.settings.level)],
  (dialogues) => dialogues.map((dialogue) => dialogue.id),
);

export const selectPickPool = (state: RootState): PickPool => ({
  dialogueIds: selectPoolIds(state),
  isCompleted: (dialogueId) => selectIsCompleted(state, dialogueId),
});

export const selectTodayPicks = createSelector(
  [selectDailyPlan, selectDialoguesById],
  (plan, dialoguesById): TodayPick[] =>
    (plan?.picks ?? []).flatMap((pick, slot) => {
      const dialogue = dialoguesById.get(pick.dialogueId);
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
