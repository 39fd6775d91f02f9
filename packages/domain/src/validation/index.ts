// A separate entry point, because building arktype schemas is too slow for the app's start-up.
export { isValidOp, opArgsSchemas, opEnvelopeSchema } from '../ops/schemas.ts';
export { rowSchemas } from '../rows/schemas.ts';
export { createSnapshotTableSchemas } from '../snapshot/schema.ts';
export {
  amountSchema,
  countSchema,
  itemIdSchema,
  nameSchema,
  normalizeText,
  timestampSchema,
  uuidSchema,
} from './fields.ts';
export { parseAmount, parseTarget, parseText } from './user-input.ts';
export type { AmountError, ParseResult, TextError, TextField } from './user-input.ts';
