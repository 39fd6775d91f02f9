import { normalizeIP } from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {
  ENDPOINTS,
  errorResponseSchema,
  getEndpointPath,
  PROTOCOL_VERSION,
  type Endpoint,
  type EndpointName,
} from '@village-planner/domain/wire';
import type { Type } from 'arktype';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { ROUTES } from '../service/routes.ts';
import type { Service } from '../service/service.ts';
import { registerVersionMismatchRoutes } from './version-mismatch-routes.ts';

/** JSON Schema cannot express a predicate such as a length in graphemes, so it is left out. */
function convertToJsonSchema(schema: Type) {
  return schema.in.toJsonSchema({ dialect: null, fallback: { predicate: ({ base }) => base } });
}

function describeRoute(name: EndpointName): FastifySchema {
  const { params, query, body, response }: Endpoint = ENDPOINTS[name];
  const { access, summary } = ROUTES[name];
  return {
    operationId: name,
    summary,
    tags: [access],
    security: access === 'public' ? [] : [{ accessToken: [] }],
    params: params && convertToJsonSchema(params),
    querystring: query && convertToJsonSchema(query),
    body: body && convertToJsonSchema(body),
    response: {
      200: convertToJsonSchema(response),
      default: convertToJsonSchema(errorResponseSchema),
    },
  };
}

function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Village Planner API', version: String(PROTOCOL_VERSION) },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    // The JSON schemas only document. The service validates, with the arktype originals.
    transform: ({ url, schema }) => ({
      url,
      schema: schema?.operationId
        ? describeRoute(schema.operationId as EndpointName)
        : { hide: true },
    }),
  });
  app.get('/openapi.json', () => app.swagger());
}

function registerEndpoint(app: FastifyInstance, service: Service, name: EndpointName): void {
  const { method, path, versionPrefix }: Endpoint = ENDPOINTS[name];
  const handler = (request: FastifyRequest, reply: FastifyReply) => {
    reply.header('Cache-Control', 'no-store');
    return service.handleRequest(name, {
      accessToken: getBearerToken(request),
      // Reduces an IPv6 address to its /64 network, which one subscriber controls.
      address: normalizeIP(request.ip),
      params: request.params,
      query: request.query,
      body: request.body,
    });
  };
  const documentedUrl = versionPrefix === 'required' ? getEndpointPath(name) : path;
  app.route({ method, url: documentedUrl, schema: { operationId: name }, handler });
  if (versionPrefix === 'optional') app.route({ method, url: getEndpointPath(name), handler });
}

export async function registerApiRoutes(app: FastifyInstance, service: Service): Promise<void> {
  await registerOpenApi(app);
  for (const name of Object.keys(ENDPOINTS) as EndpointName[]) registerEndpoint(app, service, name);
  registerVersionMismatchRoutes(app);
}
