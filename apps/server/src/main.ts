import { existsSync } from 'node:fs';
import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { AppleClient } from './auth/apple-client.ts';
import { createServer } from './create-server.ts';
import { openPostgresStorage } from './postgres/postgres-storage.ts';
import { readSettings, type Settings } from './settings.ts';
import type { Storage } from './storage.ts';

/** Deliberately not a setting: no configuration can make the server accept another issuer. */
const APPLE_ORIGIN = 'https://appleid.apple.com';
const WEB_DIRECTORY = join(import.meta.dirname, '../../mobile/dist');
const SHUTDOWN_TIMEOUT_MS = 10_000;

function getErrorMessage(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(getErrorMessage).join('; ');
  return error instanceof Error ? error.message : String(error);
}

async function openStorage(settings: Settings): Promise<Storage> {
  try {
    return await openPostgresStorage(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  } catch (cause) {
    throw new Error(`Cannot open the database at DATABASE_URL: ${getErrorMessage(cause)}`, {
      cause,
    });
  }
}

async function startServer(settings: Settings): Promise<void> {
  const webOrigins = new Set([settings.PUBLIC_URL, ...settings.WEB_ORIGINS]);
  const hasWebApp = existsSync(join(WEB_DIRECTORY, 'index.html'));
  const { app } = await createServer({
    storage: await openStorage(settings),
    apple: new AppleClient({
      origin: APPLE_ORIGIN,
      fetch,
      teamId: settings.APPLE_TEAM_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: settings.APPLE_PRIVATE_KEY,
      bundleId: settings.APPLE_BUNDLE_ID,
      servicesId: settings.APPLE_SERVICES_ID,
      encryptionSecret: settings.ENCRYPTION_SECRET,
      getPublicOrigin: () => settings.PUBLIC_URL,
    }),
    sessionSecret: settings.SESSION_SECRET,
    isWebOrigin: (origin) => webOrigins.has(origin),
    trustedProxies: settings.TRUSTED_PROXIES,
    webDirectory: hasWebApp ? WEB_DIRECTORY : undefined,
    supportEmail: settings.SUPPORT_EMAIL,
    appIdentity: {
      appleTeamId: settings.APPLE_TEAM_ID,
      appIdentifier: settings.APPLE_BUNDLE_ID,
      androidFingerprints: settings.ANDROID_CERT_FINGERPRINTS,
    },
    log: { level: settings.LOG_LEVEL },
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Shutting down after an uncaught error.');
    else app.log.info({ signal }, 'Shutting down.');
    await app.close();
  });
  if (!hasWebApp) app.log.warn('Serving the API alone. Run "npm run build" to add the web app.');
  if (!settings.SUPPORT_EMAIL) app.log.warn('Players cannot send reports. Set SUPPORT_EMAIL.');
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

try {
  await startServer(readSettings(process.env));
} catch (error) {
  console.error(getErrorMessage(error));
  process.exit(1);
}
