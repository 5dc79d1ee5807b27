import { noticeShown } from '@/store/notices/slice';
import type { AppThunk } from '@/store/types';
import type { Sentence } from '@/types/catalogue';

import { starAdded, starRemoved } from './slice';

export function toggleStar({ id: sentenceId, dialogueId }: Sentence): AppThunk {
  return (dispatch, getState) => {
    if (getState().stars[sentenceId]) dispatch(starRemoved(sentenceId));
    else dispatch(starAdded({ sentenceId, dialogueId, createdAt: new Date().toISOString() }));
  };
}

export function removeStarWithUndo(sentenceId: string): AppThunk {
  return (dispatch, getState) => {
    const star = getState().stars[sentenceId];
    if (!star) return;
    dispatch(starRemoved(sentenceId));
    dispatch(noticeShown({ kind: 'starRemoved', star }));
  };
}
