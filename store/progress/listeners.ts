import { deferRender } from '@/store/deferRender';
import { matchChange } from '@/store/matchChange';
import { selectCurrentSentence } from '@/store/playback/selectors';
import type { StartListening } from '@/store/types';

import { positionSaved } from './slice';

/** Saves the position whenever the Player's sentence changes, so that a killed app resumes too. */
export function registerProgressListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectCurrentSentence),
    effect: (_action, { dispatch, getState }) => {
      const sentence = selectCurrentSentence(getState());
      if (!sentence || getState().playback.owner !== 'player') return;
      const position = {
        dialogueId: sentence.dialogueId,
        lastSentenceIndex: sentence.index,
        lastOpenedAt: new Date().toISOString(),
      };
      dispatch(deferRender(positionSaved(position)));
    },
  });
}
