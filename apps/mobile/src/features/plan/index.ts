export { createEntryOps } from './entry-ops.ts';
export { PlanView } from './PlanView.tsx';
