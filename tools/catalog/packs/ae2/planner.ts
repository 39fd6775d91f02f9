import type { PlannerRules } from '../../planner/rules.ts';

export const plannerRules: PlannerRules = {
  gathered: [/^ae2:(certus_quartz_crystal|sky_stone_block)$/],
  everydayMembers: [/^ae2:(semi_dark_monitor|interface|pattern_provider)$/],
  preferredSources: [
    [/^ae2:fluix_\w+_cable$/, /:fluix_/],
    [/^ae2:semi_dark_monitor$/, /:quartz_glass$/],
    [/^ae2:sky_stone_/, /:sky_dust$/],
  ],
  laterStates: [/^ae2:sky_stone_(?!block)/],
  excludedProcessIds: ['ae2:storage_cell_disassembly', 'ae2:entropy'],
};
