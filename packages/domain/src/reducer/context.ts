import { OpRefusedError } from '../ops/outcome.ts';
import type { List, World } from '../rows/schemas.ts';
import type { WorkingSet } from './working-set.ts';

/** What a mutator knows besides its arguments. */
export interface OpContext {
  rows: WorkingSet;
  opId: string;
  at: number;
  seq: number;
  actorId: string;
}

export function requireWorld({ rows }: OpContext): World {
  const world = rows.getRow('worlds', rows.worldId);
  if (!world || world.deleted) throw new OpRefusedError('GONE');
  return world;
}

export function requireList({ rows }: OpContext, listId: string): List {
  const list = rows.getRow('lists', listId);
  if (!list || list.deleted) throw new OpRefusedError('GONE');
  return list;
}
