import {
  canRestoreEvent,
  createLineLogOp,
  LOCAL_MEMBER_ID,
  type Op,
  type OpInput,
  type OpKind,
} from '@village-planner/domain';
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
  'line.take': 2,
  'line.storeSurplus': 1,
  'line.move': 1,
  'line.remove': 2,
  'line.replace': 2,
  'line.update': 2,
  'task.create': 2,
  'task.update': 4,
  'storage.collect': 3,
  'storage.setHave': 2,
  'storage.adjust': 1,
  'storage.update': 1,
  'job.assign': 2,
  'job.release': 1,
  restore: 2,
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
  const setMode = random.pickItem(['total', 'missing', 'done'] as const);
  const craft = random.getBoolean(0.3)
    ? { amount, changes: [{ itemId: pickOtherItem(itemId), delta: random.getInteger(-40, 10) }] }
    : undefined;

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
      return line && createLineLogOp(line, { mode: 'collected', amount }, craft);
    case 'line.setHave':
      return line && createLineLogOp(line, { mode: setMode, amount }, craft);
    case 'line.take':
      return lineKey && { kind, args: { ...lineKey, amount } };
    case 'line.move': {
      const newList = pickOptional(lists.filter(({ id }) => id !== listId));
      return lineKey && newList && { kind, args: { ...lineKey, newListId: newList.id } };
    }
    case 'line.storeSurplus':
    case 'line.remove':
      return lineKey && { kind, args: lineKey };
    case 'line.replace':
      return lineKey && { kind, args: { ...lineKey, newItemId: pickOtherItem(lineKey.itemId) } };
    case 'line.update':
      return lineKey && { kind, args: { ...lineKey, note: text } };
    case 'task.create':
      return { kind, args: { listId, taskId: random.createId(), title: text } };
    case 'task.update': {
      const task = pickOptional(device.readTable('taskLines').filter(isInList));
      const fields = { title: text, done: random.getBoolean(), removed: random.getBoolean(0.3) };
      const changes = pickFields(random, { ...fields, note: text });
      return task && { kind, args: { listId, taskId: task.id, ...changes } };
    }
    case 'storage.collect':
      return { kind, args: { itemId, amount, ...(craft && { craft }) } };
    case 'storage.setHave':
      return { kind, args: { itemId, have: amount } };
    case 'storage.adjust':
      return { kind, args: { itemId, delta: -amount } };
    case 'storage.update':
      return { kind, args: { itemId, note: text } };
    case 'job.assign': {
      const memberId = device.readTable('replicas')[0]?.accountId ?? LOCAL_MEMBER_ID;
      return lineKey && { kind, args: { ...lineKey, taskId: null, memberId, amount } };
    }
    case 'job.release':
      return lineKey && { kind, args: { ...lineKey, taskId: null } };
    case 'restore': {
      const event = pickOptional(device.readWorld(worldId).activityEvents.filter(canRestoreEvent));
      return event && { kind, args: { eventId: event.id } };
    }
    case 'plan.choose':
      return { kind, args: { subject: 'recipe', choice: random.getBoolean(0.8) ? text : null } };
    case 'undo': {
      const op = pickOptional(previousOps.slice(-4));
      return op && { kind, args: { opId: op.id } };
    }
  }
}
