import { FIXTURE_STORAGE_DIRECTORY } from '@/dev/fixture/readFixture';
import { startScript } from '@/tests/backend/startScript';
import { waitUntil } from '@/tests/backend/waitUntil';

function startServerScript(storageDirectory: string, port: string) {
  return startScript('backend/server/main.ts', [
    `--storage-directory=${storageDirectory}`,
    '--host=127.0.0.1',
    `--port=${port}`,
  ]);
}

test('exits with 0 on SIGTERM', async () => {
  const script = startServerScript(FIXTURE_STORAGE_DIRECTORY, '0');
  await waitUntil(() => script.getOutput().includes('Server listening'));

  script.sendSignal('SIGTERM');

  expect(await script.exitCode).toBe(0);
});

test('refuses a storage directory that does not exist', async () => {
  const script = startServerScript('missing', '0');

  expect(await script.exitCode).toBe(1);
  expect(script.getOutput()).toBe(
    '--storage-directory must be an existing directory, received "missing"\n',
  );
});

test('refuses a port that is not an integer', async () => {
  const script = startServerScript(FIXTURE_STORAGE_DIRECTORY, '80a');

  expect(await script.exitCode).toBe(1);
  expect(script.getOutput()).toContain("option '--port <number>' argument '80a' is invalid");
});
