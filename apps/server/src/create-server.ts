import { randomBytes } from 'node:crypto';
import compress from '@fastify/compress';
import { WIRE_LIMITS } from '@village-planner/domain/wire';
import { fastify, type FastifyInstance } from 'fastify';
import type { AppleClient } from './auth/apple-client.ts';
import { createJwtCodec } from './auth/token-codec.ts';
import { registerApiRoutes } from './http/api-routes.ts';
import { registerAppLinkRoutes, type AppIdentity } from './http/app-links.ts';
import { registerAppleCallbackRoute } from './http/apple-callback-route.ts';
import { sendErrorResponse } from './http/error-handler.ts';
import { registerLiveRoute } from './http/live-connections.ts';
import { createLoggingOptions, registerRequestLog, type LogOptions } from './http/logging.ts';
import { registerPageRoutes } from './http/pages/page-routes.ts';
import { registerSecurityHeaders } from './http/security-headers.ts';
import { registerWebApp, rejectUnknownUrl } from './http/web-app.ts';
import { ApiError } from './service/api-error.ts';
import type { ServiceContext } from './service/context.ts';
import { HOUR_MS } from './service/durations.ts';
import { SERVICE_LIMITS, type ServiceLimits } from './service/limits.ts';
import { deleteExpiredData } from './service/retention.ts';
import { createService } from './service/service.ts';
import type { Storage } from './storage.ts';

const REQUEST_TIMEOUT_MS = 120_000;
/** Above a busy world's usual sync response, which takes longer to compress than to produce. */
const COMPRESSION_THRESHOLD_BYTES = 32_000;
/** How long requests in progress may take to finish at shutdown. */
const DRAIN_TIMEOUT_MS = 5_000;

interface ServerServices {
  /** The server closes it on shutdown. */
  storage: Storage;
  apple: AppleClient;
  sessionSecret: string;
  isWebOrigin: (origin: string) => boolean;
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
  /** The exported web app. Omitted: the API alone. */
  webDirectory?: string;
  /** Where players send questions and reports. */
  supportEmail?: string;
  /** Omitted: invite links open the web app only. */
  appIdentity?: AppIdentity;
  log: LogOptions;
  limits?: ServiceLimits;
  getTime?: () => number;
}

function registerHealthRoutes(app: FastifyInstance, storage: Storage): void {
  app.get('/health', { logLevel: 'warn' }, () => ({ ok: true }));
  app.get('/ready', { logLevel: 'warn' }, async () => {
    if (await storage.isReady()) return { ok: true };
    throw new ApiError('UNAVAILABLE', 'The database is unavailable.');
  });
}

function scheduleRetention(app: FastifyInstance, context: ServiceContext): void {
  const timer = setInterval(() => {
    deleteExpiredData(context).catch((error: unknown) =>
      app.log.error({ err: error }, 'Deletion of expired data failed.'),
    );
  }, HOUR_MS);
  app.addHook('onClose', () => clearInterval(timer));
}

function registerConnectionDraining(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', () => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('Connection', 'close');
    done();
  });
}

/** The caller starts the server with `app.listen()` and stops it with `app.close()`. */
export async function createServer(
  services: ServerServices,
): Promise<{ app: FastifyInstance; context: ServiceContext }> {
  const { storage, isWebOrigin, trustedProxies = [], webDirectory } = services;
  const context: ServiceContext = {
    store: storage.store,
    apple: services.apple,
    tokens: await createJwtCodec(services.sessionSecret),
    limits: services.limits ?? SERVICE_LIMITS,
    publishNotification: (notification) => storage.notifications.publishNotification(notification),
    isWebOrigin,
    getTime: services.getTime ?? Date.now,
    getRandomBytes: randomBytes,
  };

  const app = fastify({
    ...createLoggingOptions(services.log),
    bodyLimit: WIRE_LIMITS.requestBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: sendErrorResponse,
  });
  app.setErrorHandler(sendErrorResponse);
  app.addHook('onClose', () => storage.close());
  registerRequestLog(app);
  registerConnectionDraining(app);
  scheduleRetention(app, context);

  await registerSecurityHeaders(app, isWebOrigin);
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: COMPRESSION_THRESHOLD_BYTES,
    globalDecompression: false,
  });
  await registerLiveRoute(app, context, storage.notifications);
  if (webDirectory === undefined) app.setNotFoundHandler(rejectUnknownUrl);
  else await registerWebApp(app, webDirectory);
  await registerApiRoutes(app, createService(context));
  await app.register(registerAppleCallbackRoute, { context });
  registerPageRoutes(app, services.supportEmail);
  if (services.appIdentity) registerAppLinkRoutes(app, services.appIdentity);
  registerHealthRoutes(app, storage);
  return { app, context };
}
