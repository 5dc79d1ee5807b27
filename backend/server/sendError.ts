import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** The body is only the status text, so that no path or stack trace reaches a client. */
export function sendError(reply: FastifyReply, statusCode: number): FastifyReply {
  return reply
    .code(statusCode)
    .headers({ 'access-control-allow-origin': '*', 'cache-control': 'no-store' })
    .type('application/json')
    .send({ error: STATUS_CODES[statusCode] });
}

export function handleError(
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error(error);
  // A 416 error carries the Content-Range header.
  return sendError(reply.headers(error.headers ?? {}), statusCode);
}
