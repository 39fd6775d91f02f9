import type { Op, OpInput } from './schemas.ts';

const IRREVERSIBLE_KINDS: readonly Op['kind'][] = ['world.create', 'world.delete', 'undo'];

/** The ops that take back one action's `ops`. */
export function createUndoOps(ops: readonly Pick<Op, 'id' | 'kind'>[]): OpInput<'undo'>[] {
  return ops
    .filter(({ kind }) => !IRREVERSIBLE_KINDS.includes(kind))
    .map(({ id }): OpInput<'undo'> => ({ kind: 'undo', args: { opId: id } }))
    .reverse();
}
