import { screen } from '@testing-library/react-native';

import {
  getRadio,
  launchOnboardedApp,
  openTab,
  pressButton,
  pressRadio,
  pressSwitch,
  pressText,
  typeText,
} from '@/tests/support/phone/appDriver';
import { phone } from '@/tests/support/phone/fakePhone';

function listShownTitles() {
  const titles = phone.backend.catalogue.dialogues.map(({ title }) => title);
  const shownTexts = screen.getAllByText(/./).map((text) => text.props.children);
  return titles.filter((title) => shownTexts.includes(title));
}

test('asks to connect once while there is no catalogue', async () => {
  phone.setOnline(false);
  await launchOnboardedApp();

  await openTab('Browse');

  expect(screen.getByText('Connect once to load conversations')).toBeOnTheScreen();
});

describe('for a B1 learner', () => {
  beforeEach(async () => {
    await launchOnboardedApp({ level: 'B1' });
    await openTab('Browse');
  });

  test("the level switcher lists another level and keeps the learner's own", async () => {
    await pressRadio('A1');
    expect(listShownTitles()).toContain('One tea to go');

    await openTab('Settings');

    expect(getRadio('B1')).toBeChecked();
  });

  test('a topic chip keeps only its dialogues', async () => {
    await pressRadio('Travel');

    expect(listShownTitles()).toEqual(['Forty minutes to change planes']);
  });

  test('the length filter keeps only long dialogues', async () => {
    await pressButton('Length');
    await pressRadio(/Long/);

    expect(listShownTitles()).toEqual(["Why can't I sleep?", "Who's taking Mom to the airport?"]);
  });

  test('search ignores case, accents and surrounding spaces', async () => {
    await typeText('Search titles', '  CAFE ');

    expect(listShownTitles()).toEqual(['A mix-up at the café']);
  });

  test('Clear in the no-match state restores the full list', async () => {
    await pressSwitch('Downloaded only');
    expect(screen.getByText('No conversations match these filters')).toBeOnTheScreen();

    await pressButton('Clear');

    expect(screen.getByText('12 conversations')).toBeOnTheScreen();
  });

  test('filters survive a visit to the Player', async () => {
    await pressRadio('Travel');
    await pressText('Forty minutes to change planes');

    await pressButton('Back');

    expect(getRadio('Travel')).toBeChecked();
    expect(screen.getByText('1 conversation')).toBeOnTheScreen();
  });
});
