import { getLineCraft, solvePlan } from '@village-planner/catalog/planner';
import {
  createLineLogOp,
  getRemaining,
  isComplete,
  type Job,
  type MaterialLine,
  type OpInput,
  type TaskLine,
} from '@village-planner/domain';
import { observeMaterialLines } from '../store/queries/lines.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import { observeSpareAmounts } from '../store/queries/storage.ts';
import type { Store } from '../store/store.ts';
import { loadPlan } from './load-plan.ts';

/** Several lines of one list. */
export interface SelectedLines {
  materials: readonly MaterialLine[];
  tasks: readonly TaskLine[];
}

const DONE_ENTRY = { mode: 'done' } as const;

function createTaskRemovalOp({ listId, id: taskId }: TaskLine): OpInput {
  return { kind: 'task.update', args: { listId, taskId, removed: true } };
}

export function createRemovalOps({ materials, tasks }: SelectedLines): OpInput[] {
  return [
    ...materials.map(({ listId, itemId }): OpInput => ({
      kind: 'line.remove',
      args: { listId, itemId },
    })),
    ...tasks.map(createTaskRemovalOp),
  ];
}

/** A task is created anew in `newListId`, unticked, with its note and jobs. */
export function createTransferOps(
  { materials, tasks }: SelectedLines,
  newListId: string,
  jobs: readonly Job[],
  createId: () => string,
): OpInput[] {
  const ops = materials.map(({ listId, itemId }): OpInput => ({
    kind: 'line.move',
    args: { listId, itemId, newListId },
  }));
  for (const task of tasks) {
    const key = { listId: newListId, taskId: createId() };
    ops.push({ kind: 'task.create', args: { ...key, title: task.title } });
    if (task.note !== '') ops.push({ kind: 'task.update', args: { ...key, note: task.note } });
    for (const { memberId } of jobs.filter(({ subjectId }) => subjectId === task.id)) {
      ops.push({ kind: 'job.assign', args: { ...key, itemId: null, memberId, amount: null } });
    }
    ops.push(createTaskRemovalOp(task));
  }
  return ops;
}

/** Each line's craft counts only the spare items that the lines before it have left. */
async function loadMaterialDoneOps(store: Store, openLines: readonly MaterialLine[]) {
  if (!openLines[0]) return [];
  const { worldId, listId } = openLines[0];
  const spare = new Map(await fetchQueryValue(observeSpareAmounts(store, worldId)));
  if (spare.size === 0) return openLines.map((line) => createLineLogOp(line, DONE_ENTRY));

  const listLines = await fetchQueryValue(observeMaterialLines(store, listId));
  const doneLineIds = new Set<string>();
  const ops: OpInput[] = [];
  let plan = await loadPlan(store, { worldId, listIds: [listId] });
  for (const line of openLines) {
    const craft = getLineCraft(plan, line, DONE_ENTRY);
    ops.push(createLineLogOp(line, DONE_ENTRY, craft));
    doneLineIds.add(line.id);
    if (!craft && !spare.has(line.itemId)) continue;

    const take = { itemId: line.itemId, delta: -getRemaining(line) };
    for (const { itemId, delta } of [take, ...(craft?.changes ?? [])]) {
      const amount = (spare.get(itemId) ?? 0) + delta;
      if (amount > 0) spare.set(itemId, amount);
      else spare.delete(itemId);
    }
    const lines = listLines.filter(({ id }) => !doneLineIds.has(id));
    plan = solvePlan(plan.graph, lines, new Map(spare));
  }
  return ops;
}

/** Mark done for each open line, in order. Call it inside the write. */
export async function loadDoneOps(store: Store, selected: SelectedLines): Promise<OpInput[]> {
  const openLines = selected.materials.filter((line) => !isComplete(line));
  const openTasks = selected.tasks.filter(({ done }) => !done);
  return [
    ...(await loadMaterialDoneOps(store, openLines)),
    ...openTasks.map(({ listId, id: taskId }): OpInput => ({
      kind: 'task.update',
      args: { listId, taskId, done: true },
    })),
  ];
}
