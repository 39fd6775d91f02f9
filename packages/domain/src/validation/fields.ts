import { type } from 'arktype';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from '../limits.ts';
import { BASE_PACK_ID, CUSTOM_ITEM_PREFIX } from '../rows/ids.ts';

/** Bounds the storage of a grapheme made of many combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
const MAX_PLAN_KEY_LENGTH = 400;

// Control characters, and unpaired surrogates, which UTF-8 cannot encode.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u001f\u007f\ud800-\udfff]+/gu;
const UUID_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
const NAMESPACED_ID_PATTERN = /^[a-z0-9_.-]{1,64}:[a-z0-9_./-]{1,160}$/;

/** Returns `text` as one trimmed line. */
export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, ' ').trim();
}

function isValidText(text: string, minLength: number, maxLength: number): boolean {
  return (
    text.length >= minLength &&
    text.length <= maxLength * MAX_CODE_UNITS_PER_GRAPHEME &&
    text === normalizeText(text) &&
    (text.length <= maxLength || countGraphemes(text) <= maxLength)
  );
}

function createTextSchema(minLength: number, maxLength: number) {
  return type.string.narrow(
    (text, context) =>
      isValidText(text, minLength, maxLength) ||
      context.reject({
        expected: `one trimmed line of ${minLength} to ${maxLength} characters`,
        // An empty `actual` keeps the user's text out of the error message.
        actual: '',
      }),
  );
}

function isValidItemId(itemId: string): boolean {
  return itemId.startsWith(CUSTOM_ITEM_PREFIX)
    ? isValidText(itemId.slice(CUSTOM_ITEM_PREFIX.length), 1, LIMITS.customItemNameLength)
    : NAMESPACED_ID_PATTERN.test(itemId);
}

const integerSchema = type('number.integer');

export const nameSchema = createTextSchema(1, LIMITS.nameLength);
export const customItemNameSchema = createTextSchema(1, LIMITS.customItemNameLength);
export const taskTitleSchema = createTextSchema(1, LIMITS.taskTitleLength);
export const noteSchema = createTextSchema(0, LIMITS.noteLength);
export const joinedNoteSchema = createTextSchema(0, LIMITS.joinedNoteLength);
export const coordinatesSchema = createTextSchema(0, LIMITS.coordinatesLength);

export const uuidSchema = type.string.matching(UUID_PATTERN).describe('a lowercase UUID');
export const memberIdSchema = uuidSchema.or('"local"');
export const itemIdSchema = type.string.narrow(
  (itemId, context) =>
    isValidItemId(itemId) ||
    context.reject({ expected: '"namespace:path" or "custom:name"', actual: '' }),
);
/** A theme, a pack id or a game version. Open-ended, so that a newer app's values are valid. */
export const slugSchema = type.string.matching(/^[a-z0-9_.-]{1,64}$/);
/** A choice's subject or value. It is opaque to the reducer. */
export const planKeySchema = createTextSchema(1, MAX_PLAN_KEY_LENGTH);
export const enabledPacksSchema = slugSchema
  .array()
  .atMostLength(LIMITS.packsPerWorld)
  .narrow(
    (packIds, context) =>
      packIds.includes(BASE_PACK_ID) || context.mustBe(`an array that includes "${BASE_PACK_ID}"`),
  );

export const countSchema = integerSchema.atLeast(0).atMost(Number.MAX_SAFE_INTEGER);
/** Milliseconds since the Unix epoch, within the range of `Date`. */
export const timestampSchema = integerSchema.atLeast(0).atMost(8_640_000_000_000_000);
export const orderSchema = integerSchema.atLeast(0).atMost(LIMITS.total);
export const amountSchema = integerSchema.atLeast(0).atMost(LIMITS.amount);
export const targetSchema = integerSchema.atLeast(1).atMost(LIMITS.amount);
export const totalSchema = integerSchema.atLeast(0).atMost(LIMITS.total);
export const deltaSchema = integerSchema.atLeast(-LIMITS.total).atMost(LIMITS.total);

/** For each last-write-wins field of a row, the `at` of the op that wrote it. */
export const fieldTimesSchema = type({ '[string]': timestampSchema });
