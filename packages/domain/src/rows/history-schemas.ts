import { type } from 'arktype';
import {
  amountSchema,
  countSchema,
  deltaSchema,
  fieldTimesSchema,
  itemIdSchema,
  memberIdSchema,
  timestampSchema,
  totalSchema,
  uuidSchema,
} from '../validation/fields.ts';

// Every applied op leaves at least one row in these two tables, which is what `undo` takes back.

const historyFields = {
  '+': 'delete',
  /** `${opId}:${index}`. */
  id: 'string',
  worldId: uuidSchema,
  opId: uuidSchema,
  memberId: memberIdSchema,
  at: timestampSchema,
  seq: countSchema,
  undone: 'boolean',
} as const;

/** The item's lists that were deleted when the op was first applied. Their surplus is not spare. */
const spareFields = { deletedListIds: uuidSchema.array() } as const;

const counterChangeSchema = type.or(
  { action: '"add"', amount: amountSchema },
  { action: '"put"', target: amountSchema, initialHave: totalSchema, have: totalSchema.or('null') },
  { action: '"setTarget"', target: amountSchema },
  { action: '"remove"', seenHave: totalSchema },
  { action: '"restore"', target: amountSchema, have: totalSchema },
  { action: '"move"', sourceListId: uuidSchema },
  { action: '"adjust"', delta: deltaSchema },
  { action: '"setHave"', have: totalSchema },
  { action: '"finish"', have: totalSchema, ...spareFields },
  { action: '"take"', amount: totalSchema, ...spareFields },
  { action: '"use"', amount: totalSchema, ...spareFields },
  { action: '"storeSurplus"' },
);
export type CounterChange = typeof counterChangeSchema.infer;

const counterEffectSchema = type({
  /** Null: Storage. */
  listId: uuidSchema.or('null'),
  target: deltaSchema,
  have: deltaSchema,
  discardedHave: deltaSchema,
  togglesRemoved: 'boolean',
});
/** The differences that an entry makes to one counter. Subtracting them rewinds the entry. */
export type CounterEffect = typeof counterEffectSchema.infer;

export const counterEntrySchema = type({
  ...historyFields,
  itemId: itemIdSchema,
  /** Null: Storage. */
  listId: uuidSchema.or('null'),
  change: counterChangeSchema,
  /** How much of `rise` the member made from spare items. */
  craftedAmount: totalSchema,
  // The results of `change` at the entry's position. An earlier entry rarely alters them.
  effects: counterEffectSchema.array(),
  /** The items that the entry brought into the world, as opposed to moved. */
  rise: totalSchema,
  /** The line's target, if the entry made the line complete. */
  completedTarget: amountSchema.or('null'),
});
/** One step in the history of an item's lines and Storage. */
export type CounterEntry = typeof counterEntrySchema.infer;

const fieldValuesSchema = type({ '[string]': 'string | number | boolean | null | string[]' });
export type FieldValues = typeof fieldValuesSchema.infer;

export const fieldEditSchema = type({
  ...historyFields,
  rowTable:
    '"worlds" | "lists" | "materialLines" | "taskLines" | "storageItems" | "jobs" | "planChoices"',
  rowId: uuidSchema,
  newValues: fieldValuesSchema,
  // The same fields when the op arrived.
  previousValues: fieldValuesSchema,
  previousTimes: fieldTimesSchema,
});
/** One op's write to last-write-wins fields of one row. */
export type FieldEdit = typeof fieldEditSchema.infer;
