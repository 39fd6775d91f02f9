import type { ItemCatalog } from '@village-planner/catalog/items';
import type { Plan, Purposes } from '@village-planner/catalog/planner';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import type { World } from '@village-planner/domain';
import { use } from 'react';
import type { ResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import type { PlanScope } from '../../data/store/queries/plans.ts';
import { createScreenContext } from '../../ui/index.ts';

export type PlanSheetState =
  | {
      kind: 'material' | 'materialAmount' | 'substitute' | 'item' | 'itemAmount' | 'choice';
      resourceId: string;
    }
  | { kind: 'job'; itemIds: readonly string[] }
  | { kind: 'runs'; stepKey: string; runCount: number }
  | { kind: 'stations' | 'leftovers' | 'habits' };

/** What does not change when an amount is logged. */
interface PlanScreen {
  world: World;
  scope: PlanScope;
  book: RecipeBook;
  catalog: ItemCatalog;
  labels: ResourceLabels;
  /** Replaces the open sheet, if any. */
  openSheet: (sheet: PlanSheetState) => void;
}

export interface CurrentPlan {
  plan: Plan;
  /** Computed on the first call, since only an open row needs them. */
  getPurposes: () => Purposes;
}

export const PlanScreenContext = createScreenContext<PlanScreen | null>(null);
export const PlanContext = createScreenContext<CurrentPlan | null>(null);

export function usePlanScreen(): PlanScreen {
  const screen = use(PlanScreenContext);
  if (!screen) throw new Error('usePlanScreen must be called inside a PlanScreenContext provider.');
  return screen;
}

export function useCurrentPlan(): CurrentPlan {
  const currentPlan = use(PlanContext);
  if (!currentPlan) throw new Error('useCurrentPlan must be called inside a PlanContext provider.');
  return currentPlan;
}

export function usePlan(): Plan {
  return useCurrentPlan().plan;
}
