import { type } from 'arktype';
import { LIMITS } from '../limits.ts';
import { listKindSchema } from '../rows/schemas.ts';
import {
  amountSchema,
  deltaSchema,
  enabledPacksSchema,
  itemIdSchema,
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

const worldSettingsSchema = type({
  name: nameSchema,
  icon: itemIdSchema,
  theme: slugSchema,
  enabledPacks: enabledPacksSchema,
  gameVersion: slugSchema,
});

const stockChangeSchema = type({ itemId: itemIdSchema, delta: deltaSchema });
/** A negative `delta` uses stock up, never below zero; a positive one is a by-product. */
export type StockChange = typeof stockChangeSchema.infer;

const itemFields = { listId: uuidSchema, itemId: itemIdSchema } as const;
const logFields = {
  ...itemFields,
  'stockChanges?': stockChangeSchema.array().atMostLength(LIMITS.stockChangesPerOp),
} as const;
const annotationFields = { 'claimed?': 'boolean', 'note?': noteSchema } as const;

const collectSchema = type({ ...logFields, amount: amountSchema });
const setHaveSchema = type({
  ...logFields,
  have: totalSchema,
  mode: '"total" | "missing" | "done"',
  /** The entered number, for the activity feed. Omitted: `have`. */
  'amount?': totalSchema,
});

export const opArgsSchemas = {
  'world.create': worldSettingsSchema,
  'world.update': worldSettingsSchema.partial().and({ 'preferStonecutter?': 'boolean' }),
  'world.delete': type({}),
  'list.create': type({ listId: uuidSchema, kind: listKindSchema, name: nameSchema }),
  'list.update': type({ listId: uuidSchema, 'name?': nameSchema, 'order?': orderSchema }),
  'list.delete': type({ listId: uuidSchema }),
  /** Raises a live line's target, or creates the line. */
  'line.add': type({ ...itemFields, amount: targetSchema }),
  /** Sets a live line's target and keeps its progress, or creates the line with `initialHave`. */
  'line.put': type({ ...itemFields, target: targetSchema, 'initialHave?': totalSchema }),
  'line.setTarget': type({ ...itemFields, target: targetSchema }),
  'line.collect': collectSchema,
  'line.setHave': setHaveSchema,
  'line.remove': type(itemFields),
  /** Removes the line and adds its whole target, and none of its `have`, to `newItemId`. */
  'line.replace': type({ ...itemFields, newItemId: itemIdSchema }),
  'line.update': type({ ...itemFields, ...annotationFields }),
  'task.create': type({ listId: uuidSchema, taskId: uuidSchema, title: taskTitleSchema }),
  'task.update': type({
    listId: uuidSchema,
    taskId: uuidSchema,
    'title?': taskTitleSchema,
    'done?': 'boolean',
    'removed?': 'boolean',
    ...annotationFields,
  }),
  'stock.collect': collectSchema,
  'stock.setHave': setHaveSchema,
  'plan.choose': type({ subject: planKeySchema, choice: planKeySchema.or('null') }),
  /** Takes back the actor's own `line.*` or `stock.*` op, `line.update` excepted. */
  undo: type({ opId: uuidSchema }),
};

export type OpKind = keyof typeof opArgsSchemas;
export type OpArgs<Kind extends OpKind> = (typeof opArgsSchemas)[Kind]['infer'];

/** An op before the store gives it an id and a time. */
export type OpInput<Kind extends OpKind = OpKind> = {
  [Member in Kind]: { kind: Member; args: OpArgs<Member> };
}[Kind];
export type Op = OpInput & { id: string; at: number };

/** Accepts any `kind` and `args`, so that one invalid op is refused alone, not with its request. */
export const opEnvelopeSchema = type({
  id: uuidSchema,
  kind: 'string <= 64',
  args: 'object',
  at: timestampSchema,
});
export type OpEnvelope = typeof opEnvelopeSchema.infer;

export function isValidOp(op: OpEnvelope): op is Op {
  return Object.hasOwn(opArgsSchemas, op.kind) && opArgsSchemas[op.kind as OpKind].allows(op.args);
}
