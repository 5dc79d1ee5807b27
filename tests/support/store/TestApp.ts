import { setImmediate } from 'node:timers/promises';

import noop from 'lodash/noop';

import type { ContentApi } from '@/api/contentApi';
import { FakeDevice } from '@/dev/standIns/fakeDevice';
import type { MemoryFiles } from '@/dev/standIns/memoryFiles';
import { MemoryStorage } from '@/dev/standIns/memoryStorage';
import { nodeCrypto } from '@/dev/standIns/nodeCrypto';
import type { Services } from '@/services';
import type { PlayRequest } from '@/services/audio';
import { createStore, type AppStore } from '@/store/createStore';
import { selectTodayPicks } from '@/store/dailyPlan/selectors';
import { watchDevice } from '@/store/device/thunks';
import { launchApp } from '@/store/launch/thunks';
import { settingsChanged } from '@/store/settings/slice';
import type { AppThunk } from '@/store/types';

type Dispatchable = AppThunk<unknown> | { type: string };

const stopFunctions: (() => void)[] = [];

function stopWatchingDevices() {
  for (const stopWatching of stopFunctions.splice(0)) stopWatching();
}

afterEach(stopWatchingDevices);

/** Resolves once every in-memory operation has settled. Fake timers do not affect it. */
export function flushPromises() {
  return setImmediate();
}

/** One installation: the real store over stand-ins whose contents survive a relaunch. */
export class TestApp<Api extends ContentApi = ContentApi> {
  readonly device = new FakeDevice();
  readonly storage = new MemoryStorage();
  readonly playRequests: PlayRequest[] = [];
  store!: AppStore;
  private randomValueCount = 0;

  constructor(
    readonly api: Api,
    readonly files: MemoryFiles,
  ) {}

  get state() {
    return this.store.getState();
  }

  get pickIds() {
    return selectTodayPicks(this.state).map((pick) => pick.dialogue.id);
  }

  get catalogueVersion() {
    return this.state.catalogue.index?.meta.version;
  }

  /** Replaces the store, as a new process does, without launching it. */
  startProcess(overrides: Partial<Services> = {}) {
    const { api, device, files, storage } = this;
    stopWatchingDevices();
    this.store = createStore({
      api,
      device,
      files,
      storage,
      // A counter makes the salt, and so the picks, the same in every run.
      crypto: {
        ...nodeCrypto,
        createRandomHex: async () => (this.randomValueCount += 1).toString(16),
      },
      audio: {
        play: (request) => this.playRequests.push(request),
        pause: noop,
        resume: noop,
        setRate: noop,
        stop: noop,
        release: noop,
      },
      recorder: {
        getPermission: async () => 'denied',
        requestPermission: async () => 'denied',
        start: () => Promise.reject(new Error('microphone permission is denied')),
        deleteRecordings: async () => {},
      },
      ...overrides,
    });
    stopFunctions.push(this.store.dispatch(watchDevice()));
  }

  async launch() {
    this.startProcess();
    await this.runActions(launchApp());
  }

  async launchAndOnboard() {
    await this.launch();
    await this.runActions(settingsChanged({ level: 'B1', dailyCount: 3, onboarded: true }));
  }

  /** Dispatches each action in turn, and waits for it and its listeners. */
  async runActions(...actions: Dispatchable[]) {
    for (const action of actions) {
      await this.store.dispatch(action);
      await flushPromises();
    }
  }

  /** Dispatches a thunk that may never settle, and waits until it blocks. */
  async startThunk(thunk: AppThunk<unknown>) {
    this.store.dispatch(thunk);
    await flushPromises();
  }

  async setOnline(isOnline: boolean) {
    this.device.setOnline(isOnline);
    await flushPromises();
  }

  /** Finishes each sound until playback ends, and returns the URIs of the clips played. */
  playToEnd() {
    while (this.state.playback.status === 'playing') {
      this.playRequests.at(-1)!.onEvent({ type: 'finished' });
    }
    return this.playRequests
      .splice(0)
      .flatMap(({ source }) => (source.kind === 'clip' ? [source.uri] : []));
  }

  async readStoredValues() {
    const keys = await this.storage.getAllKeys();
    const entries = keys.map(async (key) => [key, await this.storage.getItem(key)] as const);
    return Object.fromEntries(await Promise.all(entries));
  }

  /** Makes each read of `failingKey` reject until the returned spy is restored. */
  failReads(failingKey: string) {
    const getItem = this.storage.getItem.bind(this.storage);
    return jest
      .spyOn(this.storage, 'getItem')
      .mockImplementation((key) =>
        key === failingKey ? Promise.reject(new Error(`failed to read ${key}`)) : getItem(key),
      );
  }
}
