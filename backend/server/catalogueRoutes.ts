import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { sendError } from './sendError';
import { getCatalogueFile } from '../storage/layout';
import { readManifest } from '../storage/readStorage';

/** Every request reads the manifest, so a new version is served without a restart. */
export async function registerCatalogueRoutes(
  server: FastifyInstance,
  { storageDirectory }: { storageDirectory: string },
): Promise<void> {
  await server.register(fastifyStatic, {
    root: storageDirectory,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    // Last-Modified cannot distinguish two versions published within one second; the ETag can.
    lastModified: false,
  });

  server.get('/catalogue/manifest', async (request, reply) => {
    const manifest = await readManifest(storageDirectory);
    if (!manifest) return sendError(reply, 503);

    const etag = `"${manifest.version}"`;
    reply.headers({ etag, 'cache-control': 'no-cache' });
    return request.headers['if-none-match']?.includes(etag) ? reply.code(304).send() : manifest;
  });

  server.route({
    // Fastify's implicit HEAD route would read the whole file and discard it.
    method: ['GET', 'HEAD'],
    url: '/catalogue',
    handler: async (_request, reply) => {
      const manifest = await readManifest(storageDirectory);
      if (!manifest) return sendError(reply, 503);

      return reply.header('cache-control', 'no-cache').sendFile(getCatalogueFile(manifest.version));
    },
  });

  server.get('/health', async (_request, reply) => {
    const manifest = await readManifest(storageDirectory);
    if (!manifest) return sendError(reply, 503);

    reply.header('cache-control', 'no-store');
    return { status: 'ok', version: manifest.version };
  });
}
