import { parseArgs } from 'node:util';
import { spawnExpo } from '../tools/expo-cli.ts';
import { prepareDevProject } from './expo-project.ts';
import { startDevBackend } from './server/index.ts';

const STORAGE_DESCRIPTIONS = {
  postgresql: 'the real server on the PostgreSQL database at DATABASE_URL',
  memory: 'in memory, emptied on exit; set DATABASE_URL to use PostgreSQL',
};

const { values } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    'server-port': { type: 'string', default: '0' },
    lan: { type: 'boolean', default: false },
  },
});

const backend = await startDevBackend({
  databaseUrl: process.env.DATABASE_URL as string | undefined,
  host: values.lan ? '0.0.0.0' : '127.0.0.1',
  port: Number(values['server-port']),
}).catch((error: unknown) => {
  console.error(`The backend did not start: ${String(error)}`);
  console.error('Check --server-port and DATABASE_URL. Without DATABASE_URL it runs in memory.');
  process.exit(1);
});

console.log(`Village Planner: open http://localhost:${values.port}`);
console.log(`Backend: ${backend.url} (${STORAGE_DESCRIPTIONS[backend.storage]})`);
console.log('Sign-in: a stand-in for Apple, where each name is an account');
if (values.lan) console.warn('Anyone on this network can sign in to this backend as anyone.');

// Lazy bundling must stay on: with EXPO_NO_METRO_LAZY, Metro does not serve SQLite's web worker.
const expo = spawnExpo(
  await prepareDevProject({ EXPO_PUBLIC_DEV_SERVER_URL: backend.url }),
  ['start', values.lan ? '--lan' : '--localhost', '--port', values.port],
  'inherit',
);
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  void backend.close();
});
