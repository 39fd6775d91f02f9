import { getItemPath } from '@village-planner/catalog/items';
import sharp from 'sharp';
import { ICON_SIZE } from '../../../packages/catalog/src/icons/atlas-layout.ts';
import { loadBaseGameIcons } from '../../icons/base-game-icons.ts';
import { RGBA_CHANNEL_COUNT } from '../../icons/rendering/shape.ts';
import type { Archive } from '../sources/index.ts';
import { getAssetPath, type Surface } from './item-model.ts';
import type { ColorSample } from './measure-colors.ts';

/** RGBA pixels. Only the first `size` rows are read, which in an animation is the first frame. */
interface Texture {
  readonly size: number;
  readonly pixels: Uint8Array;
}

const MIN_VISIBLE_ALPHA = 32;

/** The unshaded top face of a block's icon. */
const TOP_FACE_REGION: Surface['region'] = [5, 2, 11, 6];

function listPixelIndexes(firstEdge: number, secondEdge: number, size: number): number[] {
  const start = Math.floor((Math.min(firstEdge, secondEdge) * size) / 16);
  const end = Math.ceil((Math.max(firstEdge, secondEdge) * size) / 16);
  return [...Array(size).keys()].slice(Math.max(start, 0), end);
}

function sampleTexture({ size, pixels }: Texture, { region, area }: Surface): ColorSample[] {
  const columns = listPixelIndexes(region[0], region[2], size);
  const rows = listPixelIndexes(region[1], region[3], size);
  const pixelArea = area / (columns.length * rows.length);
  return rows.flatMap((row) =>
    columns.flatMap((column): ColorSample[] => {
      const offset = (row * size + column) * RGBA_CHANNEL_COUNT;
      const [red = 0, green = 0, blue = 0, alpha = 0] = pixels.subarray(offset);
      if (alpha < MIN_VISIBLE_ALPHA) return [];
      const position = { x: (column + 0.5) / size, y: (row + 0.5) / size };
      return [{ color: [red, green, blue], weight: (pixelArea * alpha) / 255, ...position }];
    }),
  );
}

async function decodeTexture(bytes: Uint8Array): Promise<Texture> {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { size: info.width, pixels: data };
}

export interface TextureSampler {
  /** The paths of the base game's items, such as `oak_log`. */
  readonly baseItemPaths: readonly string[];
  /** Skips surfaces whose texture is unavailable. */
  sampleSurfaces(archive: Archive, surfaces: readonly Surface[]): Promise<ColorSample[]>;
}

export async function createTextureSampler(): Promise<TextureSampler> {
  const baseGameIcons = await loadBaseGameIcons();
  const iconsByPath = new Map(
    baseGameIcons.map(({ itemId, pixels }) => [getItemPath(itemId), pixels]),
  );
  const decodedTextures = new Map<Uint8Array, Promise<Texture>>();

  /** The sources hold no base-game textures, so `block/oak_log_top` is measured on Oak Log's icon. */
  function sampleBaseGameTexture(surface: Surface): ColorSample[] {
    const [, kind, name = ''] =
      /^(?:minecraft:)?(block|item)\/(\w+)$/.exec(surface.textureId) ?? [];
    const pixels = iconsByPath.get(name) ?? iconsByPath.get(name.replace(/_[^_]+$/, ''));
    if (!pixels) return [];
    const region = kind === 'block' ? TOP_FACE_REGION : surface.region;
    return sampleTexture({ size: ICON_SIZE, pixels }, { ...surface, region });
  }

  async function sampleSurface(archive: Archive, surface: Surface): Promise<ColorSample[]> {
    const texturePath = getAssetPath(surface.textureId, 'textures', 'png');
    if (!archive.hasFile(texturePath)) return sampleBaseGameTexture(surface);
    const bytes = archive.readBytes(texturePath);
    const texture = decodedTextures.get(bytes) ?? decodeTexture(bytes);
    decodedTextures.set(bytes, texture);
    return sampleTexture(await texture, surface);
  }

  return {
    baseItemPaths: [...iconsByPath.keys()],
    async sampleSurfaces(archive, surfaces) {
      return (await Promise.all(surfaces.map((surface) => sampleSurface(archive, surface)))).flat();
    },
  };
}
