import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import clamp from 'lodash/clamp';
import { Platform } from 'react-native';

import { applyAudioMode } from './audioMode';

const SILENCE_DECIBELS = -55;
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export type MicrophonePermission = 'granted' | 'requestable' | 'denied';

export interface Recording {
  uri: string;
  durationMs: number;
}

interface RecordingSession {
  /** `level` is the input level from 0 to 1. `isRecording` turns false during a call on iOS. */
  getStatus: () => { isRecording: boolean; durationMs: number; level: number };
  /** Also restores the playback audio route. */
  stop: () => Promise<Recording>;
}

export interface RecorderService {
  getPermission: () => Promise<MicrophonePermission>;
  requestPermission: () => Promise<MicrophonePermission>;
  start: () => Promise<RecordingSession>;
  deleteRecordings: () => Promise<void>;
}

/** The native constructor takes its platform's options at the top level. */
export function createNativeRecorder(options: RecordingOptions): AudioRecorder {
  // eslint-disable-next-line import/namespace -- the rule mistakes this object for a namespace
  return new AudioModule.AudioRecorder({
    ...options,
    ...(Platform.OS === 'ios' ? options.ios : options.android),
  });
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await applyAudioMode('playback');
}

function createSession(recorder: AudioRecorder): RecordingSession {
  return {
    getStatus() {
      const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
      return {
        isRecording,
        durationMs: durationMillis,
        level: clamp(1 - metering / SILENCE_DECIBELS, 0, 1),
      };
    },

    async stop() {
      try {
        // Both platforms reset the duration on stop.
        const durationMs = recorder.getStatus().durationMillis;
        await recorder.stop();
        if (!recorder.uri) {
          throw new Error(`recorder.uri must be set after stop, received ${recorder.uri}`);
        }
        return { uri: recorder.uri, durationMs };
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

export function createRecorderService(
  createRecorder: (options: RecordingOptions) => AudioRecorder,
  deleteRecordings: () => Promise<void>,
): RecorderService {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'requestable' : 'denied';
    },

    requestPermission: async () =>
      (await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied',

    async start() {
      const recorder = createRecorder(RECORDING_OPTIONS);
      try {
        // The mode comes first: preparing without it routes iOS playback to the earpiece.
        await applyAudioMode('recording');
        await recorder.prepareToRecordAsync();
        recorder.record();
        return createSession(recorder);
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
    },

    deleteRecordings,
  };
}
