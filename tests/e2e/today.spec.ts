import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('a new learner picks B1 and 5, opens a pick and hears its first sentence', async ({
  app,
  page,
  audio,
}) => {
  await app.launch();
  await page.getByRole('radio', { name: 'B1' }).click();
  await app.getButton('Increase Conversations a day').click({ clickCount: 2 });
  await app.pressButton('Start studying');
  await expect(page.getByTestId('pick-card').filter({ hasText: 'B1' })).toHaveCount(5);

  await page.getByTestId('pick-title').first().click();
  await app.pressSentence(0);

  await expect.poll(audio.listSounds).toMatchObject([{ name: 0, hasEnded: true }]);
});

test('a reload while the server is down shows the same picks', async ({ app, page, server }) => {
  await app.launchAndOnboard();
  await expect(page.getByTestId('pick-title')).toHaveCount(3);
  const titles = await page.getByTestId('pick-title').allTextContents();

  server.setFaults([{ pathPrefix: '/', kind: 'error' }]);
  await app.relaunch();

  await expect(page.getByTestId('pick-title')).toHaveText(titles);
});

test('a reload with an unchanged version requests only the manifest', async ({
  app,
  page,
  server,
}) => {
  await app.launchAndOnboard();
  await expect(page.getByTestId('pick-card')).toHaveCount(3);

  await Promise.all([page.waitForResponse('**/catalogue/manifest'), app.relaunch()]);
  await page.waitForLoadState('networkidle');

  expect(server.requests.map(({ url }) => url)).toEqual([
    '/catalogue/manifest',
    '/catalogue',
    '/catalogue/manifest',
  ]);
});

test('Retry loads the catalogue after a transfer that was dropped halfway', async ({
  app,
  page,
  server,
}) => {
  server.setFaults([{ pathPrefix: '/catalogue', kind: 'drop', skipCount: 1 }]);
  await app.launchAndOnboard();
  await expect(page.getByText('Connect once to load conversations')).toBeVisible();

  server.setFaults([]);
  await app.pressButton('Retry');

  await expect(page.getByTestId('pick-card')).toHaveCount(3);
});

test('a reload in the Player leaves its position on the Continue Study card', async ({
  app,
  page,
}) => {
  await app.launchIntoSampleDialogue();
  await app.pressSentence(4);

  await app.relaunch();

  await expect(page.getByText('sentence 5 of 8')).toBeVisible();
});

test('Mark complete offers the next pick, which opens in the same Player', async ({
  app,
  page,
}) => {
  await app.launchAndOnboard();
  const secondTitle = await page.getByTestId('pick-title').nth(1).textContent();
  await page.getByTestId('pick-title').first().click();

  await app.pressButton('Mark complete');
  await expect(page.getByText('Up next')).toBeInViewport();
  await page.getByRole('button', { name: secondTitle }).click();

  await expect(page.getByRole('heading', { name: secondTitle })).toBeVisible();
});
