import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PlaybackScope, PlaybackStep } from '@/domain/playbackSteps';
import { connectionRestored } from '@/store/device/slice';
import { redoStarted } from '@/store/dictation/slice';
import { createIdMap } from '@/store/idMap';
import { starRemoved } from '@/store/stars/slice';
import type { Sentence } from '@/types/catalogue';
import type { PracticeMode, RepeatMode, Speed } from '@/types/practice';

type QueueOwner = 'player' | 'starred';

interface Queue {
  owner: QueueOwner | null;
  title: string;
  sentences: Sentence[];
  currentIndex: number;
  mode: PracticeMode;
  speed: Speed;
}

interface PlaybackState extends Queue {
  status: 'idle' | 'playing' | 'paused' | 'failed';
  scope: PlaybackScope;
  repeatMode: RepeatMode;
  learnerSpeaker: string | null;
  /** Each new step object starts one sound; see `registerPlaybackListeners`. */
  step: PlaybackStep | null;
  /** The step's measured duration at rate 1; null until its sound starts. */
  stepDurationMs: number | null;
  /** Measured clip durations by sentence id, which take precedence over the catalogue's. */
  clipDurationsMs: Record<string, number>;
  /** Role-play shows the learner's lines up to this index. */
  lastRevealedIndex: number;
  hasReachedEnd: boolean;
}

const initialState: PlaybackState = {
  owner: null,
  title: '',
  sentences: [],
  currentIndex: 0,
  mode: 'listen',
  speed: 1,
  status: 'idle',
  scope: 'dialogue',
  repeatMode: 'off',
  learnerSpeaker: null,
  step: null,
  stepDurationMs: null,
  clipDurationsMs: createIdMap(),
  lastRevealedIndex: -1,
  hasReachedEnd: false,
};

const NEXT_REPEAT_MODES: Record<RepeatMode, RepeatMode> = {
  off: 'sentence',
  sentence: 'dialogue',
  dialogue: 'off',
};

function clearStep(state: PlaybackState): void {
  state.status = 'idle';
  state.step = null;
  state.stepDurationMs = null;
}

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    queueLoaded: (_state, { payload: queue }: PayloadAction<Queue>) => ({
      ...initialState,
      ...queue,
      learnerSpeaker: queue.sentences[0]?.speaker ?? null,
    }),
    queueReleased: (state, { payload: owner }: PayloadAction<QueueOwner>) =>
      state.owner === owner ? initialState : state,
    stepStarted(
      state,
      { payload: { step, scope } }: PayloadAction<{ step: PlaybackStep; scope: PlaybackScope }>,
    ) {
      state.status = 'playing';
      state.scope = scope;
      state.step = step;
      state.stepDurationMs = null;
      state.currentIndex = step.sentenceIndex;
      state.lastRevealedIndex = step.kind === 'turn' ? step.sentenceIndex - 1 : step.sentenceIndex;
      state.hasReachedEnd = false;
    },
    soundStarted(state, { payload: durationMs }: PayloadAction<number>) {
      const sentence = state.sentences[state.currentIndex];
      state.status = 'playing';
      state.stepDurationMs = durationMs;
      if (sentence && state.step?.kind === 'sentence') {
        state.clipDurationsMs[sentence.id] = durationMs;
      }
    },
    playbackPaused(state) {
      if (state.status === 'playing') state.status = 'paused';
    },
    playbackResumed(state) {
      if (state.status !== 'paused') return;
      state.status = 'playing';
      state.scope = 'dialogue';
    },
    playbackStopped: clearStep,
    playbackFinished(state) {
      clearStep(state);
      state.hasReachedEnd = state.currentIndex === state.sentences.length - 1;
    },
    playbackFailed(state) {
      clearStep(state);
      state.status = 'failed';
    },
    speedChanged(state, { payload: speed }: PayloadAction<Speed>) {
      state.speed = speed;
    },
    repeatModeCycled(state) {
      state.repeatMode = NEXT_REPEAT_MODES[state.repeatMode];
    },
    modeChanged(state, { payload: mode }: PayloadAction<PracticeMode>) {
      clearStep(state);
      state.mode = mode;
      state.lastRevealedIndex = -1;
    },
    learnerSpeakerChanged(state, { payload: speaker }: PayloadAction<string>) {
      clearStep(state);
      state.learnerSpeaker = speaker;
      state.lastRevealedIndex = -1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(connectionRestored, (state) => {
        if (state.status === 'failed') state.status = 'idle';
      })
      .addCase(redoStarted, (state, { payload: sentenceIndices }) => {
        clearStep(state);
        state.currentIndex = sentenceIndices[0] ?? state.currentIndex;
      })
      .addCase(starRemoved, (state, { payload: sentenceId }) => {
        if (state.owner !== 'starred') return;
        const removedIndex = state.sentences.findIndex((sentence) => sentence.id === sentenceId);
        if (removedIndex === state.currentIndex) clearStep(state);
        if (removedIndex > state.currentIndex) state.sentences.splice(removedIndex, 1);
      }),
});

export const {
  queueLoaded,
  queueReleased,
  stepStarted,
  soundStarted,
  playbackPaused,
  playbackResumed,
  playbackStopped,
  playbackFinished,
  playbackFailed,
  speedChanged,
  repeatModeCycled,
  modeChanged,
  learnerSpeakerChanged,
} = playbackSlice.actions;
