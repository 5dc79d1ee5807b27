import { EventEmitter } from 'node:events';

import { MemoryFiles } from '@/dev/standIns/memoryFiles';
import { MemoryStorage } from '@/dev/standIns/memoryStorage';

import type { MediaItem } from './fakeAudioPlayer';
import { FakeAudioSession } from './fakeAudioSession';
import { FakeBackend } from './fakeBackend';

/** Every clip has this real duration, whatever the catalogue states. */
const CLIP_DURATION_SECONDS = 2;

/** Everything outside the JavaScript process. It outlives a restart of the app. */
class FakePhone {
  readonly backend = new FakeBackend();
  readonly storage = new MemoryStorage();
  readonly files = new MemoryFiles((url, signal) => this.backend.fetchMedia(url, signal));
  readonly audio = new FakeAudioSession((uri) => this.openUri(uri));
  readonly player = this.audio.player;
  readonly microphone = this.audio.microphone;
  readonly keepAwakeTags = new Set<string>();
  readonly haptics: string[] = [];
  languageCodes = ['en'];
  isConnected: boolean | undefined = true;
  isForeground = true;
  private readonly events = new EventEmitter();

  subscribe(eventName: 'appState' | 'network', listener: (value: never) => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.backend.isReachable = isOnline;
    if (!isOnline) this.backend.dropConnections();
    this.events.emit('network', { isConnected: isOnline });
  }

  setForeground(isForeground: boolean) {
    this.isForeground = isForeground;
    if (isForeground) this.microphone.resumeAfterSystemPause();
    else this.microphone.pauseForSystem();
    if (!isForeground && !this.audio.mode.shouldPlayInBackground) this.player.pause();
    this.events.emit('appState', isForeground ? 'active' : 'background');
  }

  private openUri(uri: string): MediaItem {
    const item = { durationSeconds: CLIP_DURATION_SECONDS, remainingLoadMs: 0, isBroken: false };
    const recordingMs = this.microphone.recordingFiles.get(uri);
    if (recordingMs) return { ...item, name: 'recording', durationSeconds: recordingMs / 1000 };
    if (uri.startsWith('file:')) {
      const sentenceId = this.findDownloadedSentenceId(uri);
      return { ...item, name: sentenceId ?? uri, isBroken: !sentenceId };
    }
    const { mediaLatencyMs, isReachable, requests } = this.backend;
    const { id } = this.backend.findSentence(uri);
    requests.push(id);
    return { ...item, name: id, remainingLoadMs: mediaLatencyMs, isBroken: !isReachable };
  }

  private findDownloadedSentenceId(uri: string) {
    const files = [...this.files.directories.values()].flatMap((directory) => [...directory]);
    const [, body] = files.find(([path]) => this.files.getFileUri(path) === uri) ?? [];
    return body && this.backend.sentenceIdsByBody.get(body);
  }
}

/** The current test's phone. */
export let phone: FakePhone;

export function resetPhone() {
  phone = new FakePhone();
}
