import { type } from 'arktype';
import { LIMITS } from '../limits.ts';
import { isValidJobSubject, jobSubjectFields, listKindSchema } from '../rows/schemas.ts';
import {
  amountSchema,
  coordinatesSchema,
  deltaSchema,
  enabledPacksSchema,
  itemIdSchema,
  joinedNoteSchema,
  memberIdSchema,
  nameSchema,
  noteSchema,
  orderSchema,
  planKeySchema,
  slugSchema,
  targetSchema,
  taskTitleSchema,
  timestampSchema,
  totalSchema,
  uuidSchema,
} from '../validation/fields.ts';

const craftSchema = type({
  /** How many of the entry's items were made from spare ones. */
  amount: totalSchema,
  /** A negative `delta` uses up spare items, as far as they exist. A positive one is stored. */
  changes: type({ itemId: itemIdSchema, delta: deltaSchema })
    .array()
    .atMostLength(LIMITS.craftChangesPerOp),
});
/** What an entry uses up and leaves over. The device works it out: the reducer knows no recipes. */
export type Craft = typeof craftSchema.infer;

const slugsSchema = slugSchema.array().atMostLength(LIMITS.packsPerWorld);
const lineKeyFields = { listId: uuidSchema, itemId: itemIdSchema } as const;
/** `seenHave` is the `have` that the player saw. Amounts beyond it stay on the removed line. */
const removalFields = { ...lineKeyFields, 'seenHave?': totalSchema } as const;

export const opArgsSchemas = {
  'world.create': type({
    name: nameSchema,
    icon: itemIdSchema,
    theme: slugSchema,
    enabledPacks: enabledPacksSchema,
    gameVersion: slugSchema,
  }),
  'world.update': type({
    'name?': nameSchema,
    'icon?': itemIdSchema,
    'theme?': slugSchema,
    'preferStonecutter?': 'boolean',
    'gameVersion?': slugSchema,
    'addedPacks?': slugsSchema,
    'removedPacks?': slugsSchema,
    /** Each mod's game versions, oldest first, with which the reducer keeps the world valid. */
    'packVersions?': type({ packId: slugSchema, gameVersions: slugsSchema })
      .array()
      .atMostLength(LIMITS.packsPerWorld),
  }),
  'world.delete': type({}),
  'list.create': type({ listId: uuidSchema, kind: listKindSchema, name: nameSchema }),
  'list.update': type({
    listId: uuidSchema,
    'name?': nameSchema,
    'note?': noteSchema,
    'coordinates?': coordinatesSchema,
    'order?': orderSchema,
    'kind?': '"project"',
    'archived?': 'boolean',
  }),
  'list.delete': type({ listId: uuidSchema }),
  /** Raises a live line's target, or creates the line. */
  'line.add': type({ ...lineKeyFields, amount: targetSchema }),
  /**
   * Sets a live line's target, or creates the line with `initialHave`. `have` sets the progress in
   * both cases. Neither amount uses anything up or credits anybody.
   */
  'line.put': type({
    ...lineKeyFields,
    target: targetSchema,
    'initialHave?': totalSchema,
    'have?': totalSchema,
  }),
  'line.setTarget': type({ ...lineKeyFields, target: targetSchema }),
  'line.collect': type({ ...lineKeyFields, amount: amountSchema, 'craft?': craftSchema }),
  /** Mode `done` takes spare items first, and never lowers the line. */
  'line.setHave': type({
    ...lineKeyFields,
    have: totalSchema,
    mode: '"total" | "missing" | "done"',
    /** The entered number, for the activity feed. Omitted: `have`. */
    'amount?': totalSchema,
    'craft?': craftSchema,
  }),
  /** Moves to the line the least of `amount`, what is spare and what the line lacks. */
  'line.take': type({ ...lineKeyFields, amount: targetSchema }),
  'line.storeSurplus': type(lineKeyFields),
  'line.remove': type(removalFields),
  /** Removes the line, and gives its target, note and jobs, but not its `have`, to `newItemId`. */
  'line.replace': type({ ...removalFields, newItemId: itemIdSchema }),
  /** Merges the line, with its progress, note and jobs, into `newListId`. */
  'line.move': type({ ...lineKeyFields, newListId: uuidSchema }),
  'line.update': type({ ...lineKeyFields, note: joinedNoteSchema }),
  'task.create': type({ listId: uuidSchema, taskId: uuidSchema, title: taskTitleSchema }),
  'task.update': type({
    listId: uuidSchema,
    taskId: uuidSchema,
    'title?': taskTitleSchema,
    'note?': noteSchema,
    'order?': orderSchema,
    'done?': 'boolean',
    'removed?': 'boolean',
  }),
  'storage.collect': type({ itemId: itemIdSchema, amount: totalSchema, 'craft?': craftSchema }),
  'storage.setHave': type({ itemId: itemIdSchema, have: totalSchema }),
  /** Corrects Storage by a difference, never below zero. It credits nobody. */
  'storage.adjust': type({ itemId: itemIdSchema, delta: deltaSchema, 'craft?': craftSchema }),
  'storage.update': type({ itemId: itemIdSchema, note: noteSchema }),
  /** Gives the member a job, or replaces the one that they have on this subject. */
  'job.assign': type({
    ...jobSubjectFields,
    memberId: memberIdSchema,
    amount: totalSchema.atLeast(1).or('null'),
  }).narrow(isValidJobSubject),
  /** Without `memberId`, releases every job on the subject. */
  'job.release': type({ ...jobSubjectFields, 'memberId?': memberIdSchema }).narrow(
    isValidJobSubject,
  ),
  'plan.choose': type({ subject: planKeySchema, choice: planKeySchema.or('null') }),
  /** Brings back what any member's event removed or overwrote: see `canRestoreEvent`. */
  restore: type({ eventId: uuidSchema }),
  /** Takes back the actor's own op, and leaves other ops in effect. */
  undo: type({ opId: uuidSchema }),
};

export type OpKind = keyof typeof opArgsSchemas;
export type OpArgs<Kind extends OpKind> = (typeof opArgsSchemas)[Kind]['infer'];

/** An op before the store gives it an id and a time. */
export type OpInput<Kind extends OpKind = OpKind> = {
  [Member in Kind]: { kind: Member; args: OpArgs<Member> };
}[Kind];

const opChangeSchema = type({ id: uuidSchema, 'kind?': slugSchema });
/** Shared by the ops of one action, which Activity shows as one row. `kind` names it: `haul`. */
export type OpChange = typeof opChangeSchema.infer;

export type Op = OpInput & { id: string; at: number; change?: OpChange };

/** Accepts any `kind` and `args`, so that one invalid op is refused alone, not with its request. */
export const opEnvelopeSchema = type({
  id: uuidSchema,
  kind: 'string <= 64',
  args: 'object',
  at: timestampSchema,
  'change?': opChangeSchema,
});
export type OpEnvelope = typeof opEnvelopeSchema.infer;

export function isValidOp(op: OpEnvelope): op is Op {
  return Object.hasOwn(opArgsSchemas, op.kind) && opArgsSchemas[op.kind as OpKind].allows(op.args);
}
