import type { PlannerRules } from '../../planner/rules.ts';

export const plannerRules: PlannerRules = {
  preferredSources: [[/^goety:(cursed_ingot|magic_emerald|empty_focus)$/, /:cursed_infuser$/]],
  laterStates: [/^goety:spent_/],
  excludedProcessIds: ['goety:pulverize'],
};
