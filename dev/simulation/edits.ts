import {
  canRestoreEvent,
  createCraftOps,
  createGatherOps,
  createLineLogOp,
  createTakeOps,
  createUndoOps,
  distributeAmount,
  getSpareAmounts,
  type JobSubject,
  type OpInput,
} from '@village-planner/domain';
import type { EditSubjects } from './edit-subjects.ts';

const PACK_VERSIONS = [
  { packId: 'create', gameVersions: ['1.20.1', '1.21.1'] },
  { packId: 'mekanism', gameVersions: ['1.20.1', '1.21.1', '26.2'] },
  { packId: 'recent', gameVersions: ['26.2'] },
];

/** Undefined if the device shows nothing that fits the edit. */
type Edit = (subjects: EditSubjects) => OpInput | OpInput[] | undefined;

function distributeToLines({ lines, amount }: EditSubjects, itemId: string) {
  const itemLines = lines.filter((line) => line.itemId === itemId);
  return distributeAmount(amount, itemLines);
}

function drawJobSubject({ random, lineKey, task, itemId }: EditSubjects): JobSubject {
  if (lineKey && random.getBoolean(0.7)) return { ...lineKey, taskId: null };
  return task && random.getBoolean()
    ? { listId: task.listId, itemId: null, taskId: task.id }
    : { listId: null, itemId, taskId: null };
}

/** Each edit is one action of a player, with the ops that the app makes for it. */
export const EDITS = {
  settings({ random, text, itemId }) {
    const theme = random.pickItem(['plains', 'desert', 'nether']);
    const settings = { name: text, theme, icon: itemId, preferStonecutter: random.getBoolean() };
    return { kind: 'world.update', args: random.pickFields(settings) };
  },
  game({ random }) {
    const changes = random.pickFields({
      addedPacks: [random.pickItem(PACK_VERSIONS).packId],
      removedPacks: [random.pickItem(PACK_VERSIONS).packId],
      gameVersion: random.pickItem(['1.20.1', '1.21.1', '26.2']),
    });
    return { kind: 'world.update', args: { ...changes, packVersions: PACK_VERSIONS } };
  },
  choice: ({ random, text }) => ({
    kind: 'plan.choose',
    args: { subject: 'recipe', choice: random.getBoolean(0.8) ? text : null },
  }),
  'create-list': ({ random, text, itemId, amount }) => {
    const listId = random.createId();
    return [
      { kind: 'list.create', args: { listId, kind: 'project', name: text } },
      { kind: 'line.put', args: { listId, itemId, target: 72, initialHave: amount } },
    ];
  },
  'edit-list': ({ random, listId, text, amount }) => {
    const changes = random.pickFields({ name: text, note: text, coordinates: text, order: amount });
    return { kind: 'list.update', args: { listId, ...changes } };
  },
  archive: ({ list, listId, lines }) => [
    { kind: 'list.update', args: { listId, archived: !list?.archived } },
    ...lines
      .filter((line) => line.listId === listId && line.have > line.target)
      .map(({ itemId }): OpInput => ({ kind: 'line.storeSurplus', args: { listId, itemId } })),
  ],
  'delete-list': ({ listId }) => ({ kind: 'list.delete', args: { listId } }),
  request: ({ listId, itemId, amount }) => ({
    kind: 'line.add',
    args: { listId, itemId, amount: amount * 2 },
  }),
  update: ({ random, listId, itemId, amount }) => ({
    kind: 'line.put',
    args: { listId, itemId, target: 72, ...random.pickFields({ initialHave: 8, have: amount }) },
  }),
  target: ({ lineKey, amount }) =>
    lineKey && { kind: 'line.setTarget', args: { ...lineKey, target: amount * 3 } },
  note: ({ lineKey, text }) => lineKey && { kind: 'line.update', args: { ...lineKey, note: text } },
  remove: ({ line, lineKey }) =>
    line && lineKey && { kind: 'line.remove', args: { ...lineKey, seenHave: line.have } },
  replace: ({ line, lineKey, otherItemId: newItemId }) =>
    line &&
    lineKey && { kind: 'line.replace', args: { ...lineKey, newItemId, seenHave: line.have } },
  move: ({ lineKey, otherList }) =>
    lineKey && otherList && { kind: 'line.move', args: { ...lineKey, newListId: otherList.id } },
  collect: ({ line, amount, craft }) =>
    line && createLineLogOp(line, { mode: 'collected', amount }, craft),
  recount({ random, line, amount, craft }) {
    const mode = random.pickItem(['total', 'missing', 'done'] as const);
    return line && createLineLogOp(line, { mode, amount }, craft);
  },
  haul: (subjects) =>
    [subjects.itemId, subjects.otherItemId].flatMap((itemId) =>
      createGatherOps(itemId, distributeToLines(subjects, itemId)),
    ),
  craft(subjects) {
    const { random, itemId, changes } = subjects;
    const shares = random.getBoolean(0.9) ? distributeToLines(subjects, itemId) : [];
    return createCraftOps(itemId, shares, changes);
  },
  take: ({ rows, lines, listId }) =>
    createTakeOps(
      lines.filter((line) => line.listId === listId),
      getSpareAmounts(lines, rows.storageItems),
    ),
  storage: ({ random, itemId, amount, text }) =>
    random.pickItem<OpInput>([
      { kind: 'storage.collect', args: { itemId, amount } },
      { kind: 'storage.setHave', args: { itemId, have: amount } },
      { kind: 'storage.adjust', args: { itemId, delta: -amount } },
      { kind: 'storage.update', args: { itemId, note: text } },
    ]),
  'create-task': ({ random, listId, text }) => ({
    kind: 'task.create',
    args: { listId, taskId: random.createId(), title: text },
  }),
  'edit-task': ({ random, listId, task, text }) => {
    const changes = random.pickItem([{ title: text }, { note: text }, { removed: true }]);
    return task && { kind: 'task.update', args: { listId, taskId: task.id, ...changes } };
  },
  tick: ({ listId, task }) =>
    task && { kind: 'task.update', args: { listId, taskId: task.id, done: !task.done } },
  assign(subjects) {
    const { random, rows, selfId, amount } = subjects;
    const members = rows.members.filter(({ leftAt }) => leftAt === null);
    const memberId = random.pickItem([selfId, ...members.map(({ userId }) => userId)]);
    const share = random.getBoolean() ? amount : null;
    return { kind: 'job.assign', args: { ...drawJobSubject(subjects), memberId, amount: share } };
  },
  release({ random, rows }) {
    const job = random.pickOptionalItem(rows.jobs.filter(({ released }) => !released));
    if (!job) return undefined;
    const { listId, itemId, taskId, memberId } = job;
    return {
      kind: 'job.release',
      args: { listId, itemId, taskId, ...random.pickFields({ memberId }) },
    };
  },
  restore({ random, rows }) {
    const events = rows.activityEvents.filter((event) => !event.undone && canRestoreEvent(event));
    const event = random.pickOptionalItem(events);
    return event && { kind: 'restore', args: { eventId: event.id } };
  },
  undo: ({ undoStack }) => createUndoOps(undoStack.pop() ?? []),
} satisfies Record<string, Edit>;
