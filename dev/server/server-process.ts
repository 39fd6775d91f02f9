import { spawn } from 'node:child_process';
import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import type { Session } from '@village-planner/domain/wire';
import { createJwtCodec } from '@village-planner/server/auth/token-codec.ts';
import { openPostgresStorage } from '@village-planner/server/postgres/postgres-storage.ts';
import { STAND_IN_CLIENT } from './apple-stand-in.ts';
import { signInDirectly } from './direct-sign-in.ts';
import { createMemoryBackend } from './memory-backend.ts';

export const SERVER_ENTRY_PATH = fileURLToPath(
  new URL('../../apps/server/src/main.ts', import.meta.url),
);

/** Returns valid production settings with random secrets. Apple would accept none of them. */
export function createServerEnvironment(databaseUrl: string) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    NODE_ENV: 'production' as const,
    DATABASE_URL: databaseUrl,
    PORT: '0',
    PUBLIC_URL: 'https://village-planner.invalid',
    SESSION_SECRET: randomBytes(32).toString('base64'),
    ENCRYPTION_SECRET: randomBytes(32).toString('base64'),
    APPLE_TEAM_ID: STAND_IN_CLIENT.teamId,
    APPLE_KEY_ID: STAND_IN_CLIENT.keyId,
    APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    APPLE_BUNDLE_ID: STAND_IN_CLIENT.bundleId,
    APPLE_SERVICES_ID: STAND_IN_CLIENT.servicesId,
  };
}

export type ServerEnvironment = ReturnType<typeof createServerEnvironment>;

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves to the exit code, or to null if the signal killed the process. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

/** Runs the production entry point, as `npm start` does. */
export function startServerProcess(environment: ServerEnvironment): Promise<ServerProcess> {
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.once('exit', resolve));
  const stop: ServerProcess['stop'] = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exitCode;
  };

  return new Promise((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`The server exited with code ${code}.`)));
    const logLines = createInterface({ input: child.stdout });
    logLines.on('line', (line) => {
      const url = /Server listening at (http:[^"]+)/.exec(line)?.[1];
      if (url === undefined) return;
      logLines.close();
      child.stdout.resume();
      resolve({ url, pid: child.pid, stop });
    });
  });
}

/** The production server trusts only Apple, so these sessions are written to its database. */
export async function createServerSessions(
  environment: ServerEnvironment,
  count: number,
): Promise<Session[]> {
  const storage = await openPostgresStorage(environment.DATABASE_URL);
  try {
    const tokens = await createJwtCodec(environment.SESSION_SECRET);
    const context = { ...createMemoryBackend().context, store: storage.store, tokens };
    const sessions: Session[] = [];
    for (let index = 0; index < count; index++) {
      sessions.push(await signInDirectly(context, `Player ${index}`));
    }
    return sessions;
  } finally {
    await storage.close();
  }
}
