import { speedChanged } from '@/store/playback/slice';
import { startPlayback, togglePlayback } from '@/store/playback/thunks';
import { closeDialogue, switchMode } from '@/store/player/thunks';
import { advanceTime, performAction, waitUntil } from '@/tests/support/phone/clock';
import { phone } from '@/tests/support/phone/fakePhone';
import { IS_IOS } from '@/tests/support/phone/platform';
import {
  dispatchActions,
  launchPlayerStore,
  launchStore,
  store,
  waitForPlaybackEnd,
} from '@/tests/support/phone/storeDriver';

import { recordingStopRequested } from './slice';
import { startRecording } from './thunks';

const getRecording = () => store.getState().recording.recordings['s-0002-00'];

beforeEach(() => launchPlayerStore());

test('recording stops playback', async () => {
  await dispatchActions(togglePlayback());

  await dispatchActions(startRecording());

  expect(phone.player.playing).toBe(false);
  expect(phone.microphone.state).toBe('recording');
});

test('a recorder that cannot start restores the playback route', async () => {
  phone.microphone.isUsedByAnotherApp = true;

  await dispatchActions(startRecording());

  expect(store.getState().recording.status).toBe('failed');
  expect(phone.audio.mode.allowsRecording).toBe(false);
});

describe('a recording in progress', () => {
  beforeEach(async () => {
    await dispatchActions(startRecording());
    await advanceTime(1000);
  });

  test('stops by itself at the 10 s limit of a short sentence', async () => {
    await advanceTime(20_000);

    expect(Math.round(getRecording().durationMs / 1000)).toBe(10);
  });

  test('is saved on backgrounding', async () => {
    await performAction(() => phone.setForeground(false));

    expect(getRecording()).toBeDefined();
  });

  test('does not resume on foregrounding', async () => {
    await performAction(() => phone.setForeground(false));

    await performAction(() => phone.setForeground(true));

    expect(phone.microphone.state).toBe('idle');
  });

  // Android's recorder ignores a call until the call screen backgrounds the app.
  if (IS_IOS) {
    test('is stopped and saved when a call arrives', async () => {
      await performAction(() => phone.audio.startCall());

      expect(phone.microphone.state).toBe('idle');
      expect(getRecording()).toBeDefined();
    });
  }

  test('stops on a mode change', async () => {
    await dispatchActions(switchMode('dictation'));

    expect(phone.microphone.state).toBe('idle');
  });

  test('ignores a tap on a sentence', async () => {
    await dispatchActions(startPlayback(1, 'sentence'));

    expect(phone.player.startedSounds).toEqual([]);
  });

  test('is stopped and deleted on leaving the Player', async () => {
    await dispatchActions(closeDialogue());

    expect(phone.microphone).toMatchObject({ state: 'idle', recordingFiles: new Map() });
  });
});

describe('a saved recording', () => {
  beforeEach(async () => {
    await dispatchActions(startRecording());
    await advanceTime(1000);
    await dispatchActions(recordingStopRequested());
  });

  test.each([
    ['original', ['s-0002-00']],
    ['recording', ['recording']],
    ['comparison', ['s-0002-00', 'silence 600 ms', 'recording']],
  ])('in scope %s plays %j', async (scope, expectedSounds) => {
    await dispatchActions(startPlayback(0, scope));
    await waitForPlaybackEnd();

    expect(phone.player.startedSounds).toEqual(expectedSounds);
  });

  test('plays at rate 1 whatever the speed', async () => {
    await dispatchActions(speedChanged(0.5), startPlayback(0, 'recording'));

    expect(phone.player).toMatchObject({ currentSound: 'recording', outputRate: 1 });
  });

  test('restores the playback audio mode', () => {
    expect(phone.audio.mode).toMatchObject({
      allowsRecording: false,
      shouldRouteThroughEarpiece: false,
    });
  });

  test('plays after the connection of a streamed dialogue is lost', async () => {
    await performAction(() => phone.setOnline(false));

    await dispatchActions(startPlayback(0, 'recording'));

    expect(phone.player.currentSound).toBe('recording');
  });

  test('causes no request', () => {
    expect(phone.backend.requests).toEqual(['manifest', 'catalogue']);
  });

  test('is not replaced by a recording that was stopped at once', async () => {
    void store.dispatch(startRecording());
    await waitUntil(() => phone.microphone.state === 'recording');

    await dispatchActions(recordingStopRequested());

    expect(getRecording().uri).toBe('file:///cache/recording-0.m4a');
    expect(store.getState().recording.status).toBe('idle');
  });

  test('is deleted on leaving the Player', async () => {
    await dispatchActions(closeDialogue());

    expect(phone.microphone.recordingFiles.size).toBe(0);
  });

  test('is deleted at the launch after a kill', async () => {
    await launchStore();

    expect(phone.microphone.recordingFiles.size).toBe(0);
  });
});
