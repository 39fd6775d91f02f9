import type { OpArgs, OpKind, OpNotice, RefusalReason } from '@village-planner/domain';
import type { Journal, LineKey, Stamp } from './journal.ts';

/** What the model remembers of an applied op. */
export interface OpRecord {
  actorId: string;
  /** False for an op from before the first share. */
  hasHistory: boolean;
  isUndone: boolean;
  restoredBy?: OpRecord;
  /** Present if the op's event can be restored, and null if its event is of another type. */
  restore?: ((context: Context) => void) | null;
  /** True for the op that removed a live line without a successor. */
  isRemoval?: boolean;
  /** Whether other ops' fields or lines now depend on the op. */
  hasDependents?: () => boolean;
}

export interface Membership {
  ownerId: string | null | undefined;
  memberIds: readonly string[];
}

export interface Context extends Stamp, Membership {
  journal: Journal;
  record: OpRecord;
  recordsByOpId: ReadonlyMap<string, OpRecord>;
}

/** A rule refuses before it changes anything. */
export type Rules<Kind extends OpKind = OpKind> = {
  // eslint-disable-next-line @typescript-eslint/no-invalid-void-type
  [Member in Kind]: (context: Context, args: OpArgs<Member>) => OpNotice | void;
};

export class RefusalError extends Error {}

export function refuseUnless(condition: unknown, reason: RefusalReason): asserts condition {
  if (!condition) throw new RefusalError(reason);
}

export function getLineKey({ listId, itemId }: LineKey): string {
  return `line ${listId} ${itemId}`;
}

export function isListDeleted({ journal }: Context, listId: string): boolean {
  return journal.getFields(`list ${listId}`).deleted !== false;
}

/** Refuses the op unless the list is not deleted and the entity `key`, if any, exists. */
export function requireInList(context: Context, listId: string, key?: string): void {
  const exists = key === undefined || context.journal.hasEntity(key);
  refuseUnless(exists && !isListDeleted(context, listId), 'GONE');
}
