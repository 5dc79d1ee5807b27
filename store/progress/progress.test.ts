import { selectDownloadState } from '@/store/downloads/selectors';
import { downloadDialogues } from '@/store/downloads/thunks';
import { closeDialogue, openDialogue } from '@/store/player/thunks';
import { settingsChanged } from '@/store/settings/slice';
import { toggleStar } from '@/store/stars/thunks';
import {
  buildCatalogue,
  buildSentence,
  buildUpdateWithout,
} from '@/tests/support/store/buildCatalogue';
import { applyUpdate, completeDialogue, launchTestApp } from '@/tests/support/store/launchTestApp';
import type { TestApp } from '@/tests/support/store/TestApp';

import { selectContinueTarget, selectIsCompleted } from './selectors';
import { progressReset } from './slice';
import { toggleCompletion } from './thunks';

/** Leaves `d-1` at index 2 and, a second later, `d-2` at index 4. */
async function launchWithProgress() {
  const app = await launchTestApp();
  await app.runActions(openDialogue('d-1', 2), closeDialogue());
  jest.advanceTimersByTime(1000);
  await app.runActions(openDialogue('d-2', 4), closeDialogue());
  return app;
}

function getContinuePosition(app: TestApp) {
  const target = selectContinueTarget(app.state);
  return target && [target.dialogue.id, target.sentenceIndex];
}

describe('Continue Study', () => {
  test('has no target on a fresh installation', async () => {
    expect(getContinuePosition(await launchTestApp())).toBeNull();
  });

  test('targets the dialogue that was opened last', async () => {
    const app = await launchWithProgress();
    jest.advanceTimersByTime(1000);

    await app.runActions(openDialogue('d-1'), closeDialogue());

    expect(getContinuePosition(app)).toEqual(['d-1', 2]);
  });

  test('has the position of an app that was killed in the Player', async () => {
    const app = await launchTestApp();
    await app.runActions(openDialogue('d-3', 5));

    await app.launch();

    expect(getContinuePosition(app)).toEqual(['d-3', 5]);
  });

  test('skips a completed dialogue', async () => {
    const app = await launchWithProgress();

    await app.runActions(toggleCompletion('d-2'));

    expect(getContinuePosition(app)).toEqual(['d-1', 2]);
  });

  test('has no target when the setting is off', async () => {
    const app = await launchWithProgress();

    await app.runActions(settingsChanged({ continueStudy: false }));

    expect(getContinuePosition(app)).toBeNull();
  });

  test('skips a dialogue that an update removed', async () => {
    const app = await launchWithProgress();

    await applyUpdate(app, buildUpdateWithout('d-2'));

    expect(getContinuePosition(app)).toEqual(['d-1', 2]);
  });

  test('targets a removed dialogue again when its id returns', async () => {
    const app = await launchWithProgress();
    await applyUpdate(app, buildUpdateWithout('d-2'));
    await app.launch();

    await applyUpdate(app, buildCatalogue({ version: 3 }));

    expect(getContinuePosition(app)).toEqual(['d-2', 4]);
  });

  test('clamps the position to a dialogue that an update shortened', async () => {
    const app = await launchWithProgress();

    await applyUpdate(app, buildCatalogue({ version: 2, sentenceCount: 3 }));

    expect(getContinuePosition(app)).toEqual(['d-2', 2]);
  });
});

test('Mark complete a second time clears the completion', async () => {
  const app = await launchTestApp();
  await completeDialogue(app, 'd-1');

  await app.runActions(toggleCompletion('d-1'));

  expect(selectIsCompleted(app.state, 'd-1')).toBe(false);
});

describe('Reset progress', () => {
  test('clears completions and positions permanently', async () => {
    const app = await launchWithProgress();

    await app.runActions(toggleCompletion('d-1'), progressReset());
    await app.launch();

    expect(app.state.progress).toEqual({});
  });

  test('keeps stars, downloads and settings', async () => {
    const app = await launchWithProgress();
    await app.runActions(toggleStar(buildSentence('d-1', 0)), downloadDialogues(['d-1']));

    await app.runActions(progressReset());
    await app.launch();

    expect(Object.keys(app.state.stars)).toEqual(['d-1:0']);
    expect(selectDownloadState(app.state, 'd-1')).toBe('done');
    expect(app.state.settings.level).toBe('B1');
  });
});
