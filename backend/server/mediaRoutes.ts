import { realpath } from 'node:fs/promises';
import path from 'node:path';

import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { hasErrorCode } from '../errors';
import { sendError } from './sendError';
import { MEDIA_DIRECTORY } from '../storage/layout';

/** Slash-separated segments, none of which is empty or starts with a dot. */
const AUDIO_KEY_PATTERN = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

/** @fastify/static follows symbolic links, so containment is checked on the resolved paths. */
async function isInsideMediaDirectory(mediaDirectory: string, audioKey: string): Promise<boolean> {
  if (!AUDIO_KEY_PATTERN.test(audioKey)) return false;

  try {
    const [resolvedDirectory, resolvedPath] = await Promise.all([
      realpath(mediaDirectory),
      realpath(path.join(mediaDirectory, audioKey)),
    ]);
    return resolvedPath.startsWith(resolvedDirectory + path.sep);
  } catch (error) {
    if (hasErrorCode(error, 'ENOENT', 'ENOTDIR', 'ELOOP', 'ENAMETOOLONG')) return false;
    throw error;
  }
}

export async function registerMediaRoutes(
  server: FastifyInstance,
  { storageDirectory }: { storageDirectory: string },
): Promise<void> {
  const mediaDirectory = path.join(storageDirectory, MEDIA_DIRECTORY);

  // An audio key contains a hash of the clip's inputs, so its content never changes.
  await server.register(fastifyStatic, {
    root: mediaDirectory,
    serve: false,
    index: false,
    immutable: true,
    maxAge: '365d',
    suppressWarning: true,
  });

  server.route<{ Params: { '*': string } }>({
    method: ['GET', 'HEAD'],
    url: '/media/*',
    handler: async (request, reply) => {
      const audioKey = request.params['*'];
      if (!(await isInsideMediaDirectory(mediaDirectory, audioKey))) return sendError(reply, 404);

      return reply.sendFile(audioKey);
    },
  });
}
