import { test as baseTest } from '@playwright/test';

import { startStandInServer, type StandInServer } from '@/dev/server/standInServer';
import { en } from '@/locales/en';
import { ko } from '@/locales/ko';

import { createLaunchOptions, servePreview } from './preview';
import { PreviewApp } from './PreviewApp';

interface WorkerFixtures {
  server: StandInServer;
  previewUrl: string;
}

/** Gives each worker a stand-in server, and each test a fresh installation of the preview. */
export const test = baseTest.extend<{ app: PreviewApp }, WorkerFixtures>({
  server: [
    async ({ browserName: _browserName }, provide) => {
      const server = await startStandInServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  previewUrl: [
    async ({ browserName: _browserName }, provide) => {
      const preview = await servePreview(process.env.PREVIEW_EXPORT_DIRECTORY!);
      await provide(preview.url);
      await preview.close();
    },
    { scope: 'worker' },
  ],
  launchOptions: ({ server }, provide) => provide(createLaunchOptions(server.url)),
  app: async ({ page, server, previewUrl, locale }, provide) => {
    server.setFaults([]);
    server.requests.length = 0;
    await provide(new PreviewApp(page, server, locale?.startsWith('ko') ? ko : en, previewUrl));
  },
});
