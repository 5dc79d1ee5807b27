import { readdirSync } from 'node:fs';
import path from 'node:path';

import { createDialogue, createWorkspace } from '@/tests/backend/contentWorkspace';

/** Publishes versions 1 to 3. Version N holds only the dialogue d-N. */
async function publishThreeVersions() {
  const workspace = createWorkspace();
  for (const id of ['d-1', 'd-2', 'd-3']) {
    workspace.writeDialogues([createDialogue(id)]);
    await workspace.publishContent();
  }
  return workspace;
}

function listFiles(storageDirectory: string, directoryName: string) {
  return readdirSync(path.join(storageDirectory, directoryName)).sort();
}

test('keeps the media of every earlier version by default', async () => {
  const { storageDirectory } = await publishThreeVersions();

  expect(listFiles(storageDirectory, 'media')).toEqual(['d-1', 'd-2', 'd-3']);
});

test('prunes only media older than the previous version', async () => {
  const workspace = await publishThreeVersions();

  await workspace.publishContent({ prune: true });

  expect(listFiles(workspace.storageDirectory, 'media')).toEqual(['d-2', 'd-3']);
});

test('keeps the catalogues of the served and the previous version', async () => {
  const { storageDirectory } = await publishThreeVersions();

  expect(listFiles(storageDirectory, 'versions')).toEqual([
    '2.json',
    '2.json.gz',
    '3.json',
    '3.json.gz',
  ]);
});
