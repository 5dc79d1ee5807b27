import { noticeShown } from '@/store/notices/slice';
import { selectCurrentSentence, selectIsPlayingAll } from '@/store/playback/selectors';
import { skipSentence } from '@/store/playback/thunks';
import type { AppThunk } from '@/store/types';
import type { Sentence } from '@/types/catalogue';

import { starAdded, starRemoved } from './slice';

export function toggleStar({ id: sentenceId, dialogueId }: Sentence): AppThunk {
  return (dispatch, getState) => {
    if (getState().stars[sentenceId]) dispatch(starRemoved(sentenceId));
    else dispatch(starAdded({ sentenceId, dialogueId, createdAt: new Date().toISOString() }));
  };
}

/** Advances a running Play all whose current sentence is `sentenceId`. */
function skipPlayingSentence(sentenceId: string): AppThunk {
  return (dispatch, getState) => {
    const isCurrent = selectCurrentSentence(getState())?.id === sentenceId;
    if (isCurrent && selectIsPlayingAll(getState())) dispatch(skipSentence(1));
  };
}

export function removeStarWithUndo(sentenceId: string): AppThunk {
  return (dispatch, getState) => {
    const star = getState().stars[sentenceId];
    if (!star) return;
    dispatch(skipPlayingSentence(sentenceId));
    dispatch(starRemoved(sentenceId));
    dispatch(noticeShown({ kind: 'starRemoved', star }));
  };
}
