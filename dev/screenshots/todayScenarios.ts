import { readFixtureCatalogue } from '@/dev/fixture/readFixture';
import { MAX_CATALOGUE_BYTES } from '@/types/catalogue';

import type { Scenario } from './scenario';
import { injectStorageFault } from './storageFaults';

export const TODAY_SCENARIOS: Record<string, Scenario> = {
  'first launch': async (app, capture) => {
    const { page, server, strings } = app;
    server.setFaults([{ pathPrefix: '/catalogue', kind: 'error' }]);
    await app.launch();
    await page.getByRole('radio', { name: 'B1' }).click();
    await capture('onboarding');
    await app.pressButton(strings.onboarding.start);
    await capture('today-offline');
    await app.openTab('Browse');
    await capture('browse-offline');

    server.setFaults([{ pathPrefix: '/catalogue', kind: 'delay', delayMs: 5000 }]);
    await app.pressButton(strings.common.retry);
    await capture('browse-loading');
    await app.openTab('Today');
    await capture('today-loading');
  },

  'storage faults': async (app, capture) => {
    const { page, strings } = app;
    await injectStorageFault(page, { method: 'put', keyPart: 'catalogue', kind: 'error' });
    await app.launchAndOnboard();
    await capture('today-storage-full');
    await injectStorageFault(page, { method: 'put', keyPart: 'settings', kind: 'error' });
    await app.openTab('Settings');
    await page.getByRole('switch', { name: strings.today.continueStudy }).click();
    await capture('settings-save-failed');
    await injectStorageFault(page, { method: 'get', keyPart: 'stars', kind: 'error' });
    await page.reload();
    await page.getByText(strings.launch.unreadableTitle).waitFor();
    await capture('launch-unreadable-data');
  },

  'a day of study': async (app, capture) => {
    const { page, strings } = app;
    await app.launchAndOnboard();
    await capture('today-new');
    await app.getButton(strings.today.selectNew).last().click();
    await page.getByTestId('pick-title').first().click();
    await app.pressButton(strings.player.markComplete);
    await capture('player-completed');
    await app.pressButton(strings.common.back);
    await page.getByTestId('pick-title').nth(1).click();
    await app.pressSentence(1);
    await app.pressButton(strings.common.back);
    await page.getByRole('heading').first().scrollIntoViewIfNeeded();
    await capture('today-in-progress');

    await page.getByText(strings.today.continueStudy).click();
    await app.pressButton(strings.player.markComplete);
    await app.pressButton(strings.common.back);
    await page.getByTestId('pick-title').last().click();
    await app.pressButton(strings.player.markComplete);
    await capture('player-all-done');
    await app.pressButton(strings.player.backToToday);
    await app.pressButton(strings.downloads.downloadAll);
    await app.getButton(strings.downloads.done).waitFor();
    await page.getByRole('heading').first().scrollIntoViewIfNeeded();
    await capture('today-all-done');
  },

  'no candidate': async (app, capture) => {
    const { strings } = app;
    await app.launch();
    const increaseLabel = strings.common.increase.replace('{{label}}', strings.settings.dailyCount);
    while (await app.getButton(increaseLabel).isEnabled()) await app.pressButton(increaseLabel);
    await app.pressButton(strings.onboarding.start);
    await app.getButton(strings.today.selectNew).nth(2).click();
    await app.getButton(strings.today.selectNew).first().click();
    await capture('today-no-candidate');
  },

  'oversized catalogue': async (app, capture) => {
    const body = ' '.repeat(MAX_CATALOGUE_BYTES + 1);
    await app.page.route('**/catalogue', (route) => route.fulfill({ body }));
    await app.launchAndOnboard();
    await app.page.getByText(app.strings.catalogue.tooLarge.title).waitFor();
    await capture('today-too-large');
  },

  'empty level': async (app, capture) => {
    const catalogue = readFixtureCatalogue();
    catalogue.dialogues = catalogue.dialogues.filter(({ level }) => level !== 'B1');
    await app.page.route('**/catalogue', (route) => route.fulfill({ json: catalogue }));
    await app.launchAndOnboard('B1');
    await capture('today-empty-level');
  },

  'low storage': async (app, capture) => {
    await app.launchIntoSampleDialogue();
    await app.page.evaluate(() => {
      navigator.storage.estimate = () => Promise.resolve({ quota: 0 });
    });
    await app.pressButton(app.strings.downloads.download);
    await capture('download-low-storage');
  },
};
