import {
  createCopyChecker,
  LOCAL_MEMBER_ID,
  SnapshotError,
  type SnapshotConverter,
  type World,
} from '@village-planner/domain';
import type { ParseResult } from '@village-planner/domain/validation';
import type { PickedFile } from '../../platform/file-types.ts';
import { BackupRefusedError, type BackupRefusal } from './backup-format.ts';
import { parseBackup, type BackupChunk, type BackupContent } from './parse-backup.ts';

export type Backup = BackupContent & { worlds: World[] };

/** Checks the references and the limits of one world's chunks. */
class WorldChecker {
  readonly world: World;
  private readonly selfMemberId: string;
  private readonly converter: SnapshotConverter;
  private readonly memberIds = new Set<string>();
  private readonly lineIds = new Set<string>();

  constructor(world: World, selfMemberId: string) {
    this.world = world;
    this.selfMemberId = selfMemberId;
    this.converter = createCopyChecker(world.id);
  }

  checkChunk({ selfMemberId, ...chunk }: BackupChunk): void {
    this.converter.convertChunk(chunk);
    for (const { userId } of chunk.members ?? []) this.memberIds.add(userId);
    for (const { id } of [...(chunk.materialLines ?? []), ...(chunk.taskLines ?? [])]) {
      if (this.lineIds.has(id)) throw new BackupRefusedError('damaged');
      this.lineIds.add(id);
    }
  }

  /** Call after the last chunk. */
  hasValidSelfMemberId(): boolean {
    const { world, selfMemberId } = this;
    if (!world.shared) return selfMemberId === LOCAL_MEMBER_ID;
    // Until a first share has been pulled back, the device has no owner or member row for the player.
    return world.ownerId === null
      ? selfMemberId !== LOCAL_MEMBER_ID
      : this.memberIds.has(selfMemberId);
  }
}

async function checkWorlds({ visitChunks }: BackupContent): Promise<World[]> {
  const checkers: WorldChecker[] = [];
  await visitChunks((chunk) => {
    const { worlds = [], selfMemberId } = chunk;
    if (worlds.length !== (selfMemberId ? 1 : 0)) throw new BackupRefusedError('damaged');
    if (worlds[0] && selfMemberId) checkers.push(new WorldChecker(worlds[0], selfMemberId));
    const checker = checkers.at(-1);
    if (!checker) throw new BackupRefusedError('damaged');
    checker.checkChunk(chunk);
  });
  if (!checkers.every((checker) => checker.hasValidSelfMemberId()))
    throw new BackupRefusedError('damaged');
  return checkers.map(({ world }) => world);
}

/** Checks the whole file, so that `restoreBackup` accepts whatever this accepts. */
export async function readBackup(file: PickedFile): Promise<ParseResult<Backup, BackupRefusal>> {
  try {
    const content = await parseBackup(file);
    return { ok: true, value: { ...content, worlds: await checkWorlds(content) } };
  } catch (error) {
    if (error instanceof BackupRefusedError) return { ok: false, reason: error.reason };
    if (error instanceof SnapshotError) return { ok: false, reason: 'damaged' };
    throw error;
  }
}
