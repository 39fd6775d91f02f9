import { type } from 'arktype';
import { LIMITS } from '../limits.ts';
import {
  amountSchema,
  countSchema,
  deltaSchema,
  itemIdSchema,
  joinedNoteSchema,
  memberIdSchema,
  slugSchema,
  taskTitleSchema,
  timestampSchema,
  totalSchema,
  uuidSchema,
} from '../validation/fields.ts';

const eventTypeSchema = type.enumerated(
  'collected',
  'setTotal',
  'setMissing',
  'completed',
  'taskDone',
  /** Spare items moved to a line. */
  'taken',
  /** A line's surplus moved to Storage. */
  'stored',
  'requested',
  'targetChanged',
  'lineRemoved',
  'lineReplaced',
  'lineMoved',
  'taskAdded',
  'taskRemoved',
  'listCreated',
  'listFinished',
  'listArchived',
  'listUnarchived',
  'listDeleted',
  'restored',
  'jobAsked',
  /** The world's packs or its game version changed. */
  'gameChanged',
  'memberJoined',
  'memberLeft',
);

const packIdsSchema = slugSchema.array().atMostLength(LIMITS.packsPerWorld);

const eventDetailsSchema = type({
  '+': 'delete',
  /** `targetChanged`. */
  'previousTarget?': amountSchema,
  /** `lineRemoved` and `lineReplaced`. */
  'note?': joinedNoteSchema,
  'seenHave?': totalSchema,
  /** `lineReplaced`. */
  'newItemId?': itemIdSchema,
  /** `lineMoved`. */
  'sourceListId?': uuidSchema,
  /** `restored`. */
  'restoredEventId?': uuidSchema,
  'restoredType?': eventTypeSchema,
  /** `jobAsked`. */
  'assigneeId?': memberIdSchema,
  /** `gameChanged`. The version is present only if it changed. */
  'gameVersion?': slugSchema,
  'addedPacks?': packIdsSchema,
  'removedPacks?': packIdsSchema,
});

export const activityEventSchema = type({
  '+': 'delete',
  id: uuidSchema,
  worldId: uuidSchema,
  listId: uuidSchema.or('null'),
  memberId: memberIdSchema,
  type: eventTypeSchema,
  /** How the amount was entered. Mark done has type `setTotal` and mode `done`. */
  mode: '"collected" | "total" | "missing" | "done" | null',
  itemId: itemIdSchema.or('null'),
  taskId: uuidSchema.or('null'),
  taskTitle: taskTitleSchema.or('null'),
  /** The change in `have`. */
  delta: deltaSchema,
  /** The entered number, or else the line's target. */
  amount: totalSchema,
  // The member's credit before later corrections: see `getCredits`.
  gathered: totalSchema,
  crafted: totalSchema,
  /** Whether the entry was made on Storage. */
  isStock: 'boolean',
  details: eventDetailsSchema,
  /** The op's `change`. Null for an op that stands alone. */
  changeId: uuidSchema.or('null'),
  changeKind: slugSchema.or('null'),
  createdAt: timestampSchema,
  /** Grows with the op's `seq`, and orders events that have the same `createdAt`. */
  order: countSchema,
  /** Whether a `restore` op has brought back what the event removed or overwrote. */
  restored: 'boolean',
  /** An undone event stays stored and is not shown. */
  undone: 'boolean',
});
export type ActivityEvent = typeof activityEventSchema.infer;
