import { randomUUID } from 'node:crypto';
import {
  applyOps,
  LOCAL_MEMBER_ID,
  type OpInput,
  type RowSource,
  type WorldSnapshot,
} from '@village-planner/domain';
import { splitSnapshot } from '@village-planner/domain/wire';
import type { SyncApi } from '../../apps/mobile/src/data/sync/sync-api.ts';

export const QUARTZ = 'minecraft:quartz';

const EMPTY_SOURCE: RowSource = {
  fetchRows: () => Promise.resolve({}),
  fetchRowsByField: () => Promise.resolve([]),
  fetchEntriesInRanges: () => Promise.resolve([]),
};

/** Returns a local world with one project list, on which `ops` have been applied. */
export async function createSampleSnapshot(listId: string, ops: OpInput[]): Promise<WorldSnapshot> {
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
  const { outcomes, changedRows } = await applyOps(
    EMPTY_SOURCE,
    randomUUID(),
    allOps.map((op, seq) => ({ ...op, id: randomUUID(), at: seq, seq, actorId: LOCAL_MEMBER_ID })),
  );
  const refusal = outcomes.find((outcome) => outcome.status === 'refused');
  if (refusal) throw new Error(`An op was refused with reason ${refusal.reason}.`);
  const { counterEntries, fieldEdits, ...snapshot } = changedRows;
  return snapshot;
}

export async function uploadSnapshot(
  api: SyncApi,
  accessToken: string,
  snapshot: WorldSnapshot,
): Promise<void> {
  const [world] = snapshot.worlds;
  if (!world) throw new Error('snapshot.worlds is empty.');
  const chunks = splitSnapshot(snapshot);
  const upload = { uploadId: randomUUID(), chunkCount: chunks.length };
  for (const [chunkIndex, rows] of chunks.entries()) {
    await api.uploadSnapshotChunk(accessToken, world.id, { ...upload, chunkIndex, rows });
  }
}
