import {
  createRecorderService,
  type MicrophonePermission,
  type RecorderService,
} from '@/services/recorder';
import { AudioModule, type AudioRecorder, type RecordingOptions } from 'expo-audio';

const PERMISSIONS: Record<PermissionState, MicrophonePermission> = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'denied',
};

// expo-audio's web build exports its recorder under a name that its types omit.
const { AudioRecorderWeb } = AudioModule as unknown as {
  AudioRecorderWeb: new (options: RecordingOptions) => AudioRecorder;
};

export function createBrowserRecorder(): RecorderService {
  const recorders: AudioRecorder[] = [];

  function createRecorder(options: RecordingOptions): AudioRecorder {
    const recorder = new AudioRecorderWeb(options);
    recorders.push(recorder);
    return recorder;
  }

  async function deleteRecordings(): Promise<void> {
    for (const { uri } of recorders.splice(0)) URL.revokeObjectURL(uri ?? '');
  }

  return {
    ...createRecorderService(createRecorder, deleteRecordings),
    // Unlike the phones', the web build's own query would show the permission prompt.
    getPermission: async () =>
      PERMISSIONS[(await navigator.permissions.query({ name: 'microphone' })).state],
  };
}
