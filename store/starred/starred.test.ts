import { downloadDialogues } from '@/store/downloads/thunks';
import { starAdded } from '@/store/stars/slice';
import { removeStarWithUndo, toggleStar } from '@/store/stars/thunks';
import {
  buildCatalogue,
  buildSentence,
  buildUpdateWithout,
} from '@/tests/support/store/buildCatalogue';
import { applyUpdate, launchTestApp } from '@/tests/support/store/launchTestApp';
import type { TestApp } from '@/tests/support/store/TestApp';

import { selectStarredItems, selectStarredRowStatus, selectUnresolvedStars } from './selectors';
import { loadStarredSentences, playStarred } from './thunks';

const SHARD_KEY = 'catalogue:1:r1:sentences:0';

async function launchWithStars() {
  const app = await launchTestApp();
  for (const sentence of [
    buildSentence('d-1', 0),
    buildSentence('d-2', 1),
    buildSentence('d-1', 5),
  ]) {
    jest.advanceTimersByTime(1000);
    await app.runActions(toggleStar(sentence));
  }
  return app;
}

async function loadStarredIds(app: TestApp) {
  await app.runActions(loadStarredSentences());
  return selectStarredItems(app.state).map((item) => item.sentence.id);
}

test('groups stars by dialogue, newest first', async () => {
  const app = await launchWithStars();

  await app.runActions(loadStarredSentences());

  expect(selectStarredItems(app.state)).toMatchObject([
    { sentence: { id: 'd-1:5' }, isFirstInGroup: true, isLastInGroup: false },
    { sentence: { id: 'd-1:0' }, isFirstInGroup: false, isLastInGroup: true },
    { sentence: { id: 'd-2:1' }, isFirstInGroup: true, isLastInGroup: true },
  ]);
});

test('toggling a starred sentence removes its star', async () => {
  const app = await launchWithStars();

  await app.runActions(toggleStar(buildSentence('d-1', 5)));

  expect(await loadStarredIds(app)).toEqual(['d-2:1', 'd-1:0']);
});

test('Undo restores a star at its original index', async () => {
  const app = await launchWithStars();
  const star = app.state.stars['d-1:0']!;

  await app.runActions(removeStarWithUndo('d-1:0'));
  expect(app.state.notices.current).toEqual({ kind: 'starRemoved', star });
  await app.runActions(starAdded(star));

  expect(await loadStarredIds(app)).toEqual(['d-1:5', 'd-1:0', 'd-2:1']);
});

describe('playback', () => {
  test('a row plays only its sentence', async () => {
    const app = await launchWithStars();

    await app.runActions(loadStarredSentences(), playStarred('Starred', 'd-1:0'));

    expect(app.playToEnd()).toEqual(['d-1/0.mp3']);
  });

  test('a row that was interrupted offers Play again', async () => {
    const app = await launchWithStars();
    await app.runActions(loadStarredSentences(), playStarred('Starred', 'd-1:0'));

    app.playRequests.at(-1)!.onEvent({ type: 'interrupted' });

    expect(selectStarredRowStatus(app.state, buildSentence('d-1', 0))).toBe('idle');
  });

  test('Play all plays each sentence once, in list order', async () => {
    const app = await launchWithStars();

    await app.runActions(loadStarredSentences(), playStarred('Starred'));

    expect(app.playToEnd()).toEqual(['d-1/5.mp3', 'd-1/0.mp3', 'd-2/1.mp3']);
  });

  test('saves no position for Continue Study', async () => {
    const app = await launchWithStars();

    await app.runActions(loadStarredSentences(), playStarred('Starred'));

    expect(app.state.progress).toEqual({});
  });

  test.each([
    ['current', 'd-1:5', ['d-1/5.mp3', 'd-1/0.mp3', 'd-2/1.mp3']],
    ['next', 'd-1:0', ['d-1/5.mp3', 'd-2/1.mp3']],
  ])('Play all continues after the %s sentence is unstarred', async (_name, id, expectedUris) => {
    const app = await launchWithStars();
    await app.runActions(loadStarredSentences(), playStarred('Starred'));

    await app.runActions(removeStarWithUndo(id));

    expect(app.playToEnd()).toEqual(expectedUris);
  });

  test('offline, Play all skips sentences without a download', async () => {
    const app = await launchWithStars();
    await app.runActions(downloadDialogues(['d-2']), loadStarredSentences());
    await app.setOnline(false);

    await app.runActions(playStarred('Starred'));

    expect(app.playToEnd()).toEqual([expect.stringMatching(/^file:.*\/1\.mp3$/)]);
  });

  test('offline, a row without a download is unavailable', async () => {
    const app = await launchWithStars();

    await app.setOnline(false);

    expect(selectStarredRowStatus(app.state, buildSentence('d-1', 0))).toBe('unavailable');
  });
});

describe('a catalogue update', () => {
  test('hides the stars of a removed dialogue', async () => {
    const app = await launchWithStars();

    await applyUpdate(app, buildUpdateWithout('d-1'));

    expect(await loadStarredIds(app)).toEqual(['d-2:1']);
  });

  test('hides the star of a removed sentence without leaving it unresolved', async () => {
    const app = await launchWithStars();

    await applyUpdate(app, buildCatalogue({ version: 2, sentenceCount: 3 }));

    expect(await loadStarredIds(app)).toEqual(['d-2:1', 'd-1:0']);
    expect(selectUnresolvedStars(app.state)).toEqual([]);
  });

  test('restores stars whose ids return', async () => {
    const app = await launchWithStars();
    await applyUpdate(app, buildUpdateWithout('d-1'));
    await app.launch();

    await applyUpdate(app, buildCatalogue({ version: 3 }));

    expect(await loadStarredIds(app)).toEqual(['d-1:5', 'd-1:0', 'd-2:1']);
  });

  test('replaces text that was already loaded', async () => {
    const app = await launchWithStars();
    await app.runActions(loadStarredSentences());

    await applyUpdate(
      app,
      buildCatalogue({ version: 2, editSentence: () => ({ english: 'Edited.' }) }),
    );
    await app.runActions(loadStarredSentences());

    expect(selectStarredItems(app.state)[0]?.sentence.english).toBe('Edited.');
  });
});

describe('with a corrupt shard', () => {
  test('loading fails when the refetch fails', async () => {
    const app = await launchWithStars();
    await app.storage.setItem(SHARD_KEY, '{');
    app.api.fetchManifest.mockRejectedValue(new Error('Network Error'));

    await app.runActions(loadStarredSentences());

    expect(app.state.starred.hasLoadFailed).toBe(true);
  });

  test('loading succeeds when the refetched catalogue lacks a starred dialogue', async () => {
    const app = await launchWithStars();
    await app.storage.setItem(SHARD_KEY, '{');
    app.api.catalogue = buildUpdateWithout('d-1');

    expect(await loadStarredIds(app)).toEqual(['d-2:1']);
    expect(app.state.starred.hasLoadFailed).toBe(false);
  });
});
