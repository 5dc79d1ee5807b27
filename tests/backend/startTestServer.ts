import type { RequestOptions } from 'node:http';

import type { FastifyInstance } from 'fastify';

import { closeServer, createServer } from '@/backend/server/createServer';

import { sendRequest } from './sendRequest';
import { createTemporaryDirectory } from './temporaryDirectory';

const servers: FastifyInstance[] = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => closeServer(server))));

/** Starts the production server on loopback for the current test. */
export async function startTestServer(storageDirectory = createTemporaryDirectory()) {
  const logLines: string[] = [];
  const server = createServer({
    storageDirectory,
    logStream: { write: (line) => logLines.push(line) },
  });
  servers.push(server);
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  // The startup line holds the server's own address.
  logLines.length = 0;

  return {
    storageDirectory,
    logLines,
    request: (path: string, options?: RequestOptions) => sendRequest(origin, path, options),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
