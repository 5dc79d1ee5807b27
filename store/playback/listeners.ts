import at from 'lodash/at';

import {
  GAP_DURATION_MS,
  getTurnDurationMs,
  listUpcomingSentenceIndices,
  type PlaybackStep,
} from '@/domain/playbackSteps';
import type { SoundEvent, SoundSource } from '@/services/sound';
import { selectClipPath } from '@/store/downloads/selectors';
import { matchChange } from '@/store/matchChange';
import type { AppThunk, RootState, StartListening, StoreContext } from '@/store/types';

import { selectClipDurationMs, selectPlaybackRules, selectStepRate } from './selectors';
import { playbackPaused, soundStarted } from './slice';
import { advancePlayback, handlePlaybackFailure } from './thunks';

function resolveSource(
  state: RootState,
  step: PlaybackStep,
  { api, files }: StoreContext,
): SoundSource {
  const { sentences, speed, mode } = state.playback;
  const sentence = sentences[step.sentenceIndex]!;
  switch (step.kind) {
    case 'sentence': {
      const path = selectClipPath(state, sentence);
      return {
        kind: 'clip',
        uri: path ? files.getFileUri(path) : api.getMediaUrl(sentence.audioKey),
        rate: speed,
      };
    }
    case 'recording':
      return { kind: 'clip', uri: state.recording.recordings[sentence.id]!.uri, rate: 1 };
    case 'gap':
      return { kind: 'silence', durationMs: GAP_DURATION_MS };
    case 'turn': {
      const clipDurationMs = selectClipDurationMs(state, sentence);
      return {
        kind: 'silence',
        durationMs: getTurnDurationMs({
          clipDurationMs,
          speed,
          mode,
          pauseLength: state.settings.pauseLength,
        }),
      };
    }
  }
}

function listUpcomingUris(state: RootState, step: PlaybackStep, { api }: StoreContext): string[] {
  return at(state.playback.sentences, listUpcomingSentenceIndices(selectPlaybackRules(state), step))
    .filter((sentence) => selectClipPath(state, sentence) === null)
    .map((sentence) => api.getMediaUrl(sentence.audioKey));
}

function handleSoundEvent(event: SoundEvent): AppThunk {
  return (dispatch) => {
    switch (event.type) {
      case 'playing':
        dispatch(soundStarted(event.durationMs));
        break;
      case 'interrupted':
        dispatch(playbackPaused());
        break;
      case 'finished':
        dispatch(advancePlayback());
        break;
      case 'failed':
        void dispatch(handlePlaybackFailure());
    }
  };
}

/** Makes the one audio player follow the playback state. */
export function registerPlaybackListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange((state) => state.playback.owner),
    effect: (_action, { extra, getOriginalState }) => {
      if (getOriginalState().playback.owner !== null) extra.audio.release();
    },
  });

  startListening({
    predicate: matchChange((state) => state.playback.step),
    effect: (_action, { dispatch, extra, getState }) => {
      const state = getState();
      const { step, title } = state.playback;
      if (!step) return extra.audio.stop();
      extra.audio.play({
        source: resolveSource(state, step, extra),
        title,
        upcomingUris: listUpcomingUris(state, step, extra),
        onEvent: (event) => dispatch(handleSoundEvent(event)),
      });
    },
  });

  startListening({
    predicate: matchChange((state) => state.playback.speed),
    effect: (_action, { extra, getState }) => extra.audio.setRate(selectStepRate(getState())),
  });
}
