import { ENDPOINTS, type Endpoint, type EndpointName } from './endpoints.ts';

/** Increment it with any change to ops, rows, outcomes or error codes. */
export const PROTOCOL_VERSION = 2;

/** The path at which the app calls an endpoint, with its `:name` parameters unfilled. */
export function getEndpointPath(name: EndpointName): string {
  const { path, versionPrefix }: Endpoint = ENDPOINTS[name];
  return versionPrefix ? `/v${PROTOCOL_VERSION}${path}` : path;
}
