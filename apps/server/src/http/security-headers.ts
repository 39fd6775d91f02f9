import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'none'"],
  // SQLite runs as WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  workerSrc: ["'self'"],
  // React Native for Web creates its style sheets at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'"],
  // A picked file is read through its blob URL.
  connectSrc: ["'self'", 'blob:'],
  manifestSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const PREFLIGHT_MAX_AGE_SECONDS = 7_200;

export async function registerSecurityHeaders(
  app: FastifyInstance,
  isWebOrigin: (origin: string) => boolean,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    // The sign-in popup must keep its opener while it visits Apple and returns.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(cors, {
    origin: (origin, callback) => callback(null, origin !== undefined && isWebOrigin(origin)),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
