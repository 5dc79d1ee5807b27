import type { AppThunk } from '@/store/types';

import { selectIsCompleted } from './selectors';
import { completionChanged } from './slice';

export function toggleCompletion(dialogueId: string): AppThunk {
  return (dispatch, getState) => {
    const completedAt = selectIsCompleted(getState(), dialogueId) ? null : new Date().toISOString();
    dispatch(completionChanged({ dialogueId, completedAt }));
  };
}
