import { type } from 'arktype';
import {
  amountSchema,
  countSchema,
  deltaSchema,
  enabledPacksSchema,
  itemIdSchema,
  memberIdSchema,
  nameSchema,
  noteSchema,
  orderSchema,
  planKeySchema,
  slugSchema,
  taskTitleSchema,
  timestampSchema,
  totalSchema,
  uuidSchema,
} from '../validation/fields.ts';

/** For each last-write-wins field, the `at` of the op that wrote it. */
const fieldTimesSchema = type({ '[string]': timestampSchema });

export const listKindSchema = type('"materials" | "tasks" | "project"');
export type ListKind = typeof listKindSchema.infer;

const worldSchema = type({
  '+': 'delete',
  id: uuidSchema,
  name: nameSchema,
  /** The id of the item that is drawn as the icon. */
  icon: itemIdSchema,
  theme: slugSchema,
  enabledPacks: enabledPacksSchema,
  gameVersion: slugSchema,
  preferStonecutter: 'boolean',
  ownerId: uuidSchema.or('null'),
  shared: 'boolean',
  /** Lists that are not deleted. */
  listCount: countSchema,
  nextOrder: orderSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deleted: 'boolean',
  fieldTimes: fieldTimesSchema,
});
export type World = typeof worldSchema.infer;

const worldRowFields = { '+': 'delete', id: uuidSchema, worldId: uuidSchema } as const;

const listSchema = type({
  ...worldRowFields,
  kind: listKindSchema,
  name: nameSchema,
  order: orderSchema,
  /** Material lines and tasks that are not removed. */
  lineCount: countSchema,
  nextOrder: orderSchema,
  updatedAt: timestampSchema,
  deleted: 'boolean',
  fieldTimes: fieldTimesSchema,
});
export type List = typeof listSchema.infer;

const lineFields = {
  ...worldRowFields,
  listId: uuidSchema,
  order: orderSchema,
  claimedBy: memberIdSchema.or('null'),
  note: noteSchema,
  removed: 'boolean',
  fieldTimes: fieldTimesSchema,
} as const;

/** A counter is a material line or a stock: a row whose amounts are its entries replayed. */
const counterFields = {
  itemId: itemIdSchema,
  have: totalSchema,
  /** The greatest `at` of any op on the counter. An op with a smaller `at` forces a replay. */
  updatedAt: timestampSchema,
  updatedBy: memberIdSchema,
} as const;

const materialLineSchema = type({
  ...lineFields,
  ...counterFields,
  /** At least 1, unless the line is removed. */
  target: amountSchema,
});
export type MaterialLine = typeof materialLineSchema.infer;

const taskLineSchema = type({
  ...lineFields,
  title: taskTitleSchema,
  done: 'boolean',
  doneBy: memberIdSchema.or('null'),
  doneAt: timestampSchema.or('null'),
});
export type TaskLine = typeof taskLineSchema.infer;

const stockSchema = type({ ...worldRowFields, ...counterFields, listId: uuidSchema });
/** Ingredients available to a list's plan. What a material line holds is never stock. */
export type Stock = typeof stockSchema.infer;

const planChoiceSchema = type({
  ...worldRowFields,
  subject: planKeySchema,
  /** Null: the planner's default. */
  choice: planKeySchema.or('null'),
  fieldTimes: fieldTimesSchema,
});
export type PlanChoice = typeof planChoiceSchema.infer;

const counterEntrySchema = type({
  ...worldRowFields,
  /** `${opId}:${index}`. */
  id: 'string',
  opId: uuidSchema,
  listId: uuidSchema,
  counterId: uuidSchema,
  counterTable: '"materialLines" | "stocks"',
  memberId: memberIdSchema,
  at: timestampSchema,
  seq: countSchema,
  action: '"add" | "put" | "setTarget" | "remove" | "adjust" | "setHave"',
  amount: deltaSchema,
  /** The `have` of a line that a `put` creates. */
  initialHave: totalSchema,
  // The counter's state before this entry, so that a replay can start at any entry.
  targetBefore: countSchema,
  haveBefore: countSchema,
  removedBefore: 'boolean',
  undone: 'boolean',
});
/** One op's effect on one counter. */
export type CounterEntry = typeof counterEntrySchema.infer;

const activityEventSchema = type({
  ...worldRowFields,
  listId: uuidSchema,
  memberId: memberIdSchema,
  type: '"collected" | "setTotal" | "setMissing" | "completed" | "taskDone"',
  /** How the amount was entered. Mark done has type `setTotal` and mode `done`. */
  mode: '"collected" | "total" | "missing" | "done" | null',
  itemId: itemIdSchema.or('null'),
  taskTitle: taskTitleSchema.or('null'),
  /** The change in `have`. */
  delta: deltaSchema,
  /** The entered number, or the target of a completed line. */
  amount: totalSchema,
  isStock: 'boolean',
  createdAt: timestampSchema,
  /** Orders events that have the same `createdAt`. */
  order: countSchema,
  /** An undone event stays stored and is not shown. */
  undone: 'boolean',
});
export type ActivityEvent = typeof activityEventSchema.infer;

const memberSchema = type({
  ...worldRowFields,
  userId: uuidSchema,
  displayName: nameSchema.or('""'),
  role: '"owner" | "collaborator"',
  joinedAt: timestampSchema,
  /** A former member's row stays, so that their activity keeps a name. */
  leftAt: timestampSchema.or('null'),
});
export type Member = typeof memberSchema.infer;

export const rowSchemas = {
  worlds: worldSchema,
  members: memberSchema,
  lists: listSchema,
  materialLines: materialLineSchema,
  taskLines: taskLineSchema,
  stocks: stockSchema,
  planChoices: planChoiceSchema,
  counterEntries: counterEntrySchema,
  activityEvents: activityEventSchema,
};
