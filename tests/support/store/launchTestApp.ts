import { MemoryFiles } from '@/dev/standIns/memoryFiles';
import { syncCatalogue } from '@/store/catalogue/thunks';
import { closeDialogue, openDialogue } from '@/store/player/thunks';
import { toggleCompletion } from '@/store/progress/thunks';
import type { Catalogue } from '@/types/catalogue';

import { buildCatalogue } from './buildCatalogue';
import { FakeContentApi } from './FakeContentApi';
import { TestApp } from './TestApp';

/** Creates a fresh installation, with fake timers set to 10:00 on 10 March 2026 in Seoul. */
export function createTestApp(catalogue = buildCatalogue()) {
  jest.useFakeTimers({ now: new Date('2026-03-10T01:00:00Z') });
  const api = new FakeContentApi();
  api.catalogue = catalogue;
  return new TestApp(api, new MemoryFiles(api.fetchClip));
}

/** Launches a fresh installation and chooses three B1 dialogues a day. */
export async function launchTestApp(catalogue?: Catalogue) {
  const app = createTestApp(catalogue);
  await app.launchAndOnboard();
  return app;
}

export async function applyUpdate(app: TestApp<FakeContentApi>, catalogue: Catalogue) {
  app.api.catalogue = catalogue;
  await app.runActions(syncCatalogue());
}

export async function completeDialogue(app: TestApp, dialogueId: string) {
  await app.runActions(openDialogue(dialogueId), toggleCompletion(dialogueId), closeDialogue());
}
