import { type as arkType } from 'arktype';

/*
 * The format of the files in `data/recipes/`. Each large table is one string of rows, and
 * each row is JSON text, so that loading a pack compiles few literals and parses no recipe. A
 * number in a row is an index into another table. The builder validates each row, so the app does not.
 */

export const ROW_SEPARATOR = ' ';

// The app validates so few files that compiling the validators would cost more than it saves.
const { type } = arkType.scope({}, { jitless: true });

const localizedName = type({
  nameEn: 'string > 0',
  nameEs: 'string > 0',
  'isModelTranslated?': 'boolean',
});

export const packFileSchema = type({
  formatVersion: '1',
  packId: 'string',
  /** A condition holds when any clause does. A clause maps pack ids to their required state. */
  conditions: type({ '[string]': 'boolean' }).array().array(),
  names: localizedName.array(),
  processes: type({
    id: 'string',
    name: 'number',
    stationItemIds: 'string[]',
    iconItemId: 'string',
    usesFuel: 'boolean',
  }).array(),
  substances: type({
    id: 'string',
    name: 'number',
    kind: "'fluid' | 'chemical' | 'energy'",
    bucketItemId: 'string | null',
  }).array(),
  containerByItemId: { '[string]': 'string' },
  recipeIdByFormerId: { '[string]': 'string' },
  dynamicRecipes: type({
    id: 'string',
    condition: 'number',
    process: 'number',
    subject: 'number',
    note: 'number',
  }).array(),
  resourceIds: 'string',
  resourceRows: 'string',
  ingredientRows: 'string',
  recipeIds: 'string',
  recipeConditions: 'number[]',
  recipeRows: 'string',
});

/** [recipes that make the resource, ingredients that accept it] */
export const resourceRowSchema = type(['number[]', 'number[]']);

/** [member resources, the condition of each member, recipes that use it, key unless it is the id] */
export const ingredientRowSchema = type(['number[]', 'number[]', 'number[]', 'string?']);

const positiveInteger = type('number.integer > 0');

/** [ingredient, amount, 1 if kept, variant name] */
const inputSchema = type(['number', positiveInteger, '0 | 1', 'number?']);

/** [resource, amount, chance numerator, chance denominator, variant name] */
const outputSchema = type(['number', positiveInteger, positiveInteger, positiveInteger, 'number?']);

const gridSchema = type({ width: positiveInteger, cells: '(number | null)[]' });

const sequenceSchema = type({
  loopCount: positiveInteger,
  steps: type({
    process: 'number',
    'input?': { index: 'number', amount: positiveInteger },
  }).array(),
});

/** [process, inputs, outputs, 1 if containers come back, details] */
export const recipeRowSchema = type([
  'number',
  inputSchema.array(),
  outputSchema.array(),
  '0 | 1',
  {
    'grid?': gridSchema,
    'sequence?': sequenceSchema,
    'requirements?': 'number[]',
    'durationTicks?': positiveInteger,
  },
]);

export type PackFile = typeof packFileSchema.infer;
export type ResourceRow = typeof resourceRowSchema.infer;
export type IngredientRow = typeof ingredientRowSchema.infer;
export type RecipeRow = typeof recipeRowSchema.infer;
