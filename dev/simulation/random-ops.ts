import { createLogOp, type Op, type OpInput, type OpKind } from '@village-planner/domain';
import type { Device } from './device.ts';
import type { Random } from './random.ts';

/** Few items, so that devices often edit the same line at once. */
const ITEM_IDS = ['minecraft:quartz', 'minecraft:stone', 'custom:Étoile'];

/** `world.create` starts every run, and `world.delete` ends some. */
const OP_WEIGHTS = {
  'world.update': 2,
  'list.create': 1,
  'list.update': 1,
  'list.delete': 1,
  'line.add': 6,
  'line.put': 2,
  'line.setTarget': 2,
  'line.collect': 12,
  'line.setHave': 6,
  'line.remove': 2,
  'line.replace': 2,
  'line.update': 2,
  'task.create': 2,
  'task.update': 4,
  'stock.collect': 3,
  'stock.setHave': 2,
  'plan.choose': 1,
  undo: 5,
} satisfies Record<Exclude<OpKind, 'world.create' | 'world.delete'>, number>;

export const OP_KINDS = ['world.create', 'world.delete', ...Object.keys(OP_WEIGHTS)];

interface EditContext {
  random: Random;
  device: Device;
  worldId: string;
  /** A list that random edits leave alone. */
  reservedListId: string;
  /** The device's own ops, oldest first. */
  previousOps: readonly Op[];
}

/** Returns about half of the fields. */
function pickFields<Fields extends object>(random: Random, fields: Fields): Partial<Fields> {
  const entries = Object.entries(fields).filter(() => random.getBoolean());
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Returns an edit of what the device shows, or undefined if it shows nothing that fits the kind. */
export function createRandomOp(context: EditContext): OpInput | undefined {
  const { random, device, worldId, reservedListId, previousOps } = context;
  const pickOptional = <Item>(items: readonly Item[]) =>
    items.length > 0 ? random.pickItem(items) : undefined;

  const lists = device
    .readTable('lists')
    .filter((list) => list.worldId === worldId && !list.deleted && list.id !== reservedListId);
  const listId = pickOptional(lists)?.id ?? '';
  const kind = lists.length === 0 ? 'list.create' : random.pickWeightedKey(OP_WEIGHTS);
  const isInList = (row: { listId: string }) => row.listId === listId;
  const line = pickOptional(device.readTable('materialLines').filter(isInList));
  const lineKey = line && { listId, itemId: line.itemId };
  const itemId = random.pickItem(ITEM_IDS);
  const pickOtherItem = (excludedId: string) =>
    random.pickItem(ITEM_IDS.filter((id) => id !== excludedId));
  const amount = random.getInteger(1, 64);
  const text = `Text ${random.getInteger(1, 999)}`;
  const annotations = { note: text, claimed: random.getBoolean() };
  const setMode = random.pickItem(['total', 'missing', 'done'] as const);
  const stock = { listId, itemId, target: 64, have: 0 };
  const stockChanges = random.getBoolean(0.3)
    ? [{ itemId: pickOtherItem(itemId), delta: random.getInteger(-40, 10) }]
    : [];

  switch (kind) {
    case 'world.update': {
      const theme = random.pickItem(['plains', 'desert', 'nether']);
      const settings = { name: text, theme, icon: itemId, preferStonecutter: random.getBoolean() };
      return { kind, args: pickFields(random, settings) };
    }
    case 'list.create':
      return { kind, args: { listId: random.createId(), kind: 'project', name: text } };
    case 'list.update':
      return { kind, args: { listId, ...pickFields(random, { name: text, order: amount }) } };
    case 'list.delete':
      return random.getBoolean(0.5) ? { kind, args: { listId } } : undefined;
    case 'line.add':
      return { kind, args: { listId, itemId, amount } };
    case 'line.put':
      return { kind, args: { listId, itemId, target: 72, initialHave: amount } };
    case 'line.setTarget':
      return lineKey && { kind, args: { ...lineKey, target: amount * 2 } };
    case 'line.collect':
      return line && createLogOp('line', line, { mode: 'collected', amount }, stockChanges);
    case 'line.setHave':
      return line && createLogOp('line', line, { mode: setMode, amount }, stockChanges);
    case 'line.remove':
      return lineKey && { kind, args: lineKey };
    case 'line.replace':
      return lineKey && { kind, args: { ...lineKey, newItemId: pickOtherItem(lineKey.itemId) } };
    case 'line.update':
      return lineKey && { kind, args: { ...lineKey, ...pickFields(random, annotations) } };
    case 'task.create':
      return { kind, args: { listId, taskId: random.createId(), title: text } };
    case 'task.update': {
      const task = pickOptional(device.readTable('taskLines').filter(isInList));
      const fields = { title: text, done: random.getBoolean(), removed: random.getBoolean(0.3) };
      const changes = pickFields(random, { ...fields, ...annotations });
      return task && { kind, args: { listId, taskId: task.id, ...changes } };
    }
    case 'stock.collect':
      return createLogOp('stock', stock, { mode: 'collected', amount }, stockChanges);
    case 'stock.setHave':
      return createLogOp('stock', stock, { mode: setMode, amount }, stockChanges);
    case 'plan.choose':
      return { kind, args: { subject: 'recipe', choice: random.getBoolean(0.8) ? text : null } };
    case 'undo': {
      const op = pickOptional(previousOps.slice(-4));
      return op && { kind, args: { opId: op.id } };
    }
  }
}
