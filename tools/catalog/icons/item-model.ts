import { type } from 'arktype';
import type { Archive } from '../sources/index.ts';

const vectorSchema = type(['number', 'number', 'number']);
const regionSchema = type(['number', 'number', 'number', 'number']);
const elementSchema = type({
  from: vectorSchema,
  to: vectorSchema,
  faces: { '[string]': { texture: 'string', 'uv?': regionSchema } },
});
const modelSchema = type({
  'parent?': 'string',
  'textures?': 'Record<string, string>',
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

/** Reads the item's model from the last of `archives` that has one. */
export function readItemModel(archives: readonly Archive[], itemId: string) {
  const modelPath = getAssetPath(itemId, 'models/item', 'json');
  const archive = archives.findLast((candidate) => candidate.hasFile(modelPath));
  if (!archive) throw new Error(`No archive contains ${modelPath}.`);
  try {
    return { archive, model: resolveModel(archive, archive.readJson(modelPath), {}) };
  } catch (cause) {
    throw new Error(`Cannot resolve ${modelPath} in ${archive.label}.`, { cause });
  }
}
