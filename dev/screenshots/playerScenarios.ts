import { SAMPLE_TITLE } from '@/dev/browser/PreviewApp';
import { readFixtureCatalogue } from '@/dev/fixture/readFixture';

import type { Scenario } from './scenario';
import { injectStorageFault } from './storageFaults';

const RECORDING_DURATION_MS = 2000;

export const PLAYER_SCENARIOS: Record<string, Scenario> = {
  listening: async (app, capture) => {
    const { page, strings } = app;
    await app.launchIntoSampleDialogue();
    await capture('player-first-use');
    await app.pressButton(strings.player.dismissHint);
    await app.toggleStar(2);
    await app.pressButton(strings.player.repeatDescriptions.off);
    await app.pressSentence(2);
    await capture('player-listen');
    await app.getButton(strings.player.lookup).nth(3).click();
    await capture('lookup-notes');
    await app.closeSheet();
    await app.getButton(strings.player.lookup).nth(1).click();
    await capture('lookup-no-notes');
    await app.closeSheet();
    await page.getByRole('button', { name: strings.player.speed }).click();
    await capture('player-speed');
    await app.closeSheet();
    await page.getByRole('switch', { name: strings.player.english }).click();
    await page.getByRole('switch', { name: strings.player.translation }).click();
    await capture('player-hidden');
  },

  speaking: async (app, capture) => {
    const { page, strings } = app;
    await app.launchIntoSampleDialogue();
    await app.selectMode('shadow');
    await app.pressButton(strings.practice.options);
    await capture('practice-options');
    await app.closeSheet();
    await app.pressSentence(2);
    await page.getByText(strings.practice.yourTurn).waitFor();
    await capture('shadow-turn');
    await app.selectMode('rolePlay');
    await app.pressButton(strings.player.dismissHint);
    await app.pressButton(strings.player.playAll);
    await capture('role-play-turn');
  },

  dictation: async (app, capture) => {
    const { page, strings } = app;
    await app.launchIntoSampleDialogue();
    await app.selectMode('dictation');
    await capture('dictation-empty');
    await app.pressButton(strings.player.dismissHint);
    await app.pressSentence(1);
    await page.getByRole('textbox').fill('oh sorry what did you get');
    await app.pressButton(strings.dictation.check);
    await capture('dictation-correct');
    await app.pressButton(strings.dictation.next);
    await page.getByRole('textbox').fill('i ask for iced latte but this one is hot');
    await app.pressButton(strings.dictation.check);
    await capture('dictation-diff');
    await app.pressSentence(7);
    await app.pressButton(strings.dictation.showAnswer);
    await capture('dictation-answer');
    await app.pressButton(strings.dictation.showScore);
    await capture('dictation-score');
  },

  recording: async (app, capture) => {
    const { page, strings } = app;
    await app.launchIntoSampleDialogue();
    await app.pressButton(strings.player.dismissHint);
    await app.pressSentence(2);
    await app.pressButton(strings.recording.record);
    await capture('record-permission');
    await app.pressButton(strings.recording.blockers.permissionNeeded.action);
    await capture('record-denied');
    await app.pressButton(strings.recording.notNow);
    await page.context().grantPermissions(['microphone']);
    await app.pressButton(strings.recording.record);
    await page.waitForTimeout(RECORDING_DURATION_MS);
    await capture('record-meter');
    await app.pressButton(strings.recording.stop);
    await app.pressButton(strings.recording.compare);
    await capture('record-compare');
    await app.getButton(strings.player.playAll).waitFor();
    await app.setOnline(false);
    await capture('record-compare-offline');
  },

  'perfect dictation': async (app, capture) => {
    const { page, strings } = app;
    const { dialogues, sentences } = readFixtureCatalogue();
    const dialogue = dialogues.find(({ title }) => title === SAMPLE_TITLE);
    await app.launchIntoSampleDialogue();
    await app.selectMode('dictation');
    for (const sentence of sentences.filter(({ dialogueId }) => dialogueId === dialogue?.id)) {
      if (sentence.index > 0) await app.pressButton(strings.dictation.next);
      await page.getByRole('textbox').fill(sentence.english);
      await app.pressButton(strings.dictation.check);
    }
    await app.pressButton(strings.dictation.showScore);
    await capture('dictation-perfect');
  },

  'recorder failure': async (app, capture) => {
    await app.page.context().grantPermissions(['microphone']);
    await app.launchIntoSampleDialogue();
    await app.page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('injected fault'));
    });
    await app.pressButton(app.strings.recording.record);
    await capture('record-failed');
  },

  'network faults': async (app, capture) => {
    const { server, strings } = app;
    await app.launchIntoSampleDialogue();
    await app.setOnline(false);
    await capture('player-offline');
    await app.setOnline(true);
    server.setFaults([{ pathPrefix: '/media', kind: 'delay', delayMs: 3000 }]);
    await app.pressSentence(1);
    await capture('player-buffering');
    server.setFaults([{ pathPrefix: '/media', kind: 'error' }]);
    await app.pressSentence(0);
    await capture('player-stream-error');
    await app.pressButton(strings.downloads.download);
    await capture('download-failed');
    await app.pressButton(strings.common.close);
    server.setFaults([{ pathPrefix: '/media', kind: 'delay', delayMs: 3000, skipCount: 5 }]);
    await app.pressButton(strings.downloads.retry);
    await capture('download-progress');
    await app.pressButton(strings.downloads.done);
    await capture('download-remove');
  },

  'slow shard': async (app, capture) => {
    await app.launchIntoSampleDialogue();
    await app.toggleStar(0);
    await app.pressButton(app.strings.common.back);
    await injectStorageFault(app.page, { method: 'get', keyPart: ':sentences:', kind: 'hang' });
    await app.openTab('Starred');
    await capture('starred-loading');
    await app.openDialogue(SAMPLE_TITLE);
    await capture('player-loading');
  },

  'unreadable shard': async (app, capture) => {
    await app.launchIntoSampleDialogue();
    await app.toggleStar(0);
    await app.pressButton(app.strings.common.back);
    await injectStorageFault(app.page, { method: 'get', keyPart: ':sentences:', kind: 'error' });
    await app.openTab('Starred');
    await app.page.getByText(app.strings.starred.loadFailed).waitFor();
    await capture('starred-failed');
    await app.openDialogue(SAMPLE_TITLE);
    await app.page.getByText(app.strings.player.loadFailedTitle).waitFor();
    await capture('player-load-failed');
  },
};
