import { selectDialogueTable } from '@/store/catalogue/selectors';
import { matchChange } from '@/store/matchChange';
import type { StartListening } from '@/store/types';

import { refreshDailyPlan } from './thunks';

export function registerDailyPlanListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(
      selectDialogueTable,
      (state) => state.device.localDate,
      (state) => state.settings,
    ),
    effect: (_action, { dispatch }) => dispatch(refreshDailyPlan()),
  });
}
