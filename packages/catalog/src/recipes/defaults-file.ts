import { type as arkType } from 'arktype';

/* The format of the files in `data/planner/`, one for each pack. */

export const ID_SEPARATOR = ' ';

/**
 * - `recipes`: a resource's default recipes. Omitted when that is the recipe with the same id.
 * - `cuts`: its stonecutter recipes, where they are not the default.
 * - `lossless`: the recipes that pack or unpack other items into it.
 * - `parts`: for a station, the recipes that make its parts without it.
 * - `woods`: for a wooden item, its log.
 * - `members`: for an ingredient key, the members that the pack's recipes take instead of the first.
 */
export type DefaultsTableName = 'recipes' | 'cuts' | 'lossless' | 'parts' | 'woods' | 'members';

/** Ids joined by `ID_SEPARATOR`. */
type DefaultsTable = Record<string, string>;

const { type } = arkType.scope({}, { jitless: true });

export const defaultsFileSchema = type({
  packId: 'string',
  silkTouchItemIds: 'string[]',
  farmItemIds: 'string[]',
  stationCounts: { '[string]': "number | 'perInput'" },
  /** A game version's table is the union of the layers that name it. */
  layers: type({
    gameVersions: 'string[]',
    tables: type('object').as<Partial<Record<DefaultsTableName, DefaultsTable>>>(),
  }).array(),
});

export type DefaultsFile = typeof defaultsFileSchema.infer;
