import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { type ContentPaths, DEFAULT_CONTENT_PATHS } from '@/backend/publisher/contentPaths';
import { closeServer, createServer } from '@/backend/server/createServer';

import { type DevContent, loadDevContent } from './devContent';
import { updateDevStorage } from './devStorage';
import { installOnDemandSynthesis } from './onDemandSynthesis';
import { readFixtureCatalogue } from '../fixture/readFixture';

const DEV_STORAGE_DIRECTORY = path.join(__dirname, '../../.cache/dev-storage');

export interface DevApiOptions {
  host: string;
  port: number;
  fixtureOnly?: boolean;
  storageDirectory?: string;
  contentPaths?: ContentPaths;
  logWarning?(message: string): void;
}

export interface DevApi {
  port: number;
  dialogueCount: number;
  close(): Promise<void>;
}

/** Starts the production server over the unpublished library, synthesizing clips on demand. */
export async function startDevApi({
  host,
  port,
  fixtureOnly = false,
  storageDirectory = DEV_STORAGE_DIRECTORY,
  contentPaths = DEFAULT_CONTENT_PATHS,
  logWarning = console.warn,
}: DevApiOptions): Promise<DevApi> {
  const { catalogue, library }: DevContent = fixtureOnly
    ? { catalogue: readFixtureCatalogue() }
    : await loadDevContent(contentPaths, logWarning);
  await updateDevStorage(storageDirectory, catalogue);

  const server = createServer({ storageDirectory });
  if (library) installOnDemandSynthesis(server, { library, storageDirectory, logWarning });
  await server.listen({ host, port });

  return {
    port: (server.server.address() as AddressInfo).port,
    dialogueCount: catalogue.dialogues.length,
    close: () => closeServer(server),
  };
}
