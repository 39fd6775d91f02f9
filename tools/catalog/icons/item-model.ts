import { getItemIdInVersion } from '@village-planner/catalog/items';
import { type } from 'arktype';
import type { Archive, PackArchive } from '../sources/index.ts';

const vectorSchema = type(['number', 'number', 'number']);
const regionSchema = type(['number', 'number', 'number', 'number']);
const elementSchema = type({
  from: vectorSchema,
  to: vectorSchema,
  faces: { '[string]': { texture: 'string', 'uv?': regionSchema } },
});
/** From 26.1, a texture may be an object with rendering options. */
const textureSchema = type('string').or(type({ sprite: 'string' }).pipe(({ sprite }) => sprite));
const modelSchema = type({
  'parent?': 'string',
  'textures?': { '[string]': textureSchema },
  'elements?': elementSchema.array(),
  // Custom model loaders nest further models under these keys.
  'children?': 'Record<string, object>',
  'perspectives?': { 'gui?': 'object' },
  'flower?': 'object',
});

type ModelElement = typeof elementSchema.infer;
type TextureVariables = Readonly<Record<string, string>>;

/** A region of a texture and how much of the item's appearance it accounts for. */
export interface Surface {
  readonly textureId: string;
  /** Two opposite corners, on a scale of 0 to 16. */
  readonly region: typeof regionSchema.infer;
  readonly area: number;
}

export interface ItemModel {
  /** The base-game model that the parent chain ends in, such as `block/stairs`. */
  readonly template: string;
  readonly isFlat: boolean;
  readonly surfaces: readonly Surface[];
}

export function createFullSurface(textureId: string, weight = 1): Surface {
  return { textureId, region: [0, 0, 16, 16], area: 16 * 16 * weight };
}

export function getAssetPath(id: string, directory: string, extension: string): string {
  const qualifiedId = id.includes(':') ? id : `minecraft:${id}`;
  return `assets/${qualifiedId.replace(':', `/${directory}/`)}.${extension}`;
}

function resolveTexture(reference: string, variables: TextureVariables): string {
  // Dropping each variable once it is followed ends circular references.
  const { [reference.replace(/^#/, '')]: value, ...otherVariables } = variables;
  return value === undefined ? reference : resolveTexture(value, otherVariables);
}

function listElementSurfaces({ from, to, faces }: ModelElement): Surface[] {
  const [width, height, depth] = [to[0] - from[0], to[1] - from[1], to[2] - from[2]];
  // An inventory shows the top and one of each pair of opposite sides.
  const visibleAreas: Record<string, number> = {
    up: width * depth,
    north: (width * height) / 2,
    south: (width * height) / 2,
    east: (depth * height) / 2,
    west: (depth * height) / 2,
  };
  return Object.entries(faces).map(([direction, { texture, uv }]) => ({
    textureId: texture,
    region: uv ?? [0, 0, 16, 16],
    area: Math.abs(visibleAreas[direction] ?? 0),
  }));
}

/** For models whose geometry is in the base game. `particle` counts only when nothing else does. */
const VARIABLE_WEIGHTS: Readonly<Record<string, number>> = {
  side: 3,
  bottom: 0.01,
  down: 0.01,
  particle: 0.001,
};

function resolveModel(
  archive: Archive,
  modelJson: unknown,
  inheritedVariables: TextureVariables,
): ItemModel {
  let model = modelSchema.assert(modelJson);
  while (model.parent && archive.hasFile(getAssetPath(model.parent, 'models', 'json'))) {
    const { parent: parentId, ...child } = model;
    const parent = modelSchema.assert(archive.readJson(getAssetPath(parentId, 'models', 'json')));
    model = { ...parent, ...child, textures: { ...parent.textures, ...child.textures } };
  }

  const variables = { ...inheritedVariables, ...model.textures };
  const ownSurfaces =
    model.elements?.flatMap(listElementSurfaces) ??
    Object.entries(variables).map(([name, value]) =>
      createFullSurface(value, VARIABLE_WEIGHTS[name]),
    );
  const nestedSurfaces = [
    ...Object.values(model.children ?? {}),
    model.perspectives?.gui,
    model.flower,
  ]
    .filter((nestedModel) => nestedModel !== undefined)
    .flatMap((nestedModel) => resolveModel(archive, nestedModel, variables).surfaces);
  const template = model.parent?.replace('minecraft:', '') ?? '';
  return {
    template,
    isFlat: template.startsWith('item/') || 'layer0' in variables,
    surfaces: [...ownSurfaces, ...nestedSurfaces]
      .filter((surface) => surface.area > 0)
      .map((surface) => ({ ...surface, textureId: resolveTexture(surface.textureId, variables) })),
  };
}

/** An item definition selects among models by the item's state. Any of them has its colours. */
function findModelId(definition: unknown): string | undefined {
  if (typeof definition !== 'object' || definition === null) return undefined;
  return Object.entries(definition)
    .map(([key, value]: [string, unknown]) =>
      typeof value === 'string' && ['model', 'base'].includes(key) ? value : findModelId(value),
    )
    .find(Boolean);
}

/** From 1.21.4, `items/` points to an item's model, which may be a block's or the base game's. */
function findModelJson(archive: Archive, itemId: string): unknown {
  const modelPath = getAssetPath(itemId, 'models/item', 'json');
  if (archive.hasFile(modelPath)) return archive.readJson(modelPath);
  const definitionPath = getAssetPath(itemId, 'items', 'json');
  if (!archive.hasFile(definitionPath)) return undefined;
  const parent = findModelId(archive.readJson(definitionPath));
  return parent === undefined ? {} : { parent };
}

/** Reads the item's model from the last of `archives` that has one, under that version's id. */
export function readItemModel(archives: readonly PackArchive[], itemId: string) {
  for (const archive of archives.toReversed()) {
    const gameId = getItemIdInVersion(itemId, archive.gameVersion);
    const modelJson = findModelJson(archive, gameId);
    if (modelJson === undefined) continue;
    try {
      return { archive, gameId, model: resolveModel(archive, modelJson, {}) };
    } catch (cause) {
      throw new Error(`Cannot resolve the model of ${gameId} in ${archive.label}.`, { cause });
    }
  }
  throw new Error(`No archive contains a model of ${itemId}.`);
}
