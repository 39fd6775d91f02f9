import { centerGrid, parseGrid } from './grid.ts';
import type { ShapePixel } from './shape.ts';

/** A block shows its front on the left, in the light, and its side on the right. */
export type Face = 'top' | 'front' | 'side';

/** Texels per face, chosen so that each covers exactly one pixel of the icon. */
export const FACE_WIDTH = 14;
export const FACE_HEIGHTS: Readonly<Record<Face, number>> = { top: 14, front: 16, side: 16 };

export interface Texel {
  readonly face: Face;
  readonly u: number;
  readonly v: number;
}

/** A palette symbol, or a pattern that returns undefined where it is transparent. */
export type Material = string | ((texel: Texel) => ShapePixel | undefined);

export function sampleMaterial(
  material: Material | undefined,
  texel: Texel,
): ShapePixel | undefined {
  return typeof material === 'string' ? { symbol: material, brightness: 1 } : material?.(texel);
}

function selectMaterial(getMaterial: (texel: Texel) => Material | undefined): Material {
  return (texel) => sampleMaterial(getMaterial(texel), texel);
}

function wrapIndex(index: number, length: number): number {
  return ((index % length) + length) % length;
}

/** Returns -1, 0 or 1, always the same for the same coordinates. */
function getNoise(u: number, v: number): number {
  const hash = Math.imul(Math.imul(u + 31, 73_856_093) ^ Math.imul(v + 17, 19_349_663), 83_492_791);
  return ((hash >>> 13) % 3) - 1;
}

/** Varies brightness by up to `strength`, in patches of `patchWidth` x `patchHeight` texels. */
export function addGrain(
  material: Material,
  strength = 0.07,
  [patchWidth, patchHeight]: readonly [number, number] = [2, 1],
): Material {
  return (texel) => {
    const pixel = sampleMaterial(material, texel);
    const noise = getNoise(
      Math.floor((texel.u + (patchWidth > patchHeight ? texel.v : 0)) / patchWidth),
      Math.floor((texel.v + (patchHeight > patchWidth ? texel.u * 3 : 0)) / patchHeight),
    );
    return pixel && { ...pixel, brightness: pixel.brightness * (1 + noise * strength) };
  };
}

export function repeatDrawing(drawing: string): Material {
  const grid = parseGrid(drawing);
  return selectMaterial(({ u, v }) =>
    grid.getSymbol(wrapIndex(u, grid.width), wrapIndex(v, grid.height)),
  );
}

/** Draws `drawing` over the centre of each face. */
export function addEmblem(background: Material | undefined, drawing: string): Material {
  const grid = parseGrid(drawing);
  return selectMaterial(
    ({ face, u, v }) =>
      centerGrid(grid, FACE_WIDTH, FACE_HEIGHTS[face]).getSymbol(u, v) ?? background,
  );
}

/** Draws one ring per symbol of `borderSymbols`, from the edge of each face inwards. */
export function addBorder(interior: Material | undefined, borderSymbols: string): Material {
  return selectMaterial(({ face, u, v }) => {
    const edgeDistance = Math.min(u, v, FACE_WIDTH - 1 - u, FACE_HEIGHTS[face] - 1 - v);
    return borderSymbols[edgeDistance] ?? interior;
  });
}

/** Draws one concentric circle per symbol, from the centre outwards. The last fills the rest. */
export function drawRings(ringSymbols: string): Material {
  return selectMaterial(({ face, u, v }) => {
    const radius =
      16 * Math.hypot((u + 0.5) / FACE_WIDTH - 0.5, (v + 0.5) / FACE_HEIGHTS[face] - 0.5);
    return ringSymbols[Math.floor(radius)] ?? ringSymbols.at(-1);
  });
}

/** Draws one horizontal stripe per symbol, from the top of the block downwards. */
export function drawStripes(rowSymbols: string): Material {
  return selectMaterial(({ v }) => rowSymbols[wrapIndex(v, rowSymbols.length)]);
}

export function overrideFaces(
  defaultMaterial: Material,
  overrides: Partial<Record<Face, Material>>,
): Material {
  return selectMaterial(({ face }) => overrides[face] ?? defaultMaterial);
}
