import {
  ENDPOINTS,
  type Endpoint,
  type EndpointInput,
  type EndpointName,
  type EndpointResponse,
} from '@village-planner/domain/wire';
import { type } from 'arktype';
import { ApiError } from './api-error.ts';
import type { ServiceContext } from './context.ts';
import { ExchangeQueue } from './exchange-queue.ts';
import { RequestRateLimiter } from './request-rate.ts';
import { ROUTES, type Route } from './routes.ts';
import { requireSession, verifyAccessToken } from './sessions.ts';

/** A request as a transport received it, not yet authenticated or validated. */
interface RawRequest {
  accessToken: string | undefined;
  /** The caller's network address, for rate limits. */
  address: string;
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface Service {
  /** Rejects with an `ApiError`, unless the server has a fault. */
  handleRequest<Name extends EndpointName>(
    name: Name,
    request: RawRequest,
  ): Promise<EndpointResponse<Name>>;
}

function parseInput<Name extends EndpointName>(name: Name, request: RawRequest) {
  const endpoint: Endpoint = ENDPOINTS[name];
  const input: Record<string, unknown> = {};
  for (const part of ['params', 'query', 'body'] as const) {
    const value = endpoint[part]?.(request[part]);
    if (value instanceof type.errors) {
      // arktype's own message would quote the invalid value.
      const path = [part, ...(value.issues[0]?.path ?? [])].join('.');
      throw new ApiError('INVALID_REQUEST', `${path} is missing or invalid.`);
    }
    input[part] = value;
  }
  return input as EndpointInput<Name>;
}

/** Creates the whole API, independent of any transport and of the kind of store. */
export function createService(serviceContext: ServiceContext): Service {
  const context = { ...serviceContext, exchangeQueue: new ExchangeQueue(serviceContext) };
  const rateLimiter = new RequestRateLimiter(context);
  return {
    async handleRequest<Name extends EndpointName>(name: Name, request: RawRequest) {
      const route: Route<Name> = ROUTES[name];
      const { address } = request;
      if (route.access === 'public') {
        return route.handle(context, { ...parseInput(name, request), address });
      }
      const claims = await verifyAccessToken(context, request.accessToken);
      const { userId } = claims;
      rateLimiter.requireCapacity(userId);
      await requireSession(context, claims);
      // Counted only now, so that a revoked token cannot use up the account's requests.
      rateLimiter.countRequest(userId);
      return route.handle(context, { ...parseInput(name, request), address, userId });
    },
  };
}
