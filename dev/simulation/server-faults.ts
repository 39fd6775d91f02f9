import type { OpEnvelope } from '@village-planner/domain';
import { SyncApiError, type SyncApi } from '@village-planner/mobile/src/data/sync/sync-api.ts';
import type { Sandbox } from './sandbox.ts';

/** The server's version, relative to the app's. `lacksStorageOps` has the same protocol. */
export const SERVER_VERSIONS = ['same', 'older', 'newer', 'lacksStorageOps'] as const;
export type ServerVersion = (typeof SERVER_VERSIONS)[number];

function renameStorageOp(op: OpEnvelope): OpEnvelope {
  return op.kind.startsWith('storage.') ? { ...op, kind: 'unknown' } : op;
}

/** The backend's API as a server that has `sandbox.serverVersion`, and may answer only some ops. */
export function createFaultyApi(sandbox: Sandbox): SyncApi {
  const { api } = sandbox.backend;

  async function sendVersionedRequest<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
    const { serverVersion } = sandbox;
    if (serverVersion !== 'older' && serverVersion !== 'newer') return sendRequest();
    const code = serverVersion === 'older' ? 'SERVER_TOO_OLD' : 'CLIENT_TOO_OLD';
    throw new SyncApiError({ code, message: 'Simulated version mismatch.' });
  }

  function selectReadOps(ops: OpEnvelope[]): OpEnvelope[] {
    if (sandbox.serverVersion === 'lacksStorageOps') {
      const renamedOps = ops.map(renameStorageOp);
      if (renamedOps.some((op) => !ops.includes(op))) sandbox.countEvent('unknownOp');
      return renamedOps;
    }
    const isPartial = ops.length > 1 && sandbox.drawFault('partialResults', 2);
    return isPartial ? ops.slice(0, sandbox.random.getInteger(1, ops.length - 1)) : ops;
  }

  return {
    ...api,
    listWorlds: (...args) => sendVersionedRequest(() => api.listWorlds(...args)),
    redeemInvite: (...args) => sendVersionedRequest(() => api.redeemInvite(...args)),
    syncWorld: (accessToken, worldId, request) =>
      sendVersionedRequest(() =>
        api.syncWorld(accessToken, worldId, { ...request, ops: selectReadOps(request.ops) }),
      ),
  };
}
