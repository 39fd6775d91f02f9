import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export interface ExpoProject {
  directory: string;
  /** Added to this process's environment. An undefined value removes the variable. */
  env?: Record<string, string | undefined>;
}

export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile');

export function resolveExpoBinary(projectDirectory: string, name: 'cli' | 'autolinking'): string {
  return createRequire(path.join(projectDirectory, 'package.json')).resolve(`expo/bin/${name}`);
}

/** Starts the project's Expo CLI without network access. */
export function spawnExpo(
  { directory, env }: ExpoProject,
  args: readonly string[],
  stdio: StdioOptions,
): ChildProcess {
  return spawn(process.execPath, [resolveExpoBinary(directory, 'cli'), ...args], {
    cwd: directory,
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

/** Runs an Expo CLI command to completion and returns its standard output. */
export async function runExpo(project: ExpoProject, args: readonly string[]): Promise<string> {
  const expo = spawnExpo(project, args, ['ignore', 'pipe', 'inherit']);
  let output = '';
  expo.stdout?.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  await once(expo, 'close');
  if (expo.exitCode !== 0) {
    throw new Error(`"expo ${args.join(' ')}" exited with code ${expo.exitCode}.\n${output}`);
  }
  return output;
}
