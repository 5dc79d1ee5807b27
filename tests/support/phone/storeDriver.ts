import { createStore, type AppStore } from '@/store/createStore';
import { watchDevice } from '@/store/device/thunks';
import { launchApp } from '@/store/launch/thunks';
import { openDialogue } from '@/store/player/thunks';

import { performAction, waitUntil } from './clock';
import { createServices } from './createServices';
import { TEA_DIALOGUE } from './dialogues';

/** The store of the latest `launchStore` call. */
export let store: AppStore;

/** Dispatches the actions with no time between them, then lets their effects complete. */
export function dispatchActions(...actions: Parameters<AppStore['dispatch']>[0][]) {
  return performAction(() => actions.forEach((action) => store.dispatch(action)));
}

/** Launches the app without its screens. */
export async function launchStore() {
  store = createStore(createServices());
  await dispatchActions(watchDevice(), launchApp());
  await waitUntil(() => store.getState().catalogue.index !== null);
}

export async function launchPlayerStore(dialogue = TEA_DIALOGUE) {
  await launchStore();
  await dispatchActions(openDialogue(dialogue.id));
}

export function getPlayback() {
  return store.getState().playback;
}

export function waitForPlaybackEnd() {
  return waitUntil(() => getPlayback().status === 'idle');
}
