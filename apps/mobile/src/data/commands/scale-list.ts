import {
  LIMITS,
  type ListKind,
  type MaterialLine,
  type OpInput,
  type TaskLine,
} from '@village-planner/domain';

/** The greatest factor that keeps every target within `LIMITS.amount`. */
export function getMaxScaleFactor(lines: readonly MaterialLine[]): number {
  return Math.floor(LIMITS.amount / lines.reduce((max, { target }) => Math.max(max, target), 1));
}

export type ScaleOperation = 'multiply' | 'divide';

/** A division rounds up, so that a build never runs short. */
export function scaleTarget(target: number, operation: ScaleOperation, factor: number): number {
  return operation === 'multiply' ? target * factor : Math.ceil(target / factor);
}

export function createScaleOps(
  lines: readonly MaterialLine[],
  operation: ScaleOperation,
  factor: number,
): OpInput[] {
  return lines.flatMap(({ listId, itemId, target: oldTarget }): OpInput[] => {
    const target = scaleTarget(oldTarget, operation, factor);
    return target === oldTarget
      ? []
      : [{ kind: 'line.setTarget', args: { listId, itemId, target } }];
  });
}

interface ListCopy {
  listId: string;
  kind: ListKind;
  name: string;
  lines: readonly MaterialLine[];
  tasks: readonly TaskLine[];
  factor: number;
}

/** The copy keeps targets, titles and notes. Progress and jobs stay with the original. */
export function createDuplicateOps(
  { listId, kind, name, lines, tasks, factor }: ListCopy,
  createId: () => string,
): OpInput[] {
  const ops: OpInput[] = [{ kind: 'list.create', args: { listId, kind, name } }];
  for (const { itemId, target, note } of lines) {
    ops.push({ kind: 'line.put', args: { listId, itemId, target: target * factor } });
    if (note !== '') ops.push({ kind: 'line.update', args: { listId, itemId, note } });
  }
  for (const { title, note } of tasks) {
    const taskId = createId();
    ops.push({ kind: 'task.create', args: { listId, taskId, title } });
    if (note !== '') ops.push({ kind: 'task.update', args: { listId, taskId, note } });
  }
  return ops;
}
