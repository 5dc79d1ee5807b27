import { screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  completeDialogue,
  getButton,
  launchOnboardedApp,
  listPickTitles,
  openTab,
  pressButton,
  pressText,
  restartApp,
} from '@/tests/support/phone/appDriver';
import { advanceTime, performAction } from '@/tests/support/phone/clock';
import { DOG_DIALOGUE, TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';

describe('before the first catalogue', () => {
  test('shows a loading state while the request is pending', async () => {
    phone.backend.stalledRequests = ['manifest'];

    await launchOnboardedApp();

    expect(screen.getByText('Loading conversations…')).toBeOnTheScreen();
  });

  test('offline, asks to connect once, and Retry loads the picks', async () => {
    phone.backend.isReachable = false;
    await launchOnboardedApp();
    expect(screen.getByText('Connect once to load conversations')).toBeOnTheScreen();
    phone.backend.isReachable = true;

    await pressButton('Retry');

    expect(listPickTitles()).toHaveLength(3);
  });

  test('loads the picks by itself when the connection returns', async () => {
    phone.setOnline(false);
    await launchOnboardedApp();

    await performAction(() => phone.setOnline(true));

    expect(listPickTitles()).toHaveLength(3);
  });
});

test('a cached catalogue shows without waiting for the manifest', async () => {
  await launchOnboardedApp();
  phone.backend.stalledRequests = ['manifest'];

  await restartApp();

  expect(listPickTitles()).toHaveLength(3);
});

test('the picks roll over at local midnight with the app open', async () => {
  jest.setSystemTime(new Date('2026-03-10T23:59:57+09:00'));
  await launchOnboardedApp();
  const initialTitles = listPickTitles();

  await advanceTime(4000);

  expect(screen.getByText('Wednesday, March 11')).toBeOnTheScreen();
  expect(listPickTitles()).not.toEqual(initialTitles);
});

test("Select New gives the platform's light haptic", async () => {
  await launchOnboardedApp({ dailyCount: 1 });

  await pressButton('Select New');

  expect(phone.haptics).toEqual([Platform.OS === 'ios' ? 'impact light' : 'system context-click']);
});

test("Download all downloads each of today's picks", async () => {
  await launchOnboardedApp();

  await pressButton('Download all');

  expect(getButton('Downloaded')).toBeOnTheScreen();
  expect(phone.files.directories.size).toBe(3);
});

test('a level without dialogues says so', async () => {
  for (const dialogue of phone.backend.catalogue.dialogues) dialogue.level = 'B2';

  await launchOnboardedApp();

  expect(screen.getByText('No A1 conversations yet')).toBeOnTheScreen();
});

describe('a level with two dialogues', () => {
  beforeEach(async () => {
    for (const dialogue of phone.backend.catalogue.dialogues.slice(2)) dialogue.level = 'B2';
    await launchOnboardedApp();
  });

  test('a card shows the title, level, topic and sentence count', () => {
    const cardIndex = listPickTitles().indexOf('One tea to go');

    const card = within(screen.getAllByTestId('pick-card')[cardIndex]);

    expect(card.getByText('A1')).toBeOnTheScreen();
    expect(card.getByText('Ordering · 3 sentences')).toBeOnTheScreen();
  });

  test('Select New reports that no candidate is left', () => {
    expect(screen.getAllByText('No other conversation available.')).toHaveLength(2);
  });

  test('a completed pick stays, ticked and counted', async () => {
    await completeDialogue(TEA_DIALOGUE);

    await openTab('Today');

    expect(screen.getByLabelText('Completed')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 2 completed today')).toBeOnTheScreen();
  });

  test('completing each offered pick in turn ends in the all-done state', async () => {
    await pressText(TEA_DIALOGUE.title);
    await pressButton('Mark complete');
    await pressText(DOG_DIALOGUE.title);
    await pressButton('Mark complete');

    await pressButton('Back to Today');

    expect(screen.getByText('All done for today')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 of 2 completed today')).toBeOnTheScreen();
  });
});
