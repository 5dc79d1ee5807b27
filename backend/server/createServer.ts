import path from 'node:path';

import { fastify, type FastifyInstance, type FastifyRequest } from 'fastify';

import { registerCatalogueRoutes } from './catalogueRoutes';
import { registerMediaRoutes } from './mediaRoutes';
import { handleError, sendError } from './sendError';

const ALLOWED_METHODS = ['GET', 'HEAD'];
const REQUEST_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;

interface ServerOptions {
  storageDirectory: string;
  /** Receives one JSON line per event. Logging is off without it. */
  logStream?: { write(line: string): void };
}

export function createServer({ storageDirectory, logStream }: ServerOptions): FastifyInstance {
  const server = fastify({
    logger: logStream && {
      stream: logStream,
      // The default serializer logs the client's address and port.
      serializers: { req: ({ method, url }: FastifyRequest) => ({ method, url }) },
    },
    frameworkErrors: handleError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
  });

  server.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'access-control-allow-origin': '*', 'x-content-type-options': 'nosniff' });
    if (!ALLOWED_METHODS.includes(request.method)) {
      return sendError(reply.header('allow', ALLOWED_METHODS.join(', ')), 405);
    }
  });
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404));
  server.setErrorHandler(handleError);

  const routeOptions = { storageDirectory: path.resolve(storageDirectory) };
  server.register(registerCatalogueRoutes, routeOptions);
  server.register(registerMediaRoutes, routeOptions);
  return server;
}

/** Stops accepting connections, and closes those still open after `gracePeriodMs`. */
export async function closeServer(server: FastifyInstance, gracePeriodMs = 0): Promise<void> {
  // Otherwise a connection whose transfer finishes during shutdown stays open until the timer.
  server.server.keepAliveTimeout = 1;
  const timer = setTimeout(() => server.server.closeAllConnections(), gracePeriodMs);
  await server.close();
  clearTimeout(timer);
}
