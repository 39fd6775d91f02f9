import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { runExpo, type ExpoProject } from '../expo-cli.ts';

const SERVICE_WORKER_FILE_NAME = 'service-worker.js';
const MAX_PRECACHED_FILE_BYTES = 16 * 1024 * 1024;
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;
/** Navigations that the server answers itself. API calls are not navigations and never fall back. */
const SERVER_PATH_PATTERN =
  /^\/(auth|health|ready|privacy|terms|delete-account|support|\.well-known|openapi\.json|_expo|assets)([/?]|$)/;

/** The app registers the worker that this tag names, so Metro's dev server page has none. */
async function addServiceWorkerTag(outputDirectory: string): Promise<void> {
  const indexPath = path.join(outputDirectory, 'index.html');
  const tag = `<meta name="service-worker" content="/${SERVICE_WORKER_FILE_NAME}" />`;
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('</head>', `${tag}</head>`));
}

/** Writes a service worker that precaches every file in `outputDirectory`. */
export async function writeServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, SERVICE_WORKER_FILE_NAME),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default skips node_modules, which is part of the path of libraries' exported assets.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: CONTENT_HASH_PATTERN,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATH_PATTERN],
    // The first worker takes over the open page. A later one waits for the player's consent,
    // because its activation deletes the chunks of the version that is running.
    clientsClaim: true,
    skipWaiting: false,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(' ')}`);
}

/** Exports `project` for the web into `outputDirectory`, ready to run offline. */
export async function buildWebApp(project: ExpoProject, outputDirectory: string): Promise<void> {
  await runExpo(project, ['export', '--platform', 'web', '--output-dir', outputDirectory]);
  // This file describes native updates only.
  await rm(path.join(outputDirectory, 'metadata.json'), { force: true });
  await addServiceWorkerTag(outputDirectory);
  await writeServiceWorker(outputDirectory);
}
