import type { AudioMode } from 'expo-audio';

import { FakeAudioPlayer, type MediaItem } from './fakeAudioPlayer';
import { FakeMicrophone } from './fakeMicrophone';
import { IS_IOS } from './platform';

/** The module-level state of expo-audio, after AudioModule.swift and AudioModule.kt. */
export class FakeAudioSession {
  readonly player = new FakeAudioPlayer(this);
  readonly microphone = new FakeMicrophone(this);
  readonly preloadedItems = new Map<string, MediaItem>();
  mode: Partial<AudioMode> = {};
  hasAudioFocus = false;

  private isEnabled = true;
  private isCallActive = false;
  private shouldResumeAfterCall = false;
  private readonly pendingCalls: (() => void)[] = [];

  constructor(private readonly openUri: (uri: string) => MediaItem) {}

  /** Runs an `AsyncFunction` of the module: later, and in call order. */
  enqueueCall<Result>(call: () => Result): Promise<Result> {
    return new Promise<void>((resolve) => this.pendingCalls.push(resolve)).then(call);
  }

  setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
    if (!isEnabled) this.player.pause();
    if (IS_IOS && this.isCallActive) throw new Error('AVAudioSession.setActive failed');
    if (IS_IOS || !isEnabled) this.hasAudioFocus = isEnabled;
  }

  requestPlayback() {
    if (!this.isEnabled) return false;
    // Android delays a focus request made during a call, and starts the player when it is granted.
    if (this.isCallActive && !IS_IOS) this.shouldResumeAfterCall = true;
    this.hasAudioFocus = !this.isCallActive;
    return this.hasAudioFocus;
  }

  preloadUri(uri: string) {
    if (!IS_IOS || !this.preloadedItems.has(uri)) this.preloadedItems.set(uri, this.openUri(uri));
  }

  createItem(source: unknown): MediaItem {
    const { uri } = source as { uri?: string };
    if (!uri) return { name: 'silence', durationSeconds: 60, remainingLoadMs: 0, isBroken: false };
    const item = this.preloadedItems.get(uri);
    // iOS hands over the item in any state. Android keeps its entry, and stores only whole files.
    if (IS_IOS) this.preloadedItems.delete(uri);
    const isUsable = item && (IS_IOS || (item.remainingLoadMs <= 0 && !item.isBroken));
    return isUsable ? { ...item } : this.openUri(uri);
  }

  startCall() {
    this.isCallActive = true;
    this.shouldResumeAfterCall = this.player.playing;
    if (this.player.playing) this.player.pause();
    if (IS_IOS) this.microphone.pauseForSystem();
  }

  endCall() {
    this.isCallActive = false;
    if (this.isEnabled && this.shouldResumeAfterCall) this.player.resumeAfterCall();
    if (IS_IOS) this.microphone.resumeAfterSystemPause();
  }

  /** ExoPlayer also cancels the start of a clip that is still loading. */
  unplugHeadphones() {
    if (this.player.playing || !IS_IOS) this.player.pause();
  }

  advanceTime(elapsedMs: number) {
    this.pendingCalls.splice(0).forEach((runCall) => runCall());
    for (const item of this.preloadedItems.values()) item.remainingLoadMs -= elapsedMs;
    this.microphone.advanceTime(elapsedMs);
    this.player.advanceTime(elapsedMs);
  }
}
