import { describe, expect, it } from 'vitest';
import {
  CUSTOM_ITEM_CELL_INDEX,
  getCellLocation,
  NATIVE_ATLAS_LAYOUT,
  UNKNOWN_ITEM_CELL_INDEX,
} from './atlas-layout.ts';
import { getIconLocation } from './icon-lookup.ts';

describe('getIconLocation', () => {
  it.each(['custom:Villagers', 'custom:minecraft:stone'])(
    'gives "%s" the custom item icon',
    (itemId) => {
      expect(getIconLocation(NATIVE_ATLAS_LAYOUT, itemId)).toEqual(
        getCellLocation(NATIVE_ATLAS_LAYOUT, CUSTOM_ITEM_CELL_INDEX),
      );
    },
  );

  it.each(['minecraft:enchanted_book/mending_1', 'goety:enchanted_book/soul_eater_1'])(
    'gives "%s" the icon of its base item',
    (itemId) => {
      expect(getIconLocation(NATIVE_ATLAS_LAYOUT, itemId)).toEqual(
        getIconLocation(NATIVE_ATLAS_LAYOUT, 'minecraft:enchanted_book'),
      );
    },
  );

  it.each(['minecraft:unknown_item', 'other_mod:stone', 'constructor:name', 'stone', ''])(
    'gives "%s" the unknown item icon',
    (itemId) => {
      expect(getIconLocation(NATIVE_ATLAS_LAYOUT, itemId)).toEqual(
        getCellLocation(NATIVE_ATLAS_LAYOUT, UNKNOWN_ITEM_CELL_INDEX),
      );
    },
  );
});
