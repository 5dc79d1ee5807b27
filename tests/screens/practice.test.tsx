import { screen } from '@testing-library/react-native';

import {
  getSentenceRow,
  launchPlayer,
  openDialogue,
  pressButton,
  pressRadio,
  pressSwitch,
  restartApp,
} from '@/tests/support/phone/appDriver';
import { waitForSound } from '@/tests/support/phone/clock';
import { TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';

const SHADOW_HINT = 'Listen, then say it out loud in the pause.';

beforeEach(() => launchPlayer());

describe('Shadow', () => {
  beforeEach(() => pressRadio('Shadow'));

  test('explains itself only the first time it is chosen', async () => {
    expect(screen.getByText(SHADOW_HINT)).toBeOnTheScreen();

    await pressRadio('Listen');
    await pressRadio('Shadow');

    expect(screen.queryByText(SHADOW_HINT)).toBeNull();
  });

  test('shows Your turn and the repetition in the row during the pause', async () => {
    await pressButton('Play All');

    await waitForSound('silence 3500 ms');

    expect(getSentenceRow(0).getByText(/Your turn/)).toBeOnTheScreen();
    expect(getSentenceRow(0).getByText(/1 of 2/)).toBeOnTheScreen();
  });

  test('keeps its repetitions and pause length after a restart', async () => {
    await pressButton('Practice options');
    await pressButton('Decrease Repetitions');
    await pressRadio('Short');
    await restartApp();
    await openDialogue(TEA_DIALOGUE);
    await pressRadio('Shadow');

    await pressButton('Play All');
    await waitForSound('s-0002-01');

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 'silence 2700 ms', 's-0002-01']);
  });
});

describe('Role-play as the cashier, with the translation hidden', () => {
  beforeEach(async () => {
    await pressSwitch('한국어');
    await pressRadio('Role-play');
    await pressRadio('Cashier');
    await pressButton('Play All');
    await waitForSound('silence 3600 ms');
  });

  test("the learner's turn hides the English and shows the Korean as the cue", () => {
    expect(screen.queryByText('For here or to go?')).toBeNull();
    expect(screen.getByText('드시고 가세요, 가져가세요?')).toBeOnTheScreen();
  });

  test('the line is revealed as it plays after the turn', async () => {
    await waitForSound('s-0002-01');

    expect(screen.getByText('For here or to go?')).toBeOnTheScreen();
  });
});
