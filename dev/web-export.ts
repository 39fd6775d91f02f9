import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { once } from 'node:events';
import path from 'node:path';
import { spawnExpo } from './expo-cli.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, 'dist');

/** Writes the minified web build of the dev entry point. `REUSE_EXPORT=1` keeps the last one. */
export async function exportWebApp(): Promise<void> {
  if (process.env.REUSE_EXPORT === '1') return;
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error(`expo export exited with code ${expo.exitCode}.`);
  // Later calls, in this process or its children, use this export.
  process.env.REUSE_EXPORT = '1';
}

/** Serves the last export on an ephemeral loopback port. */
export async function serveWebApp(): Promise<{ url: string; close: () => Promise<void> }> {
  const server = Fastify({ forceCloseConnections: true });
  // File names carry a content hash, and each run has a new origin.
  await server.register(fastifyStatic, { root: OUTPUT_DIRECTORY, maxAge: '1d', immutable: true });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
