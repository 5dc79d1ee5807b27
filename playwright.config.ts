import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './dev/browser/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'dev/screenshots',
      testMatch: 'capture.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
});
