import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';

import {
  getRepetitionNumber,
  isFixedScope,
  type PlaybackRules,
  type PlaybackScope,
  type StepKind,
} from '@/domain/playbackSteps';
import { selectIsAudioAvailable } from '@/store/downloads/selectors';
import { selectIsRecorderBusy } from '@/store/recording/selectors';
import type { RootState } from '@/store/types';
import type { Sentence } from '@/types/catalogue';

export const selectCurrentSentence = ({ playback }: RootState): Sentence | undefined =>
  playback.sentences[playback.currentIndex];

export const selectIsPlaying = (state: RootState): boolean => state.playback.status === 'playing';

export const selectIsPlayingAll = (state: RootState): boolean =>
  selectIsPlaying(state) && state.playback.scope === 'dialogue';

export const selectPlayingStepKind = (state: RootState): StepKind | undefined =>
  selectIsPlaying(state) ? state.playback.step?.kind : undefined;

/** Only the dialogue's own clips follow the speed; silences and recordings play at rate 1. */
export const selectStepRate = ({ playback }: RootState): number =>
  playback.step?.kind === 'sentence' ? playback.speed : 1;

export const selectClipDurationMs = (state: RootState, sentence: Sentence): number =>
  state.playback.clipDurationsMs[sentence.id] || sentence.durationMs;

export const selectSpeakers = createSelector(
  [(state: RootState) => state.playback.sentences],
  (sentences) => uniq(sentences.map((sentence) => sentence.speaker)),
);

export const selectIsBlockedOffline = (state: RootState): boolean =>
  !state.device.isOnline &&
  !state.playback.sentences.every((sentence) => selectIsAudioAvailable(state, sentence));

/** The learner's recording is a local file, so that scope also plays offline. */
export const selectCanPlay = (state: RootState, scope?: PlaybackScope): boolean =>
  (scope === 'recording' || !selectIsBlockedOffline(state)) && !selectIsRecorderBusy(state);

export const selectPlaybackRules = ({ playback, settings }: RootState): PlaybackRules => ({
  sentences: playback.sentences,
  scope: playback.scope,
  mode: playback.mode,
  repeatMode: playback.repeatMode,
  learnerSpeaker: playback.learnerSpeaker,
  repetitionCount: playback.owner === 'starred' ? 1 : settings.shadowRepetitionCount,
});

/** The one-based repetition in progress, or null when no Shadow step is running. */
export function selectShadowRepetition({ playback, settings }: RootState): number | null {
  const { mode, scope, step } = playback;
  if (mode !== 'shadow' || !step || isFixedScope(scope)) return null;
  return Math.min(getRepetitionNumber(step), settings.shadowRepetitionCount);
}
