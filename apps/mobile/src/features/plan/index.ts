export { loadStockChanges } from './load-plan.ts';
export { PlanView } from './PlanView.tsx';
