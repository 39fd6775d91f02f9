import type { PlannerRules } from '../../planner/rules.ts';

export const plannerRules: PlannerRules = {
  // Essence dust comes from a calcinator, which takes any item.
  gathered: [/^primalmagick:(essence_dust_\w+|humming_artifact_unattuned)$/],
  preferredSources: [
    [/^primalmagick:essence_shard_/, /:essence_dust_/],
    [/^primalmagick:essence_crystal_/, /:essence_shard_/],
  ],
  preferredProcessIds: ['primalmagick:arcane_crafting'],
  laterStates: [/^primalmagick:drained_/],
};
