import { readFileSync } from 'node:fs';
import path from 'node:path';
import { type } from 'arktype';
import { SHAPE_NAMES } from './shapes/index.ts';

const DATA_DIRECTORY = path.join(import.meta.dirname, '../../packages/catalog/data/icons');

const hexColorSchema = type(/^#[0-9a-f]{6}$/);
const drawnIconSchema = type({
  id: 'string',
  shape: type.enumerated(...SHAPE_NAMES),
  colors: type([hexColorSchema, hexColorSchema, hexColorSchema]).readonly(),
  'markColor?': hexColorSchema,
});
const tintedIconSchema = type({ id: 'string', baseItemId: 'string', tint: hexColorSchema });
const iconEntrySchema = drawnIconSchema.or(tintedIconSchema);

export type DrawnIconEntry = typeof drawnIconSchema.infer;

/** One row of `packages/catalog/data/icons/<pack>.json`. */
export type IconEntry = typeof iconEntrySchema.infer;

export function readIconFile(packId: string): IconEntry[] {
  const text = readFileSync(path.join(DATA_DIRECTORY, `${packId}.json`), 'utf8');
  return iconEntrySchema.array().assert(JSON.parse(text));
}
