import { ENDPOINTS } from '@village-planner/domain/wire';

/** Calls an endpoint with no client-side checks. A string `body` is sent as it is. */
export async function sendRawRequest(serverUrl, name, input, accessToken, headers = {}) {
  const { method, path } = ENDPOINTS[name];
  const { params, query, body } = input;
  const url = new URL(
    path.replace(/:(\w+)/g, (_match, key) =>
      encodeURIComponent(String(params[key]).toWellFormed()),
    ),
    serverUrl,
  );
  url.search = new URLSearchParams(query).toString();
  const response = await fetch(url, {
    method,
    headers: {
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}
