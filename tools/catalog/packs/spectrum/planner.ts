import type { PlannerRules } from '../../planner/rules.ts';

export const plannerRules: PlannerRules = {
  gathered: [
    // Heads drop from mobs, and pigments from colored leaves.
    /^spectrum:\w+_(head|pigment)$/,
    /^spectrum:(ash_flakes|bismuth_flake|blackslag|cobbled_blackslag|memory|slush|star_fragment)$/,
    /^spectrum:((frostbite|incandescent)_essence|(paltaeria|stratine)_fragments)$/,
  ],
  preferredSources: [
    [/^spectrum:\w+_powder$/, /_shard$/],
    [/^spectrum:bismuth_crystal$/, /:bismuth_flake$/],
    [/^spectrum:incandescent_amalgam$/, /:incandescent_essence$/],
  ],
  preferredProcessIds: ['spectrum:pedestal'],
};
