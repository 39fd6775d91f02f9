import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

interface ExpoOptions {
  stdio: StdioOptions;
  env?: Record<string, string>;
}

/** Runs the Expo CLI on the dev project, without network access. */
export function spawnExpo(args: readonly string[], { stdio, env }: ExpoOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: import.meta.dirname,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
