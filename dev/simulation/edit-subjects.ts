import type { Op, RowSet } from '@village-planner/domain';
import type { Random } from './random.ts';

/** Few items, so that devices often edit the same line at once. */
const ITEM_IDS = ['minecraft:quartz', 'minecraft:stone', 'custom:Étoile'];

export interface EditContext {
  random: Random;
  /** What the device shows. */
  rows: RowSet;
  selfId: string;
  /** A list that random edits leave alone. */
  reservedListId?: string;
  /** The ops of each of the device's edits, oldest first. An undo takes the last edit off. */
  undoStack: Op[][];
}

/** Draws the rows and values that an edit may use. A row is undefined if the device shows none. */
export function drawEditSubjects(context: EditContext) {
  const { random, rows, reservedListId } = context;
  const lists = rows.lists
    .filter(({ id, deleted }) => !deleted && id !== reservedListId)
    .sort((left, right) => left.order - right.order);
  const list = random.pickOptionalItem(lists);
  const listId = list?.id ?? '';
  const lines = lists.flatMap(({ id }) =>
    rows.materialLines.filter((line) => line.listId === id && !line.removed),
  );
  const line = random.pickOptionalItem(lines.filter((candidate) => candidate.listId === listId));
  const tasks = rows.taskLines.filter((task) => task.listId === listId && !task.removed);
  const itemId = line && random.getBoolean() ? line.itemId : random.pickItem(ITEM_IDS);
  const otherItemId = random.pickItem(
    ITEM_IDS.filter((id) => id !== itemId && id !== line?.itemId),
  );
  const amount = random.getInteger(1, 64);
  const changes = [{ itemId: otherItemId, delta: random.getInteger(-40, 10) }];
  return {
    ...context,
    list,
    listId,
    otherList: random.pickOptionalItem(lists.filter(({ id }) => id !== listId)),
    lines,
    line,
    lineKey: line && { listId, itemId: line.itemId },
    task: random.pickOptionalItem(tasks),
    itemId,
    otherItemId,
    amount,
    text: `Text ${random.getInteger(1, 999)}`,
    changes,
    craft: random.getBoolean(0.3) ? { amount: random.getInteger(1, amount), changes } : undefined,
  };
}

export type EditSubjects = ReturnType<typeof drawEditSubjects>;
