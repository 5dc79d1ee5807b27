import {
  getFirstStep,
  getNextStep,
  isFixedScope,
  type PlaybackScope,
} from '@/domain/playbackSteps';
import { deferRender } from '@/store/deferRender';
import { refreshConnectivity } from '@/store/device/thunks';
import { selectIsAudioAvailable } from '@/store/downloads/selectors';
import type { AppThunk } from '@/store/types';

import { selectCanPlay, selectIsPlayingAll, selectPlaybackRules } from './selectors';
import {
  playbackFailed,
  playbackFinished,
  playbackPaused,
  playbackResumed,
  queueLoaded,
  stepStarted,
} from './slice';

/** Does nothing when `sentenceIndex` is out of range, a clip is unavailable, or while recording. */
export function startPlayback(sentenceIndex: number, scope: PlaybackScope): AppThunk {
  return (dispatch, getState) => {
    if (!selectCanPlay(getState(), scope)) return;
    const step = getFirstStep({ ...selectPlaybackRules(getState()), scope }, sentenceIndex);
    if (step) dispatch(stepStarted({ step, scope }));
  };
}

export function advancePlayback(): AppThunk {
  return (dispatch, getState) => {
    const { step, scope } = getState().playback;
    const nextStep = step && getNextStep(selectPlaybackRules(getState()), step);
    dispatch(nextStep ? deferRender(stepStarted({ step: nextStep, scope })) : playbackFinished());
  };
}

/** Starred's Play all continues with its downloaded sentences if the connection was lost. */
export function handlePlaybackFailure(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(playbackFailed());
    await dispatch(refreshConnectivity());

    const state = getState();
    const { owner, scope, status, title, mode, speed, currentIndex } = state.playback;
    const isFailedStarredRun = owner === 'starred' && scope === 'dialogue' && status === 'failed';
    if (!isFailedStarredRun || state.device.isOnline) return;
    const sentences = state.playback.sentences
      .slice(currentIndex + 1)
      .filter((sentence) => selectIsAudioAvailable(state, sentence));
    if (sentences.length === 0) return;
    dispatch(queueLoaded({ owner, title, mode, speed, sentences, currentIndex: 0 }));
    dispatch(startPlayback(0, scope));
  };
}

/** The Play All/Pause button. */
export function togglePlayback(): AppThunk {
  return (dispatch, getState, { audio }) => {
    const { status, scope, mode, currentIndex, hasReachedEnd } = getState().playback;
    const isResumable = status === 'paused' && !isFixedScope(scope);
    if (status === 'playing') {
      dispatch(playbackPaused());
      audio.pause();
    } else if (isResumable && selectCanPlay(getState())) {
      dispatch(playbackResumed());
      audio.resume();
    } else {
      dispatch(startPlayback(hasReachedEnd && mode !== 'dictation' ? 0 : currentIndex, 'dialogue'));
    }
  };
}

/** Plays the adjacent sentence, continuing Play All if it is running. */
export function skipSentence(offset: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const scope = selectIsPlayingAll(getState()) ? 'dialogue' : 'sentence';
    dispatch(startPlayback(getState().playback.currentIndex + offset, scope));
  };
}

export function retryPlayback(): AppThunk {
  return (dispatch, getState) => {
    const { currentIndex, scope } = getState().playback;
    dispatch(startPlayback(currentIndex, scope));
  };
}
