import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Recording } from '@/services/recorder';
import { foregroundLost } from '@/store/device/slice';
import { createIdMap } from '@/store/idMap';
import { modeChanged, stepStarted } from '@/store/playback/slice';
import { dialogueClosed } from '@/store/player/actions';

export const LEVEL_HISTORY_LENGTH = 24;
/** A shorter recording is an accidental tap, for which Android can leave an unplayable file. */
const MIN_RECORDING_DURATION_MS = 250;

export type RecordingBlocker = 'permissionNeeded' | 'permissionDenied' | 'failed';

interface RecordingState {
  status: 'idle' | 'recording' | 'stopping' | RecordingBlocker;
  elapsedMs: number;
  /** Recent input levels from 0 to 1, oldest first. */
  levels: number[];
  /** The latest recording of each sentence, by sentence id. */
  recordings: Record<string, Recording>;
}

const initialState: RecordingState = {
  status: 'idle',
  elapsedMs: 0,
  levels: [],
  recordings: createIdMap(),
};

function stopOrDismiss(state: RecordingState): void {
  state.status = state.status === 'recording' || state.status === 'stopping' ? 'stopping' : 'idle';
}

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingStarted(state) {
      state.status = 'recording';
      state.elapsedMs = 0;
      state.levels = [];
    },
    inputMeasured(state, { payload }: PayloadAction<{ durationMs: number; level: number }>) {
      state.elapsedMs = payload.durationMs;
      state.levels = [...state.levels, payload.level].slice(-LEVEL_HISTORY_LENGTH);
    },
    recordingStopRequested: stopOrDismiss,
    recordingSaved(
      state,
      { payload }: PayloadAction<{ sentenceId: string; recording: Recording }>,
    ) {
      state.status = 'idle';
      if (payload.recording.durationMs >= MIN_RECORDING_DURATION_MS) {
        state.recordings[payload.sentenceId] = payload.recording;
      }
    },
    recordingPrevented(state, { payload: blocker }: PayloadAction<RecordingBlocker>) {
      state.status = blocker;
    },
    recordingsDiscarded: () => initialState,
  },
  extraReducers: (builder) =>
    builder
      .addCase(foregroundLost, (state) => {
        if (state.status === 'recording') state.status = 'stopping';
      })
      .addMatcher(isAnyOf(dialogueClosed, modeChanged, stepStarted), stopOrDismiss),
});

export const {
  recordingStarted,
  inputMeasured,
  recordingStopRequested,
  recordingSaved,
  recordingPrevented,
  recordingsDiscarded,
} = recordingSlice.actions;
