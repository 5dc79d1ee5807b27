import type { IncomingHttpHeaders } from 'node:http';

import { closeServer, createServer } from '@/backend/server/createServer';

import { type Fault, installFaults } from './faults';
import { FIXTURE_STORAGE_DIRECTORY } from '../fixture/readFixture';

interface RecordedRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
}

export interface StandInServer {
  /** `http://127.0.0.1:<port>`, without a trailing slash. */
  url: string;
  /** Every request so far, faulted ones included, in order of arrival. */
  requests: RecordedRequest[];
  /** Replaces the active faults and restarts their skip counts. `[]` restores normal service. */
  setFaults(faults: Fault[]): void;
  close(): Promise<void>;
}

interface StandInOptions {
  /** Defaults to a free port. */
  port?: number;
  storageDirectory?: string;
}

/** Starts the production server, by default over the fixture, with switchable faults. */
export async function startStandInServer({
  port = 0,
  storageDirectory = FIXTURE_STORAGE_DIRECTORY,
}: StandInOptions = {}): Promise<StandInServer> {
  const server = createServer({ storageDirectory });
  const setFaults = installFaults(server);

  // A listener on the HTTP server also sees the requests that Fastify rejects before its hooks.
  const requests: RecordedRequest[] = [];
  server.server.prependListener('request', ({ method = '', url = '', headers }) => {
    requests.push({ method, url, headers });
  });

  const url = await server.listen({ host: '127.0.0.1', port });
  return { url, requests, setFaults, close: () => closeServer(server) };
}
