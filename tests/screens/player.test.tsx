import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  getButton,
  getSentence,
  getSentenceRow,
  launchPlayer,
  pressButton,
  pressElement,
  pressSwitch,
  restartApp,
} from '@/tests/support/phone/appDriver';
import { performAction, settleEffects, waitForSound } from '@/tests/support/phone/clock';
import { phone } from '@/tests/support/phone/fakePhone';

beforeEach(() => launchPlayer());

test('the highlight follows Play All', async () => {
  await pressButton('Play All');

  await waitForSound('s-0002-01');

  expect(getSentence(0)).not.toBeSelected();
  expect(getSentence(1)).toBeSelected();
});

test('the screen stays awake only while playing', async () => {
  await pressButton('Play All');
  expect(phone.keepAwakeTags.size).toBe(1);

  await pressButton('Pause');

  expect(phone.keepAwakeTags.size).toBe(0);
});

test('a call turns Pause into Play All', async () => {
  await pressButton('Play All');

  await performAction(() => phone.audio.startCall());

  expect(getButton('Play All')).toBeEnabled();
});

test('going back stops the sound', async () => {
  await pressButton('Play All');

  await pressButton('Back');

  expect(phone.player.playing).toBe(false);
});

test('the position survives a kill of the app', async () => {
  await pressButton('Next sentence');

  await restartApp();

  expect(screen.getByText('sentence 2 of 3')).toBeOnTheScreen();
});

test('the repeat button cycles through its three modes', async () => {
  await pressButton('Repeat off');
  await pressButton('Repeat one sentence');
  await pressButton('Repeat whole dialogue');

  expect(getButton('Repeat off')).toBeOnTheScreen();
});

test('starring gives one haptic and plays nothing', async () => {
  phone.haptics.length = 0;

  await pressSwitch('Star sentence', getSentenceRow(1));

  expect(phone.haptics).toHaveLength(1);
  expect(phone.player.startedSounds).toEqual([]);
});

test('a second press of Mark complete clears the completion', async () => {
  await pressButton('Mark complete');

  await pressButton('Completed');

  expect(getButton('Mark complete')).toBeOnTheScreen();
});

test('a stream error while online shows an inline error whose Retry plays', async () => {
  phone.backend.isReachable = false;
  await pressElement(getSentence(1));
  expect(screen.getByText("This sentence couldn't be played")).toBeOnTheScreen();
  phone.backend.isReachable = true;

  await pressButton('Retry');

  expect(phone.player.currentSound).toBe('s-0002-01');
});

describe('offline without a download', () => {
  beforeEach(() => performAction(() => phone.setOnline(false)));

  test('a tap on a sentence requests nothing', async () => {
    await pressElement(getSentence(1));

    expect(phone.backend.requests).toEqual(['manifest', 'catalogue']);
  });

  test('the Player recovers by itself when the connection returns', async () => {
    await performAction(() => phone.setOnline(true));

    expect(screen.queryByText('Download this conversation to listen offline')).toBeNull();
    expect(getButton('Play All')).toBeEnabled();
  });
});

describe('the lookup sheet', () => {
  const querySheet = () => screen.queryByLabelText('Translation and expressions');

  beforeEach(async () => {
    await pressSwitch('English');
    await pressButton('Look up sentence', getSentenceRow(1));
  });

  test('says when a sentence has no notes', () => {
    expect(within(querySheet()).getByText('No notes for this sentence')).toBeOnTheScreen();
  });

  test('reveals hidden text', () => {
    expect(within(querySheet()).getByText('For here or to go?')).toBeOnTheScreen();
  });

  test('closes with its Close button', async () => {
    await pressButton('Close');

    expect(querySheet()).toBeNull();
  });

  test("closes on Android's back button, and the Player stays", async () => {
    await fireEvent(querySheet(), 'requestClose');
    await settleEffects();

    expect(querySheet()).toBeNull();
    expect(getButton('Play All')).toBeOnTheScreen();
  });
});
