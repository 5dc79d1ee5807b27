import { screen } from '@testing-library/react-native';

import {
  completeDialogue,
  getButton,
  getSwitch,
  launchOnboardedApp,
  listPickTitles,
  openDialogue,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  pressText,
} from '@/tests/support/phone/appDriver';
import { TEA_DIALOGUE } from '@/tests/support/phone/dialogues';

beforeEach(async () => {
  await launchOnboardedApp();
  await openTab('Settings');
});

test("a new level regenerates today's picks", async () => {
  await pressRadio('B2');

  await openTab('Today');

  expect(screen.getAllByText('B2')).toHaveLength(3);
});

test("a new daily count regenerates today's picks", async () => {
  await pressButton('Decrease Conversations a day');

  await openTab('Today');

  expect(listPickTitles()).toHaveLength(2);
});

test('the Player starts at the default speed', async () => {
  await pressText('Default speed');
  await pressRadio('1.25×');

  await openDialogue(TEA_DIALOGUE);

  expect(getButton('Speed 1.25×')).toBeOnTheScreen();
});

test('the Player starts with the default translation visibility', async () => {
  await pressSwitch('Show translation');

  await openDialogue(TEA_DIALOGUE);

  expect(screen.getAllByLabelText('Translation hidden')).toHaveLength(3);
});

test('hiding English in the Player leaves its default unchanged', async () => {
  await openDialogue(TEA_DIALOGUE);
  await pressSwitch('English');
  await pressButton('Back');

  await openTab('Settings');

  expect(getSwitch('Show English')).toBeChecked();
});

test.each([
  ['Reset', 'Mark complete'],
  ['Cancel', 'Completed'],
])(
  '%s in the Reset progress sheet leaves a completed dialogue at "%s"',
  async (answer, expectedLabel) => {
    await completeDialogue(TEA_DIALOGUE);
    await openTab('Settings');

    await pressButton('Reset progress');
    await pressButton(answer);

    await openDialogue(TEA_DIALOGUE);
    expect(getButton(expectedLabel)).toBeOnTheScreen();
  },
);

describe('About', () => {
  beforeEach(() => pressText('Privacy and licences'));

  test('has the privacy statement', () => {
    expect(screen.getByText(/collects no personal data/)).toBeOnTheScreen();
  });

  test("opens a package's licence text", async () => {
    await pressText('@babel/runtime');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
