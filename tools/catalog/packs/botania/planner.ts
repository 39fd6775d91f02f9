import type { PlannerRules } from '../../planner/rules.ts';

export const plannerRules: PlannerRules = {
  everydayMembers: [/^botania:white_(petal|floating_flower)$/, /^botania:black_lotus$/],
  preferredSources: [[/^botania:\w+_petal$/, /_mystical_flower$/]],
};
