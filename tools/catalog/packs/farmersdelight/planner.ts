import type { PlannerRules } from '../../planner/rules.ts';

export const plannerRules: PlannerRules = {
  // Crops are grown, not cut from their wild plants, and straw drops from grass.
  gathered: [/^farmersdelight:(cabbage|cabbage_seeds|onion|rice_panicle|straw|tomato)$/],
  everydayMembers: [/^farmersdelight:flint_knife$/],
};
