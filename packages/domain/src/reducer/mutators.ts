import type { OpNotice } from '../ops/outcome.ts';
import type { OpArgs, OpInput, OpKind } from '../ops/schemas.ts';
import type { OpContext } from './context.ts';
import { assignJob, releaseJobs } from './jobs.ts';
import {
  addLine,
  moveLine,
  putLine,
  removeLine,
  replaceLine,
  setLineTarget,
  updateLine,
} from './lines.ts';
import { createList, deleteList, updateList } from './lists.ts';
import {
  adjustStorage,
  collectToLine,
  collectToStorage,
  setLineHave,
  setStorageHave,
  storeSurplus,
  takeToLine,
  updateStorageItem,
} from './logging.ts';
import { restoreEvent } from './restore.ts';
import { createTask, updateTask } from './tasks.ts';
import { undoOp } from './undo.ts';
import { createWorld, deleteWorld, setPlanChoice, updateWorld } from './worlds.ts';

/** A mutator throws `OpRefusedError` to refuse, and may return a notice for the op's author. */
// eslint-disable-next-line @typescript-eslint/no-invalid-void-type
type Mutator<Kind extends OpKind> = (context: OpContext, args: OpArgs<Kind>) => OpNotice | void;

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
  'line.collect': collectToLine,
  'line.setHave': setLineHave,
  'line.take': takeToLine,
  'line.storeSurplus': storeSurplus,
  'line.remove': removeLine,
  'line.replace': replaceLine,
  'line.move': moveLine,
  'line.update': updateLine,
  'task.create': createTask,
  'task.update': updateTask,
  'storage.collect': collectToStorage,
  'storage.setHave': setStorageHave,
  'storage.adjust': adjustStorage,
  'storage.update': updateStorageItem,
  'job.assign': assignJob,
  'job.release': releaseJobs,
  'plan.choose': setPlanChoice,
  restore: restoreEvent,
  undo: undoOp,
};

export function runMutator<Kind extends OpKind>(
  context: OpContext,
  op: OpInput<Kind>,
): OpNotice | undefined {
  return MUTATORS[op.kind](context, op.args) ?? undefined;
}
