import { ENDPOINTS, PROTOCOL_VERSION, type Endpoint } from '@village-planner/domain/wire';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../service/api-error.ts';

function rejectVersion(version: number): never {
  const code = version < PROTOCOL_VERSION ? 'CLIENT_TOO_OLD' : 'SERVER_TOO_OLD';
  throw new ApiError(code, `The server's protocol version needs the prefix /v${PROTOCOL_VERSION}.`);
}

/** Answers the versioned endpoints at the paths of every other protocol version. */
export function registerVersionMismatchRoutes(app: FastifyInstance): void {
  for (const { method, path, versionPrefix } of Object.values<Endpoint>(ENDPOINTS)) {
    if (!versionPrefix) continue;
    app.route<{ Params: { version: string } }>({
      method,
      url: `/v:version(^\\d+)${path}`,
      handler: ({ params }) => rejectVersion(Number(params.version)),
    });
    // Version 1 had no prefix. Its apps take a code that they do not know for a network failure,
    // so they keep their worlds and their outbox.
    if (versionPrefix === 'required')
      app.route({ method, url: path, handler: () => rejectVersion(1) });
  }
}
