export const CRAFTING_PROCESS_ID = 'minecraft:crafting';
export const STONECUTTING_PROCESS_ID = 'minecraft:stonecutting';

/** Preferred first: the stations that a player builds earliest. */
const PREFERRED_PROCESS_IDS = [
  CRAFTING_PROCESS_ID,
  'minecraft:smelting',
  'primalmagick:arcane_crafting',
  'spectrum:pedestal',
  'mekanism:evaporating',
  'mekanism:separating',
  'mekanism:chemical_infusing',
  'mekanism:centrifuging',
  'mekanism:phase_shifting',
  'mekanism:metallurgic_infusing',
  'mekanism:enriching',
  'mekanism:crushing',
];

/** Used only when no other process makes the resource, in this order. */
const FALLBACK_PROCESS_IDS = [STONECUTTING_PROCESS_ID, 'minecraft:oxidizing', 'mekanism:rotary'];

/** Processes that recycle, transmute or automate another. A player may still choose them. */
export const EXCLUDED_PROCESS_IDS = [
  'create:deploying',
  'mekanism:combining',
  'mekanism:nucleosynthesizing',
  'mekanism:painting',
  'ae2:storage_cell_disassembly',
  'ae2:entropy',
  'goety:pulverize',
];

/** Lower is better. */
export function getProcessRank(processId: string): number {
  const preferredIndex = PREFERRED_PROCESS_IDS.indexOf(processId);
  if (preferredIndex >= 0) return preferredIndex - PREFERRED_PROCESS_IDS.length;
  return FALLBACK_PROCESS_IDS.indexOf(processId) + 1;
}
