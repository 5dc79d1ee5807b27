import { setImmediate as flushPromises } from 'node:timers/promises';

import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { phone } from './fakePhone';

const TICK_MS = 20;
/** Long enough for a clip to start or a sheet to close. */
const SETTLE_MS = 300;
const WAIT_TIMEOUT_MS = 120_000;

let wereTimersSuspended = false;

beforeEach(() => {
  wereTimersSuspended = false;
});

/** Android suspends JavaScript timers in the background, and fires an overdue one at once on return. */
function advanceTimers() {
  const areTimersSuspended = Platform.OS === 'android' && !phone.isForeground;
  if (!areTimersSuspended) {
    if (wereTimersSuspended) jest.advanceTimersToNextTimer();
    jest.advanceTimersByTime(TICK_MS);
  }
  wereTimersSuspended = areTimersSuspended;
}

async function runTick() {
  advanceTimers();
  phone.audio.advanceTime(TICK_MS);
  await flushPromises();
}

/** Advances simulated time for both JavaScript timers and native audio. */
export async function advanceTime(durationMs: number) {
  await act(async () => {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_MS) await runTick();
  });
}

export async function waitUntil(condition: () => boolean) {
  await act(async () => {
    for (let elapsedMs = 0; !condition(); elapsedMs += TICK_MS) {
      if (elapsedMs > WAIT_TIMEOUT_MS) {
        throw new Error(`${condition} was still false after ${WAIT_TIMEOUT_MS} simulated ms`);
      }
      await runTick();
    }
  });
}

export function waitForSound(name: string) {
  return waitUntil(() => phone.player.currentSound === name);
}

/** Runs `action`, then lets its immediate effects complete. */
export async function performAction(action: () => unknown) {
  await act(async () => void action());
  await settleEffects();
}

export function settleEffects() {
  return advanceTime(SETTLE_MS);
}
