import { screen, within } from '@testing-library/react-native';

import {
  getButton,
  getSentence,
  launchOnboardedApp,
  openTab,
  pressButton,
  pressText,
  starSentence,
} from '@/tests/support/phone/appDriver';
import { performAction, waitForSound } from '@/tests/support/phone/clock';
import { TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';

const getStarredRow = (rowIndex: number) => within(screen.getAllByTestId('starred-row')[rowIndex]);

beforeEach(() => launchOnboardedApp());

test('without stars, explains how to collect them', async () => {
  await openTab('Starred');

  expect(
    screen.getByText('Star sentences in a conversation to collect them here.'),
  ).toBeOnTheScreen();
});

describe('with one star', () => {
  beforeEach(async () => {
    await starSentence(TEA_DIALOGUE, 1);
    await openTab('Starred');
  });

  test("the group's heading is the dialogue's title", () => {
    expect(screen.getByRole('heading', { name: 'One tea to go' })).toBeOnTheScreen();
  });

  test('the row plays in place', async () => {
    await pressButton('Play sentence');

    expect(phone.player.currentSound).toBe('s-0002-01');
    expect(getButton('Stop', getStarredRow(0))).toBeOnTheScreen();
  });

  test('the row opens the Player at its sentence', async () => {
    await pressText('For here or to go?');

    expect(getSentence(1)).toBeSelected();
  });

  test('Undo restores a removed star', async () => {
    await pressButton('Remove star');

    await pressButton('Undo');

    expect(getStarredRow(0).getByText('For here or to go?')).toBeOnTheScreen();
  });

  test('Play all shows Your turn in the speaking pause', async () => {
    await pressButton('Play all');

    await waitForSound('silence 3500 ms');

    expect(getStarredRow(0).getByText(/Your turn/)).toBeOnTheScreen();
  });

  test('leaving the tab stops the sound', async () => {
    await pressButton('Play all');

    await openTab('Today');

    expect(phone.player.playing).toBe(false);
  });

  test('offline, a row without a download says so and cannot play', async () => {
    await performAction(() => phone.setOnline(false));

    expect(screen.getByText('Not downloaded. Needs a connection.')).toBeOnTheScreen();
    expect(getButton('Play sentence')).toBeDisabled();
  });
});
