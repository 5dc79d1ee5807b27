import { createContentApi } from '@/api/contentApi';
import { startStandInServer, type StandInServer } from '@/dev/server/standInServer';
import { MemoryFiles } from '@/dev/standIns/memoryFiles';

import { TestApp } from './TestApp';

const servers: StandInServer[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

export async function fetchBytes(url: string, signal?: AbortSignal) {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`${url} must respond with 2xx, received ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Creates a fresh installation whose API client and downloads use a stand-in server on loopback. */
export async function createSocketApp(storageDirectory?: string) {
  const server = await startStandInServer({ storageDirectory });
  servers.push(server);
  return { server, app: new TestApp(createContentApi(server.url), new MemoryFiles(fetchBytes)) };
}
