import { selectDialogues } from '@/store/catalogue/selectors';
import { matchChange } from '@/store/matchChange';
import type { StartListening } from '@/store/types';

import { refreshDailyPlan } from './thunks';

export function registerDailyPlanListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(
      selectDialogues,
      (state) => state.device.localDate,
      (state) => state.settings,
    ),
    effect: (_action, { dispatch }) => dispatch(refreshDailyPlan()),
  });
}
