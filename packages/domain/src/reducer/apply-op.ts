import { OpRefusedError, type OpOutcome } from '../ops/outcome.ts';
import type { Op, OpArgs, OpInput, OpKind } from '../ops/schemas.ts';
import { requireList, requireWorld, type OpContext } from './context.ts';
import { addLine, putLine, removeLine, replaceLine, setLineTarget, updateLine } from './lines.ts';
import { createList, deleteList, updateList } from './lists.ts';
import { getCollectEffect, getSetHaveEffect, logToLine, logToStock } from './logging.ts';
import { getOpListId } from './read-set.ts';
import { createTask, updateTask } from './tasks.ts';
import { undoOp } from './undo.ts';
import type { WorkingSet } from './working-set.ts';
import { createWorld, deleteWorld, setPlanChoice, updateWorld } from './worlds.ts';

/** A mutator throws `OpRefusedError` to refuse, and returns an outcome only to add a notice. */
// eslint-disable-next-line @typescript-eslint/no-invalid-void-type
type Mutator<Kind extends OpKind> = (context: OpContext, args: OpArgs<Kind>) => OpOutcome | void;

const MUTATORS: { [Kind in OpKind]: Mutator<Kind> } = {
  'world.create': createWorld,
  'world.update': updateWorld,
  'world.delete': deleteWorld,
  'list.create': createList,
  'list.update': updateList,
  'list.delete': deleteList,
  'line.add': addLine,
  'line.put': putLine,
  'line.setTarget': setLineTarget,
  'line.collect': (context, args) => logToLine(context, args, getCollectEffect(args)),
  'line.setHave': (context, args) => logToLine(context, args, getSetHaveEffect(args)),
  'line.remove': removeLine,
  'line.replace': replaceLine,
  'line.update': updateLine,
  'task.create': createTask,
  'task.update': updateTask,
  'stock.collect': (context, args) => logToStock(context, args, getCollectEffect(args)),
  'stock.setHave': (context, args) => logToStock(context, args, getSetHaveEffect(args)),
  'plan.choose': setPlanChoice,
  undo: undoOp,
};

function runMutator<Kind extends OpKind>(context: OpContext, op: OpInput<Kind>): OpOutcome {
  return MUTATORS[op.kind](context, op.args) ?? { status: 'applied' };
}

/**
 * The reducer that devices and the server share. A refused op leaves `rows` unchanged.
 * The caller validates `op`, applies each op id once, and passes an increasing `seq`.
 */
export function applyOp(
  rows: WorkingSet,
  op: Op,
  { actorId, seq }: { actorId: string; seq: number },
): OpOutcome {
  const context: OpContext = { rows, opId: op.id, at: op.at, seq, actorId };
  try {
    if (op.kind !== 'world.create') requireWorld(context);
    const listId = getOpListId(op);
    if (listId !== undefined && op.kind !== 'list.create') requireList(context, listId);
    return rows.runAtomically(() => runMutator(context, op));
  } catch (error) {
    if (error instanceof OpRefusedError) return { status: 'refused', reason: error.reason };
    throw error;
  }
}
