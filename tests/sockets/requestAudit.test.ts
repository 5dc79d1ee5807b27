import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { readFixtureCatalogue } from '@/dev/fixture/readFixture';
import { replacePick } from '@/store/dailyPlan/thunks';
import { answerTyped } from '@/store/dictation/slice';
import { checkAnswer } from '@/store/dictation/thunks';
import { downloadDialogues, removeAllDownloads } from '@/store/downloads/thunks';
import { startPlayback } from '@/store/playback/thunks';
import { closeDialogue, openDialogue, switchMode } from '@/store/player/thunks';
import { progressReset } from '@/store/progress/slice';
import { toggleCompletion } from '@/store/progress/thunks';
import { loadStarredSentences, playStarred } from '@/store/starred/thunks';
import { toggleStar } from '@/store/stars/thunks';
import { createSocketApp, fetchBytes } from '@/tests/support/store/socketApp';
import type { TestApp } from '@/tests/support/store/TestApp';
import { PRACTICE_MODES } from '@/types/practice';

/** Node publishes every outgoing request of `node:http` and `fetch` on these channels. */
const REQUEST_CHANNELS = ['http.client.request.start', 'undici:request:create'];
const SALT = '5f0c2a9e41d7b3688c1e07a4d92b6f35';
const { sentences } = readFixtureCatalogue();

/** Requests each clip as the native player would. */
async function streamToEnd(app: TestApp) {
  for (const uri of app.playToEnd()) await fetchBytes(uri);
}

async function runFullStudy(salt: string) {
  const { app, server } = await createSocketApp();
  const sentence = sentences[0]!;
  const { dialogueId } = sentence;
  await app.storage.setItem(
    'records:installation',
    JSON.stringify({ version: 1, rows: [{ salt }] }),
  );
  await app.launchAndOnboard();
  await app.runActions(replacePick(0), openDialogue(dialogueId));
  for (const mode of PRACTICE_MODES) {
    await app.runActions(switchMode(mode), startPlayback(0, 'dialogue'));
    await streamToEnd(app);
  }
  await app.runActions(
    answerTyped({ sentenceIndex: 0, typedText: 'hello' }),
    checkAnswer(sentence),
    toggleStar(sentence),
    toggleCompletion(dialogueId),
    closeDialogue(),
    loadStarredSentences(),
    playStarred('Starred'),
  );
  await streamToEnd(app);
  await app.runActions(downloadDialogues([dialogueId]), removeAllDownloads(), progressReset());
  await app.launch();
  // Each server has its own port.
  return sortBy(server.requests, 'url').map((request) => ({
    ...request,
    headers: { ...request.headers, host: '' },
  }));
}

const onOutgoingRequest = jest.fn();
let requests: Awaited<ReturnType<typeof runFullStudy>>;

beforeAll(async () => {
  for (const channel of REQUEST_CHANNELS) subscribe(channel, onOutgoingRequest);
  requests = await runFullStudy(SALT);
  for (const channel of REQUEST_CHANNELS) unsubscribe(channel, onOutgoingRequest);
});

test('every request of a full study run goes to the content server', () => {
  expect(onOutgoingRequest).toHaveBeenCalledTimes(requests.length);
});

test('a full study run requests only the three content routes', () => {
  const mediaPaths = new Set(sentences.map(({ audioKey }) => `/media/${audioKey}`));
  const routes = requests.map(
    ({ method, url }) => `${method} ${mediaPaths.has(url) ? '/media/{audioKey}' : url}`,
  );

  expect(uniq(routes)).toEqual([
    'GET /catalogue',
    'GET /catalogue/manifest',
    'GET /media/{audioKey}',
  ]);
});

test('no request carries the salt, a cookie or a credential', () => {
  expect(JSON.stringify(requests)).not.toMatch(new RegExp(`${SALT}|cookie|authorization`));
});

test('another installation sends identical requests', async () => {
  expect(await runFullStudy('ff')).toEqual(requests);
});
