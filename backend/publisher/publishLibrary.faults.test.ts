import { readFileSync, truncateSync } from 'node:fs';

import { createDialogue, createSentence, createWorkspace } from '@/tests/backend/contentWorkspace';

import { publishLibrary } from './publishLibrary';

const FAILING_DIALOGUE = createDialogue('d-2', {
  sentences: [createSentence('s-1', 'Fail here.'), createSentence('s-2', 'Goodbye.')],
});

test('refuses an empty source', async () => {
  await expect(createWorkspace([]).publishContent()).rejects.toThrow(
    'The source must contain at least 1 dialogue, received 0',
  );
});

test('refuses a catalogue over the size limit before any synthesis', async () => {
  const { loadContent, storageDirectory, readVoiceInputs } = createWorkspace();
  const library = await loadContent();
  library[0]!.title = '가'.repeat(23_000_000);

  await expect(publishLibrary(library, { storageDirectory, concurrency: 1 })).rejects.toThrow(
    /^The catalogue must be at most 67108864 bytes, received 69000\d{3}$/,
  );
  expect(readVoiceInputs()).toEqual([]);
});

test('names the sentence, exit code and output of a failed voice', async () => {
  await expect(createWorkspace([FAILING_DIALOGUE]).publishContent()).rejects.toThrow(
    /sentence "s-1": .* failed with code 3: voice failure/,
  );
});

test('starts no clip after a failure', async () => {
  const workspace = createWorkspace([FAILING_DIALOGUE]);

  await expect(workspace.publishContent()).rejects.toThrow('voice failure');

  expect(workspace.readVoiceInputs()).toEqual(['Fail here.']);
});

test('keeps the served version when a voice fails', async () => {
  const workspace = createWorkspace();
  await workspace.publishContent();
  workspace.writeDialogues([FAILING_DIALOGUE]);

  await expect(workspace.publishContent()).rejects.toThrow('voice failure');

  expect(await workspace.readCatalogue()).toMatchObject({ version: 1, dialogues: [{ id: 'd-1' }] });
});

test('recreates a truncated clip', async () => {
  const workspace = createWorkspace();
  await workspace.publishContent();
  const { sentences } = await workspace.readCatalogue();
  truncateSync(workspace.getMediaPath(sentences[0]!.audioKey), 500);

  expect(await workspace.publishContent()).toMatchObject({ version: 1, createdClipCount: 1 });
});

test('restores a static catalogue that is ahead of the manifest', async () => {
  const workspace = createWorkspace();
  await workspace.publishContent();
  const staticPath = workspace.writeFile('storage/catalogue.json', '{"version":2}');

  await workspace.publishContent();

  expect(JSON.parse(readFileSync(staticPath, 'utf8')).version).toBe(1);
});

test('serializes two publishers on one storage directory', async () => {
  const workspace = createWorkspace();

  await Promise.all([workspace.publishContent(), workspace.publishContent()]);

  expect(workspace.readVoiceInputs()).toEqual(['Hello.', 'Good morning.']);
});
