import { SAMPLE_TITLE } from '@/dev/browser/PreviewApp';
import { readFixtureCatalogue } from '@/dev/fixture/readFixture';

import type { Scenario } from './scenario';

const SECOND_TITLE = readFixtureCatalogue().dialogues.find(
  ({ level, title }) => level === 'B1' && title !== SAMPLE_TITLE,
)!.title;

export const LIBRARY_SCENARIOS: Record<string, Scenario> = {
  'new learner': async (app, capture) => {
    const { page, strings } = app;
    await app.launchAndOnboard();
    await app.openTab('Browse');
    await app.pressButton(strings.browse.length);
    await capture('browse-length');
    await app.closeSheet();
    await page.getByRole('searchbox').fill('submarine');
    await capture('browse-no-match');
    await app.openTab('Starred');
    await capture('starred-empty');

    await app.openTab('Settings');
    await page.getByRole('button', { name: strings.downloads.title }).first().click();
    await capture('downloads-empty');
    await app.pressButton(strings.common.back);
    await app.pressButton(strings.settings.resetProgress);
    await capture('settings-reset');
    await app.closeSheet();
    await page.getByRole('button', { name: strings.settings.language }).click();
    await capture('settings-language');
    await app.closeSheet();
    await app.pressButton(strings.about.title);
    await capture('about');
    await page.getByRole('button', { name: /MIT$/ }).first().click();
    await capture('about-licence');
  },

  'returning learner': async (app, capture) => {
    const { page, strings } = app;
    await app.launchAndOnboard();
    await app.openDialogue(SECOND_TITLE);
    await app.toggleStar(0);
    await app.toggleStar(1);
    await app.pressButton(strings.player.markComplete);
    await app.pressButton(strings.common.back);
    await app.openDialogue(SAMPLE_TITLE);
    await app.toggleStar(2);
    await app.toggleStar(3);
    await app.pressButton(strings.downloads.download);
    await app.pressButton(strings.common.back);
    await app.pressButton(strings.browse.clearSearch);
    await capture('browse');

    await app.openTab('Starred');
    await capture('starred');
    await app.setOnline(false);
    await app.pressButton(strings.starred.playAll);
    await page.getByText(strings.practice.yourTurn).waitFor();
    await capture('starred-offline-turn');
    await app.getButton(strings.starred.unstar).first().click();
    await capture('starred-undo');
    await app.pressButton(strings.notices.undo);
    await app.openTab('Today');
    await capture('today-offline-picks');

    await app.openTab('Settings');
    await capture('settings');
    await page.getByRole('button', { name: strings.downloads.title }).first().click();
    await capture('downloads');
    await app.pressButton(strings.downloads.deleteAllConfirm);
    await capture('downloads-delete-all');
  },
};
