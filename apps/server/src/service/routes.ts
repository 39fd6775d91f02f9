import type { EndpointInput, EndpointName, EndpointResponse } from '@village-planner/domain/wire';
import { deleteAccount, getAccount, renameAccount } from './accounts.ts';
import { acceptAppleNotification } from './apple-notifications.ts';
import type { QueueContext } from './exchange-queue.ts';
import { createInvite, listInvites, redeemInvite, revokeInvite } from './invites.ts';
import { logToLine } from './line-ops.ts';
import { leaveWorld, removeMember } from './members.ts';
import { listActivity, listLines, listLists, listMembers, listWorlds } from './queries.ts';
import { refreshSession, revokeSession } from './sessions.ts';
import {
  createNonce,
  finishBrowserSignIn,
  signInWithApple,
  startBrowserSignIn,
} from './sign-in.ts';
import { uploadSnapshotChunk } from './snapshots.ts';

type Handler<Name extends EndpointName, Caller> = (
  context: QueueContext,
  request: EndpointInput<Name> & Caller,
) => Promise<EndpointResponse<Name>>;

/**
 * The service verifies the access token of every route that is not `public`. A handler checks
 * `member` and `owner` itself, under the world's lock; the authorization test holds it to that.
 */
export type Route<Name extends EndpointName> = { summary: string } & (
  | { access: 'public'; handle: Handler<Name, { address: string }> }
  | {
      access: 'account' | 'member' | 'owner';
      handle: Handler<Name, { address: string; userId: string }>;
    }
);

async function acknowledgeCompletion(action: Promise<void>): Promise<{ ok: true }> {
  await action;
  return { ok: true };
}

export const ROUTES: { [Name in EndpointName]: Route<Name> } = {
  createNonce: {
    access: 'public',
    summary: "Create a single-use nonce for Apple's native sign-in",
    handle: async (context, { address }) => ({ nonce: await createNonce(context, address) }),
  },
  signInWithApple: {
    access: 'public',
    summary: 'Exchange a native Apple credential for a session',
    handle: (context, { body }) => signInWithApple(context, body),
  },
  startBrowserSignIn: {
    access: 'public',
    summary: "Start Apple's browser sign-in",
    handle: (context, { address, body }) => startBrowserSignIn(context, address, body.returnUrl),
  },
  finishBrowserSignIn: {
    access: 'public',
    summary: 'Exchange a one-time code and its verifier for a session',
    handle: (context, { body }) => finishBrowserSignIn(context, body),
  },
  acceptAppleNotification: {
    access: 'public',
    summary:
      "Receive Apple's notice that a player disconnected the app or deleted their Apple Account",
    handle: (context, { body }) =>
      acknowledgeCompletion(acceptAppleNotification(context, body.payload)),
  },
  refreshSession: {
    access: 'public',
    summary: 'Exchange a refresh token for new tokens',
    handle: (context, { body }) => refreshSession(context, body.refreshToken),
  },
  signOut: {
    access: 'public',
    summary: 'Revoke the session of a refresh token',
    handle: (context, { body }) => acknowledgeCompletion(revokeSession(context, body.refreshToken)),
  },
  getAccount: {
    access: 'account',
    summary: "Get the caller's account",
    handle: (context, { userId }) => getAccount(context, userId),
  },
  renameAccount: {
    access: 'account',
    summary: 'Change the name that other members see',
    handle: (context, { userId, body }) => renameAccount(context, userId, body.displayName),
  },
  deleteAccount: {
    access: 'account',
    summary: "Delete the account, erase its name and revoke Apple's tokens",
    handle: (context, { userId }) => acknowledgeCompletion(deleteAccount(context, userId)),
  },
  listWorlds: {
    access: 'account',
    summary: "List the caller's worlds",
    handle: async (context, { userId }) => ({ worlds: await listWorlds(context, userId) }),
  },
  uploadSnapshotChunk: {
    access: 'account',
    summary: 'Upload one chunk of a world that is being shared',
    handle: (context, { userId, params, body }) =>
      uploadSnapshotChunk(context, userId, params.id, body),
  },
  syncWorld: {
    access: 'member',
    summary: 'Send ops, and receive their outcomes and the changed rows',
    handle: ({ exchangeQueue }, { userId, params, body }) =>
      exchangeQueue.runExchange(params.id, { ...body, userId }),
  },
  listLists: {
    access: 'member',
    summary: "List a world's lists",
    handle: async (context, { userId, params }) => ({
      lists: await listLists(context, userId, params.id),
    }),
  },
  listLines: {
    access: 'member',
    summary: "List a list's material lines and tasks",
    handle: (context, { userId, params }) => listLines(context, userId, params.id, params.listId),
  },
  listActivity: {
    access: 'member',
    summary: "List one page of a world's activity, newest first",
    handle: (context, { userId, params, query }) => listActivity(context, userId, params.id, query),
  },
  applyDelta: {
    access: 'member',
    summary: 'Add a collected amount to a line, once for each clientEventId',
    handle: (context, { userId, body }) =>
      logToLine(context, userId, body, { mode: 'collected', amount: body.delta }),
  },
  setHave: {
    access: 'member',
    summary: 'Set the total held of a line, once for each clientEventId',
    handle: (context, { userId, body }) =>
      logToLine(context, userId, body, { mode: 'total', amount: body.have }),
  },
  listMembers: {
    access: 'member',
    summary: "List a world's present members",
    handle: async (context, { userId, params }) => ({
      members: await listMembers(context, userId, params.id),
    }),
  },
  removeMember: {
    access: 'owner',
    summary: "Remove a member, and revoke the world's invites",
    handle: (context, { userId, params }) =>
      acknowledgeCompletion(removeMember(context, userId, params.id, params.userId)),
  },
  leaveWorld: {
    access: 'member',
    summary: 'Leave a world',
    handle: (context, { userId, params }) =>
      acknowledgeCompletion(leaveWorld(context, userId, params.id)),
  },
  listInvites: {
    access: 'owner',
    summary: 'List the invites that can still be redeemed',
    handle: async (context, { userId, params }) => ({
      invites: await listInvites(context, userId, params.id),
    }),
  },
  createInvite: {
    access: 'owner',
    summary: 'Create an invite that is valid for 7 days',
    handle: (context, { userId, body }) => createInvite(context, userId, body.worldId),
  },
  revokeInvite: {
    access: 'owner',
    summary: 'Revoke an invite',
    handle: (context, { userId, body }) =>
      acknowledgeCompletion(revokeInvite(context, userId, body.worldId, body.code)),
  },
  redeemInvite: {
    access: 'account',
    summary: 'Join a world with an invite code',
    handle: async (context, { body, ...caller }) => ({
      world: await redeemInvite(context, caller, body.code),
    }),
  },
};
