import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test.beforeEach(({ app }) => app.launchIntoSampleDialogue());

test('a tapped sentence plays alone, at the chosen speed with its pitch preserved', async ({
  app,
  audio,
}) => {
  await app.selectSpeed('0.75×');

  await app.pressSentence(2);

  await expect
    .poll(audio.listSounds)
    .toEqual([{ name: 2, rate: 0.75, preservesPitch: true, hasEnded: true }]);
  await expect(app.getButton('Play All')).toBeVisible();
});

test('Play All plays every sentence to its end, in order and at the chosen speed', async ({
  app,
  audio,
}) => {
  await app.selectSpeed('1.5×');

  await app.pressButton('Play All');

  expect(await audio.waitForNames(8)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
  await expect.poll(audio.listSounds).toMatchObject(Array(8).fill({ rate: 1.5, hasEnded: true }));
});

test('the current sentence is scrolled into view', async ({ app }) => {
  await app.getButton('Next sentence').click({ clickCount: 6 });

  await expect(app.getSentenceRow(6)).toBeInViewport({ ratio: 0.99 });
});

test('sentence repeat alternates the clip with a silence', async ({ app, audio }) => {
  await app.pressButton('Repeat off');

  await app.pressSentence(4);

  expect(await audio.waitForNames(5)).toEqual([4, 'silence', 4, 'silence', 4]);
});

test('rapid taps never play two sounds at once', async ({ app, audio }) => {
  await app.pressSentence(0);
  await audio.waitForNames(1);

  for (const sentenceIndex of [1, 0, 2, 1]) await app.pressSentence(sentenceIndex);
  await expect(app.getButton('Play All')).toBeVisible();

  expect(await audio.getMaxConcurrentCount()).toBe(1);
});

test('leaving the Player stops the sound', async ({ app, page, audio }) => {
  await app.pressButton('Play All');
  await audio.waitForNames(1);

  await app.pressButton('Back');
  await expect(page.getByRole('searchbox')).toBeVisible();

  expect(await audio.countPlaying()).toBe(0);
});

test('Retry plays a sentence whose stream failed', async ({ app, page, server, audio }) => {
  server.setFaults([{ pathPrefix: '/media', kind: 'error' }]);
  await app.pressSentence(1);
  await expect(page.getByText("This sentence couldn't be played")).toBeVisible();

  server.setFaults([]);
  await app.pressButton('Retry');

  expect(await audio.waitForNames(1)).toEqual([1]);
});

test('a tap on the backdrop closes the lookup sheet', async ({ app, page }) => {
  await app.getButton('Look up sentence').nth(1).click();
  await app.getButton('Close').click({ trial: true });

  await page.mouse.click(195, 200);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a lookup sheet taller than the screen keeps its Close button in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 480 });

  await app.getButton('Look up sentence').nth(3).click();
  await expect(page.getByText('Expressions')).toBeInViewport();

  await expect(app.getButton('Close')).toBeInViewport({ ratio: 1 });
});

test('a clip that loads slowly shows a spinner in its row', async ({ app, server }) => {
  server.setFaults([{ pathPrefix: '/media', kind: 'delay', delayMs: 5000 }]);

  await app.pressSentence(1);

  await expect(app.getSentenceRow(1).getByLabel('Loading')).toBeVisible();
});
