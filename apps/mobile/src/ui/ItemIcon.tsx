import { ATLAS_LOADERS } from '@village-planner/catalog/generated/icons/atlas-loaders.ts';
import { ATLAS_SIZE, getIconLocation, ICON_SIZE } from '@village-planner/catalog/icons';
import { memo } from 'react';
import { ItemIconSprite } from './ItemIconSprite';

interface ItemIconProps {
  readonly itemId: string;
  /** Side in points. Multiples of 16 keep the art's pixels even. */
  readonly size: number;
}

/** Decorative: the enclosing row or control carries the item's name for screen readers. */
export const ItemIcon = memo(function ItemIcon({ itemId, size }: ItemIconProps) {
  const { atlasIndex, x, y } = getIconLocation(itemId);
  const scale = size / ICON_SIZE;
  return (
    <ItemIconSprite
      atlas={ATLAS_LOADERS[atlasIndex]?.()}
      atlasSize={ATLAS_SIZE * scale}
      x={x * scale}
      y={y * scale}
      size={size}
    />
  );
});
