import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchIntoSampleDialogue());

test('Shadow plays each sentence twice, with a pause after each time', async ({ app, audio }) => {
  await app.selectSpeed('1.5×');
  await app.selectMode('shadow');

  await app.pressButton('Play All');

  expect(await audio.waitForNames(5)).toEqual([0, 'silence', 0, 'silence', 1]);
});

test("Role-play pauses before the learner's line, then plays it as the answer", async ({
  app,
  page,
  audio,
}) => {
  await app.selectSpeed('1.5×');
  await app.selectMode('rolePlay');
  await page.getByRole('radio', { name: 'Barista' }).click();

  await app.pressButton('Play All');

  expect(await audio.waitForNames(4)).toEqual([0, 'silence', 1, 2]);
});

test('Dictation grades the answer when Enter is pressed', async ({ app, page }) => {
  await app.selectMode('dictation');

  await page.getByRole('textbox').pressSequentially('excuse me i do not think this is order');
  await page.keyboard.press('Enter');

  await expect(app.getSentenceRow(0)).toContainText('8 of 9 words');
});

test('Dictation plays the following sentence on Next', async ({ app, audio }) => {
  await app.selectMode('dictation');
  await app.pressButton('Play sentence');
  await audio.waitForNames(1);
  await app.pressButton('Show answer');

  await app.pressButton('Next');

  expect(await audio.waitForNames(2)).toEqual([0, 1]);
});

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] });

  test('the level meter follows the input', async ({ app, page }) => {
    await app.pressButton('Record');

    const meter = page.getByRole('progressbar', { name: 'Microphone level' });
    await expect
      .poll(async () => Number(await meter.getAttribute('aria-valuenow')), { intervals: [30] })
      .toBeGreaterThan(0);
  });

  test('Compare plays the original and then the recording', async ({ app, page, audio }) => {
    await app.pressButton('Record');
    await expect(page.getByText(/^0:0[1-9] \//)).toBeVisible();
    await app.pressButton('Stop recording');

    await app.pressButton('Compare');

    await expect
      .poll(audio.listSounds)
      .toMatchObject([{ name: 0 }, { name: 'silence' }, { name: 'local', hasEnded: true }]);
    await expect(app.getButton('Play All')).toBeVisible();
  });
});
