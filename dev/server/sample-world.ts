import { randomUUID } from 'node:crypto';
import {
  applyOp,
  LOCAL_MEMBER_ID,
  WorkingSet,
  type OpInput,
  type WorldSnapshot,
} from '@village-planner/domain';
import { splitSnapshot } from '@village-planner/domain/wire';
import type { SyncApi } from '../../apps/mobile/src/data/sync/sync-api.ts';

export const QUARTZ = 'minecraft:quartz';

/** Returns a local world with one project list, on which `ops` have been applied. */
export function createSampleSnapshot(listId: string, ops: OpInput[]): WorldSnapshot {
  const settings = {
    name: 'Survival',
    icon: QUARTZ,
    theme: 'plains',
    enabledPacks: ['minecraft'],
    gameVersion: '1.21.1',
  };
  const allOps: OpInput[] = [
    { kind: 'world.create', args: settings },
    { kind: 'list.create', args: { listId, kind: 'project', name: 'Town hall' } },
    ...ops,
  ];
  const rows = new WorkingSet(randomUUID());
  for (const [seq, op] of allOps.entries()) {
    const outcome = applyOp(
      rows,
      { ...op, id: randomUUID(), at: seq },
      { actorId: LOCAL_MEMBER_ID, seq },
    );
    if (outcome.status === 'refused') throw new Error(`${op.kind} was refused: ${outcome.reason}.`);
  }
  const {
    worlds: [world],
    counterEntries,
    ...tables
  } = rows.getChangedRows();
  if (!world) throw new Error('world.create produced no row.');
  return { world, ...tables };
}

export async function uploadSnapshot(
  api: SyncApi,
  accessToken: string,
  snapshot: WorldSnapshot,
): Promise<void> {
  const chunks = splitSnapshot(snapshot);
  const upload = { uploadId: randomUUID(), chunkCount: chunks.length };
  for (const [chunkIndex, rows] of chunks.entries()) {
    await api.uploadSnapshotChunk(accessToken, snapshot.world.id, { ...upload, chunkIndex, rows });
  }
}
