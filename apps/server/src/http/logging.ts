import { LogController, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { ApiError } from '../service/api-error.ts';

export interface LogOptions {
  level: string;
  /** Standard output by default. */
  stream?: { write(line: string): void };
}

/** Omits the message of any error but an `ApiError`, because it can quote a request's values. */
function serializeError(error: unknown): {
  type: string;
  message: string;
  stack: string;
  [field: string]: unknown;
} {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: error instanceof ApiError ? error.message : '',
    stack: error.stack?.replace(error.message, '') ?? '',
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLoggingOptions(
  options: LogOptions,
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logger: {
      ...options,
      serializers: { err: serializeError, req: ({ method }) => ({ method }) },
    },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

/** Logs each request by its route pattern. The URL itself can hold an invite code or a search. */
export function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'Request completed.',
    );
    done();
  });
}
