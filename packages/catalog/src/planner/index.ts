export { createMemberChoice, createSourceChoice, GATHER_SOURCE, parseChoices } from './choices.ts';
export { createPlan } from './create-plan.ts';
export { getInputId } from './defaults/candidate-recipes.ts';
export { getDefaultRecipe } from './defaults/default-recipe.ts';
export { describeStep, findStep, type StepDetails, type StepInput } from './describe-step.ts';
export { createPlanLogOps, getLogAmounts, type PlanLogTarget } from './log-ops.ts';
export {
  countAlternatives,
  getPurpose,
  getSource,
  getStockStatus,
  isRawMaterial,
  isTool,
  listMemberSelections,
  listToolGoalIds,
  type MemberSelection,
} from './queries.ts';
export { getGoalStockChanges } from './stock-usage.ts';
export type * from './types.ts';
export { listUsableRecipes } from './usable-recipes.ts';
