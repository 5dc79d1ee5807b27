import { existsSync, rmSync } from 'node:fs';

import { createDialogue, createSentence, createWorkspace } from '@/tests/backend/contentWorkspace';
import { sendRequest } from '@/tests/backend/sendRequest';
import { waitUntil } from '@/tests/backend/waitUntil';
import type { Catalogue } from '@/types/catalogue';

import { type DevApi, startDevApi } from './devApi';

const runningApis: DevApi[] = [];

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(runningApis.splice(0).map((api) => api.close()));
});

async function startApi(
  workspace: ReturnType<typeof createWorkspace>,
  { fixtureOnly = false } = {},
) {
  const warnings: string[] = [];
  const api = await startDevApi({
    host: '127.0.0.1',
    port: 0,
    fixtureOnly,
    storageDirectory: workspace.storageDirectory,
    contentPaths: workspace,
    logWarning: (message) => warnings.push(message),
  });
  runningApis.push(api);

  const origin = `http://127.0.0.1:${api.port}`;
  const catalogue: Catalogue = JSON.parse((await sendRequest(origin, '/catalogue')).text);
  const requestFirstClip = () => sendRequest(origin, `/media/${catalogue.sentences[0]?.audioKey}`);
  return { catalogue, warnings, requestFirstClip };
}

test('serves the catalogue before any of its clips exists', async () => {
  const workspace = createWorkspace();

  const { catalogue } = await startApi(workspace);

  expect(catalogue.dialogues).toMatchObject([{ id: 'd-1' }]);
  expect(existsSync(workspace.getMediaPath('d-1'))).toBe(false);
});

test('synthesizes a clip on its first request', async () => {
  const { requestFirstClip } = await startApi(createWorkspace());

  expect(await requestFirstClip()).toMatchObject({
    status: 200,
    headers: { 'content-type': 'audio/mpeg' },
  });
});

test('then synthesizes the rest of that dialogue only', async () => {
  const workspace = createWorkspace([createDialogue('d-1'), createDialogue('d-2')]);
  const { catalogue, requestFirstClip } = await startApi(workspace);
  const clipPaths = catalogue.sentences.map(({ audioKey }) => workspace.getMediaPath(audioKey));

  await requestFirstClip();
  await waitUntil(() => existsSync(clipPaths[1]!));

  expect(clipPaths.map((clipPath) => existsSync(clipPath))).toEqual([true, true, false, false]);
});

test('synthesizes a clip once for concurrent requests', async () => {
  const sentences = [createSentence('s-1', 'Welcome.'), createSentence('s-2', 'Thanks.')];
  const workspace = createWorkspace([createDialogue('d-1', { sentences })]);
  const { requestFirstClip } = await startApi(workspace);

  await Promise.all([requestFirstClip(), requestFirstClip(), requestFirstClip()]);

  expect(workspace.readVoiceInputs().filter((text) => text === 'Welcome.')).toHaveLength(1);
});

test('reports a failed synthesis to the client and the developer', async () => {
  const sentences = [createSentence('s-1', 'Fail here.'), createSentence('s-2', 'Thanks.')];
  const { requestFirstClip, warnings } = await startApi(
    createWorkspace([createDialogue('d-1', { sentences })]),
  );

  expect((await requestFirstClip()).status).toBe(500);
  expect(warnings).toEqual([expect.stringContaining('Cannot create the clip of sentence "s-1"')]);
});

test('serves the fixture and names the packages when a voice is missing', async () => {
  const workspace = createWorkspace();
  workspace.writeFile('voices.yaml', "female: { command: [missing-engine, '{output}'] }");

  const { catalogue, warnings } = await startApi(workspace);

  expect(catalogue.dialogues).toHaveLength(48);
  expect(warnings).toEqual([
    'Serving only the fixture, because "missing-engine" is not installed or not on PATH. ' +
      'For the whole library, install ffmpeg, flite, festival and festvox-us-slt-hts.',
  ]);
});

test('serves fixture clips without running a voice', async () => {
  const workspace = createWorkspace();
  const { requestFirstClip } = await startApi(workspace, { fixtureOnly: true });

  expect((await requestFirstClip()).status).toBe(200);
  expect(workspace.readVoiceInputs()).toEqual([]);
});

test('keeps the version when the content is unchanged', async () => {
  const workspace = createWorkspace();
  const first = await startApi(workspace);

  const second = await startApi(workspace);

  expect(second.catalogue.version).toBe(first.catalogue.version);
});

test('raises the version when the content changes', async () => {
  const workspace = createWorkspace();
  const first = await startApi(workspace);
  workspace.writeDialogues([createDialogue('d-1', { title: 'Second meeting' })]);

  const second = await startApi(workspace);

  expect(second.catalogue.version).toBeGreaterThan(first.catalogue.version);
});

test('raises the version on each switch between library and fixture', async () => {
  const workspace = createWorkspace();

  const first = await startApi(workspace);
  const second = await startApi(workspace, { fixtureOnly: true });
  const third = await startApi(workspace);

  expect(second.catalogue.version).toBeGreaterThan(first.catalogue.version);
  expect(third.catalogue.version).toBeGreaterThan(second.catalogue.version);
});

test('raises the version after the cache has been deleted', async () => {
  const workspace = createWorkspace();
  const first = await startApi(workspace);
  rmSync(workspace.storageDirectory, { recursive: true });
  const oneSecondLater = Date.now() + 1000;
  jest.spyOn(Date, 'now').mockReturnValue(oneSecondLater);

  const second = await startApi(workspace);

  expect(second.catalogue.version).toBeGreaterThan(first.catalogue.version);
});
