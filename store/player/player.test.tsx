import { syncCatalogue } from '@/store/catalogue/thunks';
import { startPlayback, togglePlayback } from '@/store/playback/thunks';
import { toggleCompletion } from '@/store/progress/thunks';
import { DOG_DIALOGUE, TEA_DIALOGUE } from '@/tests/support/phone/dialogues';
import { phone } from '@/tests/support/phone/fakePhone';
import {
  dispatchActions,
  getPlayback,
  launchPlayerStore,
  store,
  waitForPlaybackEnd,
} from '@/tests/support/phone/storeDriver';

import { closeDialogue, openDialogue } from './thunks';

beforeEach(() => launchPlayerStore());

test('an uncompleted dialogue reopens at its saved position', async () => {
  await dispatchActions(startPlayback(2, 'sentence'), closeDialogue());

  await dispatchActions(openDialogue(TEA_DIALOGUE.id));

  expect(getPlayback().currentIndex).toBe(2);
});

test('a completed dialogue reopens at its first sentence', async () => {
  await dispatchActions(
    startPlayback(2, 'sentence'),
    toggleCompletion(TEA_DIALOGUE.id),
    closeDialogue(),
  );

  await dispatchActions(openDialogue(TEA_DIALOGUE.id));

  expect(getPlayback().currentIndex).toBe(0);
});

test('a position beyond the end opens the last sentence', async () => {
  await dispatchActions(closeDialogue(), openDialogue(TEA_DIALOGUE.id, 40));

  expect(getPlayback().currentIndex).toBe(2);
});

test('an unknown dialogue id fails to open', async () => {
  await dispatchActions(closeDialogue(), openDialogue('d-9999'));

  expect(store.getState().player.status).toBe('failed');
});

test('a dialogue that is closed while it loads takes no queue', async () => {
  await dispatchActions(closeDialogue(), openDialogue(DOG_DIALOGUE.id), closeDialogue());

  expect(getPlayback().owner).toBeNull();
});

test('a catalogue update does not interrupt Play All', async () => {
  await dispatchActions(togglePlayback());
  phone.backend.catalogue.version = 99;

  await dispatchActions(syncCatalogue());
  await waitForPlaybackEnd();

  expect(store.getState().catalogue.index.meta.version).toBe(99);
  expect(phone.player.startedSounds).toEqual(['s-0002-00', 's-0002-01', 's-0002-02']);
});
