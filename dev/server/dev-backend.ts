import { networkInterfaces } from 'node:os';
import { createServer } from '@village-planner/server/create-server.ts';
import type { LogOptions } from '@village-planner/server/http/logging.ts';
import { openPostgresStorage } from '@village-planner/server/postgres/postgres-storage.ts';
import type { ServiceLimits } from '@village-planner/server/service/limits.ts';
import type { NotificationListener, Storage } from '@village-planner/server/storage.ts';
import { AppleStandIn } from './apple-stand-in.ts';
import { signInDirectly } from './direct-sign-in.ts';
import { MemoryStore } from './memory-store.ts';

/** Constant, so that sessions survive a restart. The production server rejects it as too short. */
export const DEV_SESSION_SECRET = 'development';

interface DevBackendOptions {
  /** Omitted: data is kept in memory. */
  databaseUrl?: string;
  /** Anyone who can reach this address can sign in as anyone. */
  host?: string;
  port?: number;
  webDirectory?: string;
  trustedProxies?: string[];
  log?: LogOptions;
  limits?: ServiceLimits;
  getTime?: () => number;
}

function createMemoryStorage(): Storage {
  let listener: NotificationListener | undefined;
  return {
    store: new MemoryStore(),
    notifications: {
      publishNotification: (notification) => listener?.onNotification(notification),
      setListener: (newListener) => (listener = newListener),
    },
    isReady: () => Promise.resolve(true),
    close: () => Promise.resolve(),
  };
}

/** Returns the name under which a device reaches a server that listens on `host`. */
function getPublicHostname(host: string): string {
  if (host !== '0.0.0.0') return host;
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? '127.0.0.1';
}

/** Starts the real server with the Apple stand-in as its Apple client. */
export async function startDevBackend({
  databaseUrl,
  host = '127.0.0.1',
  port = 0,
  log = { level: 'error' },
  ...serverOptions
}: DevBackendOptions = {}) {
  const storage = databaseUrl ? await openPostgresStorage(databaseUrl) : createMemoryStorage();
  const publicHostname = getPublicHostname(host);
  const webHostnames = [publicHostname, 'localhost', '127.0.0.1'];
  const apple = new AppleStandIn();
  await apple.listen(host, publicHostname);

  const getUrl = (): string => `http://${publicHostname}:${new URL(app.listeningOrigin).port}`;
  const { app, context } = await createServer({
    ...serverOptions,
    storage,
    apple: apple.createClient(getUrl),
    sessionSecret: DEV_SESSION_SECRET,
    supportEmail: 'support@village-planner.example',
    isWebOrigin: (origin) =>
      URL.canParse(origin) && webHostnames.includes(new URL(origin).hostname),
    log,
  });
  const close = async () => {
    await app.close();
    await apple.close();
  };
  try {
    await app.listen({ host, port });
  } catch (error) {
    await close();
    throw error;
  }

  return {
    url: getUrl(),
    storage: databaseUrl ? ('postgresql' as const) : ('memory' as const),
    app,
    apple,
    context,
    signIn: (name: string) => signInDirectly(context, name),
    close,
  };
}
