import { type, type Type } from 'arktype';
import { rowSchemas } from '../rows/schemas.ts';
import { amountSchema, nameSchema, timestampSchema, uuidSchema } from '../validation/fields.ts';
import {
  accountSchema,
  appleCredentialSchema,
  browserSignInSchema,
  inviteSchema,
  sessionSchema,
  tokenSchema,
} from './account-schemas.ts';
import { WIRE_LIMITS } from './limits.ts';
import {
  cursorSchema,
  opResultSchema,
  snapshotChunkSchema,
  snapshotProgressSchema,
  syncRequestSchema,
  syncResponseSchema,
} from './sync-schemas.ts';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /**
   * Whether `path` takes the prefix `/v{PROTOCOL_VERSION}`. The version is part of the path so that
   * a server that predates it finds no route, and applies nothing.
   */
  versionPrefix?: 'required' | 'optional';
  params?: Type;
  query?: Type;
  body?: Type;
  response: Type;
}

/** An explicit body, so that a captive portal's status 200 is not taken for success. */
const acknowledgementSchema = type({ ok: 'true' });
const worldParamsSchema = type({ id: uuidSchema });
const refreshRequestSchema = type({ refreshToken: tokenSchema });
const typedInviteCodeSchema = type('string <= 64');
const lineOpFields = {
  lineId: uuidSchema,
  clientEventId: uuidSchema,
  /** Omitted: the time of arrival. */
  'at?': timestampSchema,
  /** Required only if two of the caller's worlds have a line with this id. */
  'worldId?': uuidSchema,
} as const;
/** The member who has the oldest job on the line. */
const claimFields = { claimedBy: uuidSchema.or('null') } as const;
const claimedLineSchema = rowSchemas.materialLines.merge(claimFields);
const lineOpResponseSchema = type({ result: opResultSchema, line: claimedLineSchema });

/** The JSON API. The server's routes, its OpenAPI document and the app's client derive from it. */
export const ENDPOINTS = {
  createNonce: { method: 'POST', path: '/auth/nonce', response: type({ nonce: tokenSchema }) },
  signInWithApple: {
    method: 'POST',
    path: '/auth/apple',
    body: appleCredentialSchema,
    response: sessionSchema,
  },
  startBrowserSignIn: {
    method: 'POST',
    path: '/auth/apple/start',
    body: type({ returnUrl: tokenSchema }),
    response: browserSignInSchema,
  },
  finishBrowserSignIn: {
    method: 'POST',
    path: '/auth/apple/finish',
    body: type({ code: tokenSchema, verifier: tokenSchema }),
    response: sessionSchema,
  },
  acceptAppleNotification: {
    method: 'POST',
    path: '/auth/apple/notifications',
    body: type({ payload: tokenSchema }),
    response: acknowledgementSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    body: refreshRequestSchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/signOut',
    body: refreshRequestSchema,
    response: acknowledgementSchema,
  },
  getAccount: { method: 'GET', path: '/account', response: accountSchema },
  renameAccount: {
    method: 'PATCH',
    path: '/account',
    body: type({ displayName: nameSchema }),
    response: accountSchema,
  },
  deleteAccount: { method: 'DELETE', path: '/account', response: acknowledgementSchema },
  listWorlds: {
    method: 'GET',
    path: '/worlds/mine',
    versionPrefix: 'optional',
    response: type({ worlds: rowSchemas.worlds.array() }),
  },
  uploadSnapshotChunk: {
    method: 'PUT',
    path: '/worlds/:id/snapshot',
    versionPrefix: 'required',
    params: worldParamsSchema,
    body: snapshotChunkSchema,
    response: snapshotProgressSchema,
  },
  syncWorld: {
    method: 'POST',
    path: '/worlds/:id/sync',
    versionPrefix: 'required',
    params: worldParamsSchema,
    body: syncRequestSchema,
    response: syncResponseSchema,
  },
  listLists: {
    method: 'GET',
    path: '/worlds/:id/lists',
    params: worldParamsSchema,
    response: type({ lists: rowSchemas.lists.array() }),
  },
  listLines: {
    method: 'GET',
    path: '/worlds/:id/lists/:listId/lines',
    params: worldParamsSchema.and({ listId: uuidSchema }),
    response: type({
      materialLines: claimedLineSchema.array(),
      taskLines: rowSchemas.taskLines.merge(claimFields).array(),
    }),
  },
  listActivity: {
    method: 'GET',
    path: '/worlds/:id/activity',
    params: worldParamsSchema,
    query: type({
      'limit?': type('string.integer.parse').to(
        type.number.atLeast(1).atMost(WIRE_LIMITS.eventsPerActivityPage),
      ),
      'cursor?': cursorSchema,
      /** Omitted: only logged amounts and completions. */
      'types?': '"all"',
    }),
    response: type({
      events: rowSchemas.activityEvents.array(),
      nextCursor: cursorSchema.or('null'),
    }),
  },
  applyDelta: {
    method: 'POST',
    path: '/lines/applyDelta',
    body: type({ ...lineOpFields, delta: amountSchema }),
    response: lineOpResponseSchema,
  },
  setHave: {
    method: 'POST',
    path: '/lines/setHave',
    body: type({ ...lineOpFields, have: amountSchema }),
    response: lineOpResponseSchema,
  },
  listMembers: {
    method: 'GET',
    path: '/worlds/:id/members',
    params: worldParamsSchema,
    response: type({ members: rowSchemas.members.array() }),
  },
  removeMember: {
    method: 'DELETE',
    path: '/worlds/:id/members/:userId',
    params: worldParamsSchema.and({ userId: uuidSchema }),
    response: acknowledgementSchema,
  },
  leaveWorld: {
    method: 'POST',
    path: '/worlds/:id/leave',
    params: worldParamsSchema,
    response: acknowledgementSchema,
  },
  listInvites: {
    method: 'GET',
    path: '/worlds/:id/invites',
    params: worldParamsSchema,
    response: type({ invites: inviteSchema.array() }),
  },
  createInvite: {
    method: 'POST',
    path: '/invites',
    body: type({ worldId: uuidSchema }),
    response: inviteSchema,
  },
  revokeInvite: {
    method: 'POST',
    path: '/invites/revoke',
    body: type({ worldId: uuidSchema, code: typedInviteCodeSchema }),
    response: acknowledgementSchema,
  },
  redeemInvite: {
    method: 'POST',
    path: '/invites/redeem',
    versionPrefix: 'optional',
    body: type({ code: typedInviteCodeSchema }),
    response: type({ world: rowSchemas.worlds }),
  },
} satisfies Record<string, Endpoint>;

type Endpoints = typeof ENDPOINTS;
type Infer<Schema> = Schema extends { infer: infer Value } ? Value : never;

export type EndpointName = keyof Endpoints;
export type EndpointInput<Name extends EndpointName> = {
  [Part in keyof Endpoints[Name] & ('params' | 'query' | 'body')]: Infer<Endpoints[Name][Part]>;
};
export type EndpointResponse<Name extends EndpointName> = Infer<Endpoints[Name]['response']>;
