import { gradeDictation } from '@/domain/dictation';
import { playbackStopped } from '@/store/playback/slice';
import { startPlayback } from '@/store/playback/thunks';
import { toggleStar } from '@/store/stars/thunks';
import type { AppThunk } from '@/store/types';
import type { Sentence } from '@/types/catalogue';

import { selectAttempt, selectMissedSentences, selectNextDictationIndex } from './selectors';
import { answerChecked, attemptRestarted, redoStarted, scoreOpened } from './slice';

export function checkAnswer(sentence: Sentence): AppThunk {
  return (dispatch, getState) => {
    const { typedText } = selectAttempt(getState(), sentence.index);
    if (typedText.trim() === '') return;
    dispatch(
      answerChecked({
        sentenceIndex: sentence.index,
        grade: gradeDictation(sentence.english, typedText),
      }),
    );
  };
}

export function retryAnswer(sentenceIndex: number): AppThunk {
  return (dispatch) => {
    dispatch(attemptRestarted(sentenceIndex));
    dispatch(startPlayback(sentenceIndex, 'sentence'));
  };
}

export function advanceDictation(): AppThunk {
  return (dispatch, getState) => {
    const nextIndex = selectNextDictationIndex(getState());
    if (nextIndex !== undefined) {
      dispatch(startPlayback(nextIndex, 'sentence'));
      return;
    }
    dispatch(playbackStopped());
    dispatch(scoreOpened());
  };
}

export function redoMissedSentences(): AppThunk {
  return (dispatch, getState) => {
    const missedIndices = selectMissedSentences(getState()).map((sentence) => sentence.index);
    dispatch(redoStarted(missedIndices));
    dispatch(startPlayback(Math.min(...missedIndices), 'sentence'));
  };
}

export function starMissedSentences(): AppThunk {
  return (dispatch, getState) => {
    for (const sentence of selectMissedSentences(getState())) {
      if (!getState().stars[sentence.id]) dispatch(toggleStar(sentence));
    }
  };
}
