import type { CatalogItem } from '@village-planner/catalog/items';
import type { DrawnIconEntry, IconEntry } from '../../icons/icon-file.ts';

/** A variant with a colour is its base item in that colour. Any other shares the base item's icon. */
export function compileVariantIcons(
  items: readonly CatalogItem[],
  drawnEntries: readonly DrawnIconEntry[],
): IconEntry[] {
  return items.flatMap(({ id, variant }): IconEntry[] => {
    if (variant?.color === undefined) return [];
    const { baseItemId, color } = variant;
    const baseEntry = drawnEntries.find((entry) => entry.id === baseItemId);
    if (!baseEntry) return [{ id, baseItemId, tint: color }];
    return [{ id, shape: baseEntry.shape, colors: [color, baseEntry.colors[1], color] }];
  });
}
