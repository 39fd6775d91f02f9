import type { IconColors } from '../../icons/rendering/palette.ts';

const ASSIGNED_COLORS: readonly (readonly [itemIdPattern: RegExp, colors: IconColors])[] = [];

export function findAssignedColors(itemId: string): IconColors | undefined {
  return ASSIGNED_COLORS.find(([itemIdPattern]) => itemIdPattern.test(itemId))?.[1];
}
