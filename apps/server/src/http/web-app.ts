import { resolve } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../service/api-error.ts';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_FILE_PATH = /[.-][0-9a-f]{32}(@[\d.]+x)?\.\w+$/;
const ASSET_URL = /^\/(_expo|assets)\//;

function isAppNavigation({ method, headers, url }: FastifyRequest): boolean {
  const acceptsHtml = headers.accept?.includes('text/html') ?? false;
  return (method === 'GET' || method === 'HEAD') && acceptsHtml && !ASSET_URL.test(url);
}

function sendIndexPage(reply: FastifyReply): FastifyReply {
  return reply.header('Vary', 'Accept').sendFile('index.html');
}

export function rejectUnknownUrl(): never {
  throw new ApiError('NOT_FOUND', 'No route or file matches the method and URL.');
}

/** Serves the exported web app in `directory`. Call it before the API routes are registered. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  await app.register(staticFiles, {
    root: resolve(directory),
    cacheControl: false,
    setHeaders(reply, path) {
      const isImmutable = HASHED_FILE_PATH.test(path);
      reply.header(
        'Cache-Control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  // A screen and an API route can share a path, as /worlds/:id/activity does.
  app.addHook('onRequest', (request, reply, done) => {
    if (isAppNavigation(request) && request.routeOptions.schema?.operationId) sendIndexPage(reply);
    else done();
  });
  app.setNotFoundHandler((request, reply) =>
    isAppNavigation(request) ? sendIndexPage(reply) : rejectUnknownUrl(),
  );
}
