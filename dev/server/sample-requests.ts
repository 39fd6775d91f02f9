import { randomUUID } from 'node:crypto';
import { getLineId } from '@village-planner/domain';
import {
  ENDPOINTS,
  getEndpointPath,
  type EndpointInput,
  type EndpointName,
} from '@village-planner/domain/wire';
import { QUARTZ } from './sample-world.ts';

interface SampleIds {
  worldId: string;
  listId: string;
  /** A collaborator of the world. */
  memberId: string;
  inviteCode: string;
}

/** Returns a well-formed input for every endpoint. Its tokens and one-time codes are not valid. */
export function createSampleInputs({ worldId, listId, memberId, inviteCode }: SampleIds): {
  [Name in EndpointName]: EndpointInput<Name>;
} {
  const params = { id: worldId };
  const lineId = getLineId(listId, QUARTZ);
  const collectArgs = { listId, itemId: QUARTZ, amount: 1 };
  const collectOp = { id: randomUUID(), kind: 'line.collect', args: collectArgs, at: Date.now() };
  return {
    createNonce: {},
    signInWithApple: { body: { identityToken: 'token', authorizationCode: 'code', fullName: 'A' } },
    startBrowserSignIn: { body: { returnUrl: 'villageplanner://sign-in' } },
    finishBrowserSignIn: { body: { code: 'code', verifier: 'verifier' } },
    acceptAppleNotification: { body: { payload: 'token' } },
    refreshSession: { body: { refreshToken: 'token' } },
    signOut: { body: { refreshToken: 'token' } },
    getAccount: {},
    renameAccount: { body: { displayName: 'Renamed' } },
    deleteAccount: {},
    listWorlds: {},
    uploadSnapshotChunk: {
      params,
      body: { uploadId: randomUUID(), chunkIndex: 0, chunkCount: 2, rows: {} },
    },
    syncWorld: { params, body: { cursor: null, ops: [collectOp], deviceTime: 0, pulledClock: 0 } },
    listLists: { params },
    listLines: { params: { ...params, listId } },
    listActivity: { params, query: { limit: 100 } },
    applyDelta: { body: { lineId, clientEventId: randomUUID(), delta: 1 } },
    setHave: { body: { lineId, clientEventId: randomUUID(), have: 1 } },
    listMembers: { params },
    removeMember: { params: { ...params, userId: memberId } },
    leaveWorld: { params },
    listInvites: { params },
    createInvite: { body: { worldId } },
    revokeInvite: { body: { worldId, code: inviteCode } },
    redeemInvite: { body: { code: inviteCode } },
  };
}

export interface RawInput {
  params?: Record<string, string>;
  query?: Record<string, string | number>;
  /** A string is sent as it is, and anything else as JSON. */
  body?: unknown;
}

/** Calls any endpoint, with none of the checks of the app's client. */
export async function sendRawRequest(
  serverUrl: string,
  name: EndpointName,
  { params = {}, query = {}, body }: RawInput,
  accessToken?: string,
  headers: Record<string, string> = {},
): Promise<{ status: number; body: unknown }> {
  const { method } = ENDPOINTS[name];
  const url = new URL(serverUrl);
  url.pathname = getEndpointPath(name).replace(/:(\w+)/g, (_match, key: string) =>
    String(params[key]),
  );
  for (const [key, value] of Object.entries(query)) url.searchParams.set(key, String(value));
  const response = await fetch(url, {
    method,
    headers: {
      ...(accessToken !== undefined && { Authorization: `Bearer ${accessToken}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
  return { status: response.status, body: (await response.json()) as unknown };
}
