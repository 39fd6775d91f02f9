import { createSelector } from './draft-builders.ts';
import type { Selector } from './draft.ts';

/** Equivalents, by `REGISTRY/TAG_ID`, of tags that recipes name and no archive defines. */
export const TAG_SUBSTITUTES: Readonly<Record<string, Selector>> = {
  // Spectrum names the tags of the Fabric builds of Create and AE2; the sources are Forge builds.
  'item/c:certus_quartz': createSelector('#forge:gems/certus_quartz'),
  'item/c:copper_ores': createSelector('#forge:ores/copper'),
  'item/c:gold_ores': createSelector('#forge:ores/gold'),
  'item/c:iron_ores': createSelector('#forge:ores/iron'),
  'item/c:zinc_ores': createSelector('#forge:ores/zinc'),
  // Spectrum's pillager memory writes `tag` where it means `item`.
  'item/minecraft:emerald': createSelector('minecraft:emerald'),
};
