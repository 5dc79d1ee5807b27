import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { sendError } from '@/backend/server/sendError';

export const FAULT_KINDS = ['delay', 'error', 'drop', 'html'] as const;

/** Longer than the app's 10 s manifest timeout. */
export const DEFAULT_DELAY_MS = 15_000;

const LOGIN_PAGE = '<!doctype html><title>Wi-Fi login</title><h1>Sign in to use this network</h1>';

export interface Fault {
  /** Matches the start of the URL, so `/catalogue` also matches `/catalogue/manifest`. */
  pathPrefix: string;
  /**
   * - `delay`: responds normally after `delayMs`.
   * - `error`: responds with status 500.
   * - `drop`: closes the connection halfway through the body.
   * - `html`: responds with status 200 and a captive portal's login page.
   */
  kind: (typeof FAULT_KINDS)[number];
  delayMs?: number;
  /** The number of matching requests that are served normally before the fault starts. */
  skipCount?: number;
}

/** Resolves early when the connection closes, so that no timer outlives the server. */
function delayReply(reply: FastifyReply, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, delayMs);
    reply.raw.once('close', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Declares the full Content-Length, then sends half of the body and closes the connection. */
async function truncateBody(reply: FastifyReply, payload: string | Readable): Promise<Readable> {
  const body = typeof payload === 'string' ? Buffer.from(payload) : await buffer(payload);
  reply.headers({ 'content-length': body.length, connection: 'close' });
  return Readable.from([body.subarray(0, Math.floor(body.length / 2))]);
}

/** Adds the fault hooks to `server` and returns the function that replaces the active faults. */
export function installFaults(server: FastifyInstance): (faults: Fault[]) => void {
  let activeFaults: (Fault & { matchCount: number })[] = [];
  const droppedRequests = new WeakSet<FastifyRequest>();

  server.addHook('onRequest', async (request, reply) => {
    const matches = activeFaults.filter(({ pathPrefix }) => request.url.startsWith(pathPrefix));
    for (const match of matches) match.matchCount += 1;
    const dueFaults = matches.filter(({ matchCount, skipCount = 0 }) => matchCount > skipCount);

    // Faults apply in list order, so a delay can precede another kind.
    for (const { kind, delayMs = DEFAULT_DELAY_MS } of dueFaults) {
      if (kind === 'delay') await delayReply(reply, delayMs);
      if (kind === 'drop') droppedRequests.add(request);
      if (kind === 'error') return sendError(reply, 500);
      if (kind === 'html') {
        return reply.header('cache-control', 'no-store').type('text/html').send(LOGIN_PAGE);
      }
    }
  });
  server.addHook<string | Readable | undefined>('onSend', async (request, reply, payload) =>
    payload && droppedRequests.has(request) ? truncateBody(reply, payload) : payload,
  );

  return (faults) => {
    activeFaults = faults.map((fault) => ({ ...fault, matchCount: 0 }));
  };
}
