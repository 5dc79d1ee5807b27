import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launchPlayer, pressButton } from '@/tests/support/phone/appDriver';
import { advanceTime, settleEffects, waitForSound } from '@/tests/support/phone/clock';
import { phone } from '@/tests/support/phone/fakePhone';

beforeEach(() => launchPlayer());

describe('on first use', () => {
  beforeEach(async () => {
    phone.microphone.permission = 'undetermined';
    await pressButton('Record');
  });

  test("the reason shows before the system's prompt", () => {
    expect(screen.getByText(/needs the microphone so you can compare/)).toBeOnTheScreen();
    expect(phone.microphone.permission).toBe('undetermined');
  });

  test('recording starts once the permission is granted', async () => {
    await pressButton('Continue');

    expect(phone.microphone.state).toBe('recording');
  });

  test("a denial offers the phone's settings", async () => {
    phone.microphone.promptAnswer = 'denied';
    await pressButton('Continue');

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

test('playback still works with the microphone denied', async () => {
  phone.microphone.permission = 'denied';
  await pressButton('Record');

  await pressButton('Play All');

  expect(phone.player.currentSound).toBe('s-0002-00');
});

test('Retry records once another app has released the microphone', async () => {
  phone.microphone.isUsedByAnotherApp = true;
  await pressButton('Record');
  phone.microphone.isUsedByAnotherApp = false;

  await pressButton('Retry');

  expect(phone.microphone.state).toBe('recording');
});

test('the meter follows the input level', async () => {
  await pressButton('Record');

  phone.microphone.inputDecibels = -11;
  await settleEffects();

  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 80 });
});

describe('after a 1.2 s recording', () => {
  beforeEach(async () => {
    await pressButton('Record');
    await advanceTime(960);
    await pressButton('Stop recording');
  });

  test('both durations show', () => {
    expect(screen.getByText('1.5 s')).toBeOnTheScreen();
    expect(screen.getByText('1.2 s')).toBeOnTheScreen();
  });

  test('Compare plays the original, then the recording', async () => {
    await pressButton('Compare');
    await waitForSound('recording');

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 'silence 600 ms', 'recording']);
  });
});
