import type { AudioMode, RecordingOptions } from 'expo-audio';
import { Platform } from 'react-native';

interface AudioSession {
  mode: Partial<AudioMode>;
  enqueueCall: (call: () => void) => Promise<void>;
}

/** The permission, and expo-audio's recorder after AudioRecorder.swift and AudioRecorder.kt. */
export class FakeMicrophone {
  permission: 'undetermined' | 'granted' | 'denied' = 'granted';
  /** The learner's answer to the system prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  isUsedByAnotherApp = false;
  inputDecibels = -160;
  state: 'idle' | 'prepared' | 'recording' | 'paused' = 'idle';
  /** The duration in milliseconds of each file in the cache, by URI. */
  readonly recordingFiles = new Map<string, number>();
  private durationMs = 0;

  constructor(private readonly session: AudioSession) {}

  getPermission() {
    return { granted: this.permission === 'granted', canAskAgain: this.permission !== 'denied' };
  }

  requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.getPermission();
  }

  createRecorder({ isMeteringEnabled }: RecordingOptions) {
    const uri = `file:///cache/recording-${this.recordingFiles.size}.m4a`;
    return {
      uri,
      prepareToRecordAsync: () =>
        this.session.enqueueCall(() => {
          if (this.isUsedByAnotherApp) throw new Error('Failed to prepare recorder');
          this.recordingFiles.set(uri, 0);
          this.state = 'prepared';
        }),
      record: () => {
        if (Platform.OS === 'ios' && !this.session.mode.allowsRecording) {
          throw new Error('mode.allowsRecording must be true');
        }
        if (this.state === 'prepared') this.state = 'recording';
      },
      getStatus: () => ({
        isRecording: this.state === 'recording',
        durationMillis: this.durationMs,
        metering: isMeteringEnabled ? this.inputDecibels : undefined,
      }),
      stop: () =>
        this.session.enqueueCall(() => {
          this.recordingFiles.set(uri, this.durationMs);
          this.resetRecorder();
        }),
      release: () => this.resetRecorder(),
    };
  }

  pauseForSystem() {
    if (this.state === 'recording') this.state = 'paused';
  }

  resumeAfterSystemPause() {
    if (this.state === 'paused') this.state = 'recording';
  }

  advanceTime(elapsedMs: number) {
    if (this.state === 'recording') this.durationMs += elapsedMs;
  }

  private resetRecorder() {
    this.state = 'idle';
    this.durationMs = 0;
  }
}
