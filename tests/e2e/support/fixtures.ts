import { expect } from '@playwright/test';

import { test as previewTest } from '@/dev/browser/fixtures';

import { installAudioLog } from './audioLog';

export const test = previewTest.extend({
  audio: [async ({ page }, provide) => provide(await installAudioLog(page)), { auto: true }],
  uncaughtErrors: [
    async ({ page }, provide) => {
      const messages = [];
      page.on('pageerror', (error) => messages.push(error.message));
      await provide(messages);
      expect(messages).toEqual([]);
    },
    { auto: true },
  ],
});
