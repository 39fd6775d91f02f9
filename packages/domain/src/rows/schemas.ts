import { type } from 'arktype';
import {
  amountSchema,
  coordinatesSchema,
  countSchema,
  enabledPacksSchema,
  fieldTimesSchema,
  itemIdSchema,
  joinedNoteSchema,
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
import { activityEventSchema } from './event-schema.ts';
import { counterEntrySchema, fieldEditSchema } from './history-schemas.ts';
import type { JobSubject } from './ids.ts';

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
  // Row counts of the tables that `LIMITS` bounds.
  storageItemCount: countSchema,
  choiceCount: countSchema,
  jobCount: countSchema,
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
  note: noteSchema,
  coordinates: coordinatesSchema,
  order: orderSchema,
  /** Material lines and tasks that are not removed. */
  lineCount: countSchema,
  /** Those of them that are not complete. */
  openLineCount: countSchema,
  nextOrder: orderSchema,
  updatedAt: timestampSchema,
  archived: 'boolean',
  deleted: 'boolean',
  fieldTimes: fieldTimesSchema,
});
export type List = typeof listSchema.infer;

const lineFields = {
  ...worldRowFields,
  listId: uuidSchema,
  order: orderSchema,
  note: joinedNoteSchema,
  removed: 'boolean',
  fieldTimes: fieldTimesSchema,
} as const;

/** A counter is a material line or an item in Storage: a row whose amounts entries change. */
const counterFields = {
  itemId: itemIdSchema,
  have: totalSchema,
  /** The greatest `at` of any entry on the counter. An op with a smaller `at` forces a replay. */
  updatedAt: timestampSchema,
  updatedBy: memberIdSchema,
} as const;

const materialLineSchema = type({
  ...lineFields,
  ...counterFields,
  /** At least 1, unless the line is removed. */
  target: amountSchema,
  /** What removals took off `have`, and a restore can give back. */
  discardedHave: totalSchema,
});
export type MaterialLine = typeof materialLineSchema.infer;

const taskLineSchema = type({
  ...lineFields,
  title: taskTitleSchema,
  done: 'boolean',
  doneBy: memberIdSchema.or('null'),
  doneAt: timestampSchema.or('null'),
  /** The task's latest `taskDone` event, which is shown only while the task is done. */
  doneEventId: uuidSchema.or('null'),
});
export type TaskLine = typeof taskLineSchema.infer;

const storageItemSchema = type({
  ...worldRowFields,
  ...counterFields,
  note: noteSchema,
  fieldTimes: fieldTimesSchema,
});
/** What the group holds of one item and has not given to a list. */
export type StorageItem = typeof storageItemSchema.infer;

export const jobSubjectFields = {
  listId: uuidSchema.or('null'),
  itemId: itemIdSchema.or('null'),
  taskId: uuidSchema.or('null'),
} as const;

export function isValidJobSubject({ listId, itemId, taskId }: JobSubject): boolean {
  return taskId === null ? itemId !== null : itemId === null && listId !== null;
}

const jobSchema = type({
  ...worldRowFields,
  ...jobSubjectFields,
  /** See `getJobSubjectId`. */
  subjectId: uuidSchema,
  memberId: memberIdSchema,
  /** What the member is to bring from `assignedAt` on. Null: all that is needed. */
  amount: totalSchema.or('null'),
  assignedBy: memberIdSchema,
  assignedAt: timestampSchema,
  released: 'boolean',
  fieldTimes: fieldTimesSchema,
});
/** One member's share of a line, a task or a raw material. */
export type Job = typeof jobSchema.infer;

const planChoiceSchema = type({
  ...worldRowFields,
  subject: planKeySchema,
  /** Null: the default. */
  choice: planKeySchema.or('null'),
  fieldTimes: fieldTimesSchema,
});
export type PlanChoice = typeof planChoiceSchema.infer;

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
  storageItems: storageItemSchema,
  jobs: jobSchema,
  planChoices: planChoiceSchema,
  counterEntries: counterEntrySchema,
  fieldEdits: fieldEditSchema,
  activityEvents: activityEventSchema,
};
