import { expect } from '@playwright/test';

import { SAMPLE_TITLE } from '@/dev/browser/PreviewApp';

import { test } from './support/fixtures';

test('after a reload, a downloaded dialogue plays offline without a media request', async ({
  app,
  server,
  audio,
}) => {
  await app.launchIntoSampleDialogue();
  await app.pressButton('Download');
  await expect(app.getButton('Downloaded')).toBeVisible();
  await app.relaunch();
  await app.setOnline(false);
  server.requests.length = 0;

  await app.openDialogue(SAMPLE_TITLE);
  await app.pressButton('Play All');

  expect(await audio.waitForNames(2)).toEqual(['local', 'local']);
  expect(server.requests.filter(({ url }) => url.startsWith('/media'))).toEqual([]);
});

test('Retry completes a download whose connection was dropped', async ({ app, server }) => {
  await app.launchIntoSampleDialogue();
  server.setFaults([{ pathPrefix: '/media', kind: 'drop', skipCount: 4 }]);
  await app.pressButton('Download');
  await expect(app.getButton('Download failed. Retry')).toBeVisible();

  server.setFaults([]);
  await app.pressButton('Download failed. Retry');

  await expect(app.getButton('Downloaded')).toBeVisible();
});

test('Starred plays all sentences, newest first, with a speaking pause', async ({ app, audio }) => {
  await app.launchIntoSampleDialogue();
  await app.toggleStar(1);
  await app.toggleStar(3);
  await app.pressButton('Back');
  await app.openTab('Starred');

  await app.pressButton('Play all');

  expect(await audio.waitForNames(3)).toEqual([3, 'silence', 1]);
});

test('Browse keeps its scroll position after a visit to the Player', async ({ app, page }) => {
  await app.launchAndOnboard();
  await app.openTab('Browse');
  const row = page.getByRole('button', { name: /sentences/ }).nth(8);
  await expect(row).not.toBeInViewport();
  await row.click();

  await app.pressButton('Back');

  await expect(row).toBeInViewport();
});

test('offline, Today leads to the downloaded dialogues', async ({ app, page }) => {
  await app.launchIntoSampleDialogue();
  await app.pressButton('Download');
  await expect(app.getButton('Downloaded')).toBeVisible();
  await app.pressButton('Back');
  await app.setOnline(false);
  await app.openTab('Today');

  await app.pressButton('Downloads');

  await expect(page.getByRole('button', { name: `Remove ${SAMPLE_TITLE}` })).toBeVisible();
});
