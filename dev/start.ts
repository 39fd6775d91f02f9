import { parseArgs } from 'node:util';
import { spawnExpo } from './expo-cli.ts';

const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });

console.log(`Village Planner: open http://localhost:${values.port}`);

const expo = spawnExpo(['start', '--localhost', '--port', values.port], { stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
});
