import type { DrawnIconEntry } from '../../icons/icon-file.ts';
import { formatHexColor, mapChannels } from '../../icons/rendering/color.ts';
import { renderShape } from '../../icons/rendering/shape.ts';
import { SHAPES } from '../../icons/shapes/index.ts';
import { containsWords } from './words.ts';

/** Consecutive multiples of this angle are far apart on the colour wheel. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

function getMarkColor(index: number): string {
  return formatHexColor(
    mapChannels(
      (channel) => 150 + 105 * Math.cos(index * GOLDEN_ANGLE - (channel * 2 * Math.PI) / 3),
    ),
  );
}

/** The game itself draws these like their ordinary form. */
export function isDisguisedItem(itemId: string): boolean {
  return containsWords(itemId, 'waxed|infested|trapped');
}

/** Where icons would be identical, gives each but the plainest item a corner mark of its own colour. */
export function markDuplicates(entries: readonly DrawnIconEntry[]): DrawnIconEntry[] {
  const groups = Map.groupBy(
    entries.filter(({ id }) => !isDisguisedItem(id)),
    ({ shape, colors }) => Buffer.from(renderShape(SHAPES[shape], colors)).toString('latin1'),
  );
  const markColorsById = new Map(
    [...groups.values()].flatMap((group) =>
      group
        .sort((left, right) => left.id.length - right.id.length)
        .slice(1)
        .map(({ id }, index) => [id, getMarkColor(index)]),
    ),
  );
  return entries.map((entry) => {
    const markColor = markColorsById.get(entry.id);
    return markColor === undefined ? entry : { ...entry, markColor };
  });
}
