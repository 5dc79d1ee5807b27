import { execFile } from 'node:child_process';
import { mkdir, mkdtemp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { fastifyStatic } from '@fastify/static';
import type { LaunchOptions } from '@playwright/test';
import { fastify } from 'fastify';

import { findChromium } from './findChromium';

const PREVIEW_PROJECT_DIRECTORY = path.join(__dirname, '../preview');

/** Exports call this host, which each browser maps to its own API port. One export serves all. */
export const API_HOST = 'api.localhost';

/** Exports the preview into a new directory, which the caller deletes. */
export async function exportPreview(): Promise<string> {
  const parentDirectory = path.join(PREVIEW_PROJECT_DIRECTORY, '.expo');
  await mkdir(parentDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(parentDirectory, 'export-'));
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '-p', 'web', '--output-dir', outputDirectory],
    {
      cwd: PREVIEW_PROJECT_DIRECTORY,
      env: {
        ...process.env,
        EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  return outputDirectory;
}

export async function servePreview(
  exportDirectory: string,
): Promise<{ url: string; close: () => Promise<void> }> {
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: exportDirectory, maxAge: '1h' });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}

export function createLaunchOptions(apiUrl: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP ${API_HOST} ${new URL(apiUrl).host}, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
      '--autoplay-policy=no-user-gesture-required',
      '--use-fake-device-for-media-stream',
    ],
  };
}
