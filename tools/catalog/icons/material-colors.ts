import { getItemPath } from '@village-planner/catalog/items';
import type { DrawnIconEntry } from '../../icons/icon-file.ts';
import type { ShapeName } from '../../icons/shapes/index.ts';
import { containsWords } from './words.ts';

/** Shapes whose primary colour is a metal that may cover only a small part of the item's textures. */
const METAL_SHAPES: readonly ShapeName[] = [
  'sword',
  'pickaxe',
  'axe',
  'shovel',
  'hoe',
  'paxel',
  'spear',
  'shears',
  'metal_block',
  'wooden_casing',
  'encased_shaft',
  'encased_cogwheel',
  'funnel',
  'belt_tunnel',
  'scaffolding',
];

/** Gives an item that is named after a metal the colour of that metal's ingot in the same pack. */
export function applyMaterialColors(entries: readonly DrawnIconEntry[]): DrawnIconEntry[] {
  const metals = entries
    .filter(({ shape }) => shape === 'ingot')
    .map(({ id, colors }) => ({
      name: getItemPath(id).replace(/^ingot_|_ingot$/, ''),
      color: colors[0],
    }));

  return entries.map((entry) => {
    if (!METAL_SHAPES.includes(entry.shape)) return entry;
    const [primary, secondary, accent] = entry.colors;
    const metal = metals.find(({ name }) => containsWords(entry.id, name));
    return { ...entry, colors: [metal?.color ?? primary, secondary, accent] };
  });
}
