import type { AudioStatus } from 'expo-audio';

import { IS_IOS } from './platform';

const UPDATE_INTERVAL_MS = 500;

export interface MediaItem {
  /** A sentence id, `recording` or `silence`. */
  name: string;
  durationSeconds: number;
  remainingLoadMs: number;
  isBroken: boolean;
}

interface AudioSession {
  createItem: (source: unknown) => MediaItem;
  requestPlayback: () => boolean;
  enqueueCall: (call: () => void) => Promise<void>;
}

/**
 * expo-audio's `AudioPlayer`, after AudioPlayer.swift and BaseAudioPlayer.kt. Properties are current,
 * while an event is a snapshot that reaches JavaScript later, possibly after a `replace`.
 */
export class FakeAudioPlayer {
  currentTime = 0;
  outputRate = 1;
  /** iOS keeps this on the item, so `replace` loses it. Android always corrects the pitch. */
  hasHighPitchQuality = !IS_IOS;
  lockScreen: { metadata: object; options: object } | null = null;
  /** Every sound that started, in order: `s-0002-00`, `recording` or `silence 600 ms`. */
  readonly startedSounds: string[] = [];

  private item: MediaItem | null = null;
  private state: 'idle' | 'loading' | 'ready' | 'ended' = 'idle';
  private hasItemStarted = false;
  private isPlayRequested = false;
  private isStartScheduled = false;
  private storedRate = 1;
  private msSinceUpdate = 0;
  private readonly pendingEvents: Partial<AudioStatus>[] = [];
  private listener?: (status: Partial<AudioStatus>) => void;

  constructor(private readonly session: AudioSession) {}

  get playing() {
    return this.isPlayRequested && this.state === 'ready';
  }

  get isLoaded() {
    return this.state === 'ready' || (IS_IOS && this.state === 'ended');
  }

  get isBuffering() {
    return this.state === 'loading' || (IS_IOS && this.state === 'idle');
  }

  get duration() {
    return this.state === 'ready' || this.state === 'ended' ? this.item!.durationSeconds : 0;
  }

  get currentSound() {
    return this.playing && this.hasItemStarted ? this.startedSounds.at(-1) : null;
  }

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listener = listener;
  }

  replace(source: unknown) {
    if (IS_IOS) {
      // A player that was playing starts the new item once it has loaded, even after `pause`.
      this.isStartScheduled ||= this.playing;
      this.isPlayRequested = false;
      this.hasHighPitchQuality = false;
    }
    this.item = source === null ? null : this.session.createItem(source);
    this.state = this.item ? 'loading' : 'idle';
    this.currentTime = 0;
    this.hasItemStarted = false;
    if (!IS_IOS) this.emitStatus();
  }

  play() {
    if (this.session.requestPlayback()) this.startOutput(this.storedRate);
  }

  pause() {
    const wasPlaying = this.playing;
    this.isPlayRequested = false;
    if (wasPlaying) this.emitStatus();
  }

  setPlaybackRate(rate: number, pitchQuality?: string) {
    this.storedRate = rate;
    if (this.playing || !IS_IOS) this.outputRate = rate;
    if (IS_IOS) this.hasHighPitchQuality = pitchQuality === 'high';
  }

  seekTo(seconds: number, toleranceBeforeMs = Infinity) {
    return this.session.enqueueCall(() => {
      if (this.state !== 'ready') return;
      this.currentTime = IS_IOS ? Math.max(0, seconds - toleranceBeforeMs / 1000) : seconds;
      this.emitStatus();
    });
  }

  setActiveForLockScreen(_isActive: boolean, metadata: object, options: object) {
    this.lockScreen = { metadata, options };
  }

  clearLockScreenControls() {
    this.lockScreen = null;
  }

  /** iOS resumes with `AVPlayer.play()`, which ignores the stored rate. */
  resumeAfterCall() {
    this.startOutput(IS_IOS ? 1 : this.storedRate);
  }

  emitStatus(overrides: Partial<AudioStatus> = {}) {
    const { playing, isLoaded, isBuffering, currentTime, duration } = this;
    const playbackRate = playing ? this.outputRate : this.storedRate;
    const status = { playing, isLoaded, isBuffering, currentTime, duration, playbackRate };
    this.pendingEvents.push({ ...status, didJustFinish: false, error: null, ...overrides });
  }

  advanceTime(elapsedMs: number) {
    this.pendingEvents.splice(0).forEach((status) => this.listener?.(status));
    if (this.state === 'loading') this.advanceLoading(this.item!, elapsedMs);
    else if (this.playing) this.advancePosition(this.item!, elapsedMs);
  }

  private startOutput(rate: number) {
    this.isPlayRequested = true;
    this.outputRate = rate;
    if (this.playing) this.emitStatus();
  }

  private advanceLoading(item: MediaItem, elapsedMs: number) {
    item.remainingLoadMs -= elapsedMs;
    if (item.remainingLoadMs > 0) return;
    this.state = item.isBroken ? 'idle' : 'ready';
    this.emitStatus({ error: item.isBroken ? 'Source error' : null });
    if (this.isStartScheduled) this.startOutput(this.storedRate);
    this.isStartScheduled = false;
  }

  private advancePosition({ name, durationSeconds }: MediaItem, elapsedMs: number) {
    if (!this.hasItemStarted) {
      const remainingMs = Math.round((durationSeconds - this.currentTime) * 1000);
      this.startedSounds.push(name === 'silence' ? `silence ${remainingMs} ms` : name);
      this.hasItemStarted = true;
    }
    this.currentTime += (elapsedMs / 1000) * this.outputRate;
    this.msSinceUpdate = (this.msSinceUpdate + elapsedMs) % UPDATE_INTERVAL_MS;
    if (this.currentTime >= durationSeconds) this.finishItem();
    else if (this.msSinceUpdate === 0) this.emitStatus();
  }

  private finishItem() {
    this.state = 'ended';
    this.currentTime = this.duration;
    if (IS_IOS) {
      // AVPlayer pauses at the end, and its time observer can report that before the finish.
      this.isPlayRequested = false;
      this.emitStatus();
    }
    this.emitStatus({ didJustFinish: true });
  }
}
