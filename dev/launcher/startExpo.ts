import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { ExpoCommand } from './expoCommands';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const STOP_TIMEOUT_MS = 5_000;

// Without EXPO_OFFLINE, Expo CLI fails at startup when it cannot reach its servers. The caller's
// environment overrides these, so `EXPO_OFFLINE=0 npm run dev` uses an Expo account.
const DEFAULT_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

// Expo's dev server calls Promise.withResolvers on every reload, and Node 20 lacks it.
const NODE_ARGUMENTS = ['--require', require.resolve('core-js/modules/es.promise.with-resolvers')];

export interface ExpoProcess {
  /** Resolves when the process exits normally, and rejects when it fails. */
  exited: Promise<void>;
  stop(): Promise<void>;
}

export function startExpo({ name, args, environment, inheritsTerminal }: ExpoCommand): ExpoProcess {
  const child = spawn(
    process.execPath,
    [...NODE_ARGUMENTS, require.resolve('expo/bin/cli'), ...args],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...environment },
      stdio: inheritsTerminal ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    },
  );
  for (const input of [child.stdout, child.stderr]) {
    if (!input) continue;
    createInterface({ input }).on('line', (line) => {
      if (line.trim()) console.log(`[${name}] ${line}`);
    });
  }

  const exited = once(child, 'exit').then(([exitCode, signal]) => {
    if (exitCode === 0 || signal === 'SIGINT' || signal === 'SIGTERM') return;
    throw new Error(`The ${name} Expo process exited with ${signal ?? `code ${exitCode}`}`);
  });

  async function stopProcess(): Promise<void> {
    child.kill('SIGTERM');
    const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await Promise.allSettled([exited]);
    clearTimeout(timer);
  }
  return { exited, stop: stopProcess };
}
