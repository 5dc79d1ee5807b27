import { rmSync } from 'node:fs';

import { createDialogue, createSentence, createWorkspace } from '@/tests/backend/contentWorkspace';
import { startScript } from '@/tests/backend/startScript';
import { startTestServer } from '@/tests/backend/startTestServer';
import { waitUntil } from '@/tests/backend/waitUntil';

function startPublisher(
  command: 'check' | 'publish',
  workspace: ReturnType<typeof createWorkspace>,
) {
  const publishArguments = [`--storage-directory=${workspace.storageDirectory}`, '--concurrency=1'];
  return startScript('backend/publisher/main.ts', [
    command,
    `--source-directory=${workspace.sourceDirectory}`,
    `--voices-file=${workspace.voicesFile}`,
    `--respellings-file=${workspace.respellingsFile}`,
    ...(command === 'publish' ? publishArguments : []),
  ]);
}

/** Publishes version 1, then kills a publisher during the second of its two new clips. */
async function createInterruptedWorkspace() {
  const workspace = createWorkspace();
  await workspace.publishContent();
  const sentences = [createSentence('s-1', 'Welcome.'), createSentence('s-2', 'Block here.')];
  workspace.writeDialogues([createDialogue('d-2', { sentences })]);
  const voiceLockPath = workspace.writeFile('voice.lock', '');

  const script = startPublisher('publish', workspace);
  await waitUntil(() => workspace.readVoiceInputs().includes('Block here.'));
  script.sendSignal('SIGKILL');
  await script.exitCode;
  rmSync(voiceLockPath);
  return workspace;
}

test('check prints the counts of a valid source', async () => {
  const script = startPublisher('check', createWorkspace());

  expect(await script.exitCode).toBe(0);
  expect(script.getOutput()).toBe(
    'The source is valid. Dialogues: 1 (A1 0, A2 0, B1 1, B2 0). Sentences: 2. Notes: 0.\n',
  );
});

test('check exits with 1 and prints only the errors of an invalid source', async () => {
  const script = startPublisher('check', createWorkspace([createDialogue('d-1', { level: 'C1' })]));

  expect(await script.exitCode).toBe(1);
  expect(script.getOutput()).toMatch(/^.*a\.yaml:2: level .*"C1"\n1 validation error\n$/);
});

test('publish prints its progress and then a summary', async () => {
  const script = startPublisher('publish', createWorkspace());

  expect(await script.exitCode).toBe(0);
  expect(script.getOutput()).toMatch(/2\/2.*Published version 1.*added: +1 \(d-1\).*2 created/s);
});

test('a killed publisher leaves the served version intact', async () => {
  const { storageDirectory } = await createInterruptedWorkspace();
  const server = await startTestServer(storageDirectory);

  const catalogue = JSON.parse((await server.request('/catalogue')).text);

  expect(catalogue).toMatchObject({ version: 1, dialogues: [{ id: 'd-1' }] });
  expect((await server.request(`/media/${catalogue.sentences[0].audioKey}`)).status).toBe(200);
});

test('the next publisher reuses the clips that a killed one finished', async () => {
  const workspace = await createInterruptedWorkspace();

  expect(await workspace.publishContent()).toMatchObject({
    version: 2,
    createdClipCount: 1,
    reusedClipCount: 1,
  });
});
