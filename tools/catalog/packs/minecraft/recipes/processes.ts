import { createLabel } from '../../../recipes/draft-builders.ts';
import type { ProcessDraft } from '../../../recipes/draft.ts';

function defineStation(
  path: string,
  station: string,
  nameEn: string,
  nameEs: string,
): ProcessDraft {
  return {
    id: `minecraft:${path}`,
    stationItemIds: [`minecraft:${station}`],
    name: createLabel(nameEn, nameEs),
  };
}

export const CRAFTING = {
  ...defineStation('crafting', 'crafting_table', 'Crafting', 'Fabricación'),
  hasRemainders: true,
};
export const SMELTING = {
  ...defineStation('smelting', 'furnace', 'Smelting', 'Fundición'),
  usesFuel: true,
};
export const BLASTING = {
  ...defineStation('blasting', 'blast_furnace', 'Blasting', 'Fundición rápida'),
  usesFuel: true,
};
export const SMOKING = {
  ...defineStation('smoking', 'smoker', 'Smoking', 'Ahumado'),
  usesFuel: true,
};
export const CAMPFIRE_COOKING = defineStation(
  'campfire_cooking',
  'campfire',
  'Campfire cooking',
  'Cocina en hoguera',
);
export const STONECUTTING = defineStation(
  'stonecutting',
  'stonecutter',
  'Stonecutting',
  'Corte de piedra',
);
export const SMITHING = defineStation('smithing', 'smithing_table', 'Smithing', 'Herrería');
export const BREWING = defineStation('brewing', 'brewing_stand', 'Brewing', 'Destilación');
