import { selectDialoguesById } from '@/store/catalogue/selectors';
import { loadDialogueContents } from '@/store/catalogue/thunks';
import { modeChanged, queueLoaded, queueReleased } from '@/store/playback/slice';
import { modeExplained } from '@/store/settings/slice';
import type { AppThunk } from '@/store/types';
import type { PracticeMode } from '@/types/practice';

import { dialogueClosed } from './actions';
import { dialogueLoaded, dialogueLoadFailed, dialogueRequested } from './slice';

/** Without `sentenceIndex`, an uncompleted dialogue opens at its saved position. */
export function openDialogue(dialogueId: string, sentenceIndex?: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { catalogue, settings, progress } = getState();
    const dialogue = selectDialoguesById(getState()).get(dialogueId) ?? null;
    dispatch(
      dialogueRequested({
        dialogue,
        visibility: { english: settings.showEnglish, translation: settings.showTranslation },
      }),
    );

    const content = (await dispatch(loadDialogueContents([dialogueId]))).get(dialogueId);
    const { player } = getState();
    const isSuperseded = player.dialogue !== dialogue || player.status !== 'loading';
    if (isSuperseded) return;
    const isSummaryOutdated = getState().catalogue.index !== catalogue.index;
    if (isSummaryOutdated) return dispatch(openDialogue(dialogueId, sentenceIndex));
    if (!dialogue || !content) {
      dispatch(dialogueLoadFailed());
      return;
    }

    const savedProgress = progress[dialogueId];
    const savedIndex = savedProgress?.completedAt === null ? savedProgress.lastSentenceIndex : 0;
    const currentIndex = Math.min(sentenceIndex ?? savedIndex, content.sentences.length - 1);
    dispatch(
      queueLoaded({
        owner: 'player',
        title: dialogue.title,
        sentences: content.sentences,
        currentIndex,
        mode: 'listen',
        speed: settings.defaultSpeed,
      }),
    );
    dispatch(dialogueLoaded(content.notes));
  };
}

export function closeDialogue(): AppThunk {
  return (dispatch, getState) => {
    const { player, playback } = getState();
    if (player.status === 'ready') dispatch(modeExplained(playback.mode));
    dispatch(dialogueClosed());
    dispatch(queueReleased('player'));
  };
}

export function switchMode(mode: PracticeMode): AppThunk {
  return (dispatch, getState) => {
    const previousMode = getState().playback.mode;
    if (mode === previousMode) return;
    dispatch(modeExplained(previousMode));
    dispatch(modeChanged(mode));
  };
}
