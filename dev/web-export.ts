import { once } from 'node:events';
import path from 'node:path';
import { spawnExpo } from './expo-cli.ts';
import { startDevBackend } from './server/index.ts';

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

/** Starts the dev backend on an ephemeral loopback port, where it also serves the last export. */
export function serveWebApp(databaseUrl?: string) {
  return startDevBackend({ databaseUrl, webDirectory: OUTPUT_DIRECTORY });
}
