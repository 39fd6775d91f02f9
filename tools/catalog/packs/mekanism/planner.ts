import type { PlannerRules } from '../../planner/rules.ts';

export const plannerRules: PlannerRules = {
  gathered: [/^mekanism:(fluorite_gem|salt)$/],
  preferredSources: [
    [/^chemical\/mekanism:brine$/, /:rotary$/],
    [/^chemical\/mekanism:(hydrogen|oxygen)$/, /:separating$/, /:water$/],
    [/^mekanism:bio_fuel$/, /:wheat$/, /:bamboo$/],
    [/^mekanism:block_bio_fuel$/, /:bio_fuel$/],
    [/^mekanism:dust_sulfur$/, /:sulfur$/, /:gunpowder$/],
    [/^mekanism:dust_charcoal$/, /:charcoal$/],
    [/^mekanism:sawdust$/, /:stick$/],
    [/^mekanism:ingot_steel$/, /:dust_steel$/],
    // As the mod states from 10.7. The plain items make the first Enrichment Chamber.
    [
      /^chemical\/mekanism:(carbon|redstone|diamond|gold|tin|refined_obsidian)$/,
      /:enriched_/,
      /:(coal|redstone)$/,
    ],
  ],
  preferredProcessIds: [
    'mekanism:evaporating',
    'mekanism:separating',
    'mekanism:chemical_infusing',
    'mekanism:centrifuging',
    'mekanism:phase_shifting',
    'mekanism:metallurgic_infusing',
    'mekanism:enriching',
    'mekanism:crushing',
  ],
  fallbackProcessIds: ['mekanism:rotary'],
  excludedProcessIds: ['mekanism:combining', 'mekanism:nucleosynthesizing', 'mekanism:painting'],
  laterStates: [/^chemical\/mekanism:spent_/],
};
