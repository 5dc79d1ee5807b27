import { screen, within } from '@testing-library/react-native';

import {
  completeDialogue,
  downloadDialogue,
  getButton,
  getSentence,
  getSentenceRow,
  launchApp,
  launchOnboardedApp,
  launchPlayer,
  listPickTitles,
  openDialogue,
  openTab,
  pressButton,
  pressElement,
  pressRadio,
  pressSwitch,
  pressText,
  restartApp,
  starSentence,
} from '@/tests/support/phone/appDriver';
import { advanceTime, performAction } from '@/tests/support/phone/clock';
import { DOG_DIALOGUE, TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';

test('acceptance check 1: a fresh install with B1 and 5 shows five B1 dialogues', async () => {
  await launchApp();

  await pressRadio(/B1/);
  await pressButton('Increase Conversations a day');
  await pressButton('Increase Conversations a day');
  await pressButton('Start studying');

  const { dialogues } = phone.backend.catalogue;
  const picks = dialogues.filter(({ title }) => listPickTitles().includes(title));
  expect(picks.map(({ level }) => level)).toEqual(['B1', 'B1', 'B1', 'B1', 'B1']);
});

describe('with five B1 picks', () => {
  let initialTitles: string[];

  beforeEach(async () => {
    await launchOnboardedApp({ level: 'B1', dailyCount: 5 });
    initialTitles = listPickTitles();
  });

  test('acceptance check 2: a restart shows the same picks in the same order', async () => {
    jest.setSystemTime(new Date('2026-03-10T23:58:00+09:00'));

    await restartApp();

    expect(listPickTitles()).toEqual(initialTitles);
  });

  test('acceptance check 3: the next day has a new set of picks', async () => {
    jest.setSystemTime(new Date('2026-03-11T00:01:00+09:00'));

    await restartApp();

    expect(listPickTitles()).toHaveLength(5);
    expect(new Set(listPickTitles())).not.toEqual(new Set(initialTitles));
  });

  test('acceptance check 4: Select New changes only its own card, once', async () => {
    const card = within(screen.getAllByTestId('pick-card')[0]);

    await pressButton('Select New', card);

    const [newTitle, ...otherTitles] = listPickTitles();
    expect(initialTitles).not.toContain(newTitle);
    expect(otherTitles).toEqual(initialTitles.slice(1));
    expect(getButton('Select New', card)).toBeDisabled();
    expect(screen.getAllByRole('button', { name: 'Select New', disabled: false })).toHaveLength(4);
  });
});

describe('after leaving a dialogue at sentence index 4', () => {
  beforeEach(async () => {
    await launchPlayer(DOG_DIALOGUE);
    await pressElement(getSentence(4));
    await pressButton('Back');
  });

  test('acceptance check 5: Continue Study opens the Player at that sentence', async () => {
    await openTab('Today');

    await pressText('sentence 5 of 8');

    expect(getSentence(4)).toBeSelected();
  });

  test('acceptance check 5: the card is absent with Continue Study off', async () => {
    await openTab('Settings');

    await pressSwitch('Continue Study');

    await openTab('Today');
    expect(screen.queryByText('sentence 5 of 8')).toBeNull();
  });
});

test('acceptance check 6: a tapped sentence plays alone at 0.75×, highlighted', async () => {
  await launchPlayer(DOG_DIALOGUE);
  await pressButton('Speed 1.0×');
  await pressRadio('0.75×');

  await pressElement(getSentence(3));
  await advanceTime(6000);

  expect(phone.player.startedSounds).toEqual(['s-0001-03']);
  expect(phone.player.outputRate).toBe(0.75);
  expect(getSentence(3)).toBeSelected();
});

test('acceptance check 7: with both texts hidden, placeholders show and audio plays', async () => {
  await launchPlayer();

  await pressSwitch('English');
  await pressSwitch('한국어');
  await pressElement(getSentence(1));

  expect(screen.getAllByText('••••')).toHaveLength(6);
  expect(phone.player.currentSound).toBe('s-0002-01');
});

test('acceptance check 8: the lookup sheet lists the notes over the Player', async () => {
  await launchPlayer();

  await pressButton('Look up sentence', getSentenceRow(2));

  const sheet = within(screen.getByLabelText('Translation and expressions'));
  expect(sheet.getAllByText('To go')).toHaveLength(2); // Marked in the sentence, and in its note.
  expect(sheet.getByText('포장으로')).toBeOnTheScreen();
  expect(sheet.getByText("미국 계산대에서는 '테이크아웃'보다 to go라고 답해요.")).toBeOnTheScreen();
  expect(screen.getAllByTestId('sentence-row')).toHaveLength(3);
});

describe('in airplane mode with one download', () => {
  beforeEach(async () => {
    await launchOnboardedApp();
    await downloadDialogue(TEA_DIALOGUE);
    await performAction(() => phone.setOnline(false));
  });

  test('acceptance check 9: the downloaded dialogue plays, also after a restart', async () => {
    await restartApp();
    await openDialogue(TEA_DIALOGUE);

    await pressButton('Play All');
    await advanceTime(7000);

    expect(phone.player.startedSounds).toEqual(['s-0002-00', 's-0002-01', 's-0002-02']);
  });

  test("acceptance check 9: Downloaded only lists it with today's date", async () => {
    await pressSwitch('Downloaded only');

    expect(screen.getByText('1 conversation')).toBeOnTheScreen();
    expect(getButton(/One tea to go/)).toHaveTextContent(/Downloaded Mar 10, 2026/);
  });

  test('acceptance check 9: another dialogue shows the offline message', async () => {
    await openDialogue(DOG_DIALOGUE);

    expect(screen.getByText('Download this conversation to listen offline')).toBeOnTheScreen();
    expect(getButton('Play All')).toBeDisabled();
  });
});

test('acceptance check 10: Starred shows stars of two dialogues until one is removed', async () => {
  await launchOnboardedApp();
  await starSentence(DOG_DIALOGUE, 0);
  await starSentence(TEA_DIALOGUE, 1);
  await openTab('Starred');
  const [newerRow, olderRow] = screen.getAllByTestId('starred-row');
  expect(newerRow).toHaveTextContent(/For here or to go\?/);
  expect(olderRow).toHaveTextContent(/Your dog is so cute!/);

  await pressButton('Remove star', within(newerRow));

  expect(screen.getByTestId('starred-row')).toHaveTextContent(/Your dog is so cute!/);
});

test('acceptance check 11: Hide completed removes a completed dialogue from Browse', async () => {
  await launchOnboardedApp();
  await completeDialogue(TEA_DIALOGUE);

  await pressSwitch('Hide completed');

  expect(screen.queryByText('One tea to go')).toBeNull();
  expect(screen.getByText('11 conversations')).toBeOnTheScreen();
});

test('acceptance check 12: a download cut halfway offers Retry and leaves no file', async () => {
  await launchPlayer(DOG_DIALOGUE);
  phone.backend.stalledRequests = ['s-0001-04', 's-0001-05', 's-0001-06', 's-0001-07'];
  await pressButton('Download');
  expect(getButton('Cancel download, 50%')).toBeOnTheScreen();

  await performAction(() => phone.setOnline(false));

  expect(getButton('Download failed. Retry')).toBeOnTheScreen();
  expect(phone.files.listFilePaths()).toEqual([]);
});
