import path from 'node:path';
import { buildWebApp } from '../tools/web/build-web-app.ts';
import { prepareDevProject } from './expo-project.ts';
import { startDevBackend } from './server/index.ts';

export const WEB_EXPORT_DIRECTORY = path.join(import.meta.dirname, 'dist');

/** Writes the minified web build of the dev entry point. `REUSE_EXPORT=1` keeps the last one. */
export async function exportWebApp(): Promise<void> {
  if (process.env.REUSE_EXPORT === '1') return;
  await buildWebApp(await prepareDevProject(), WEB_EXPORT_DIRECTORY);
  // Later calls, in this process or its children, use this export.
  process.env.REUSE_EXPORT = '1';
}

/** Starts the dev backend on an ephemeral loopback port, where it also serves the last export. */
export function serveWebApp(databaseUrl?: string) {
  return startDevBackend({ databaseUrl, webDirectory: WEB_EXPORT_DIRECTORY });
}
