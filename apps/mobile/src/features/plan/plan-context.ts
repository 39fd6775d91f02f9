import type { ItemCatalog } from '@village-planner/catalog/items';
import type { Plan, Purposes } from '@village-planner/catalog/planner';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import type { LogEntry } from '@village-planner/domain';
import { use } from 'react';
import type { ResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { createScreenContext } from '../../ui/index.ts';

/** What does not change when an amount is logged. */
interface PlanScreen {
  worldId: string;
  listId: string;
  preferStonecutter: boolean;
  book: RecipeBook;
  catalog: ItemCatalog;
  labels: ResourceLabels;
  isCompact: boolean;
  /** Resolves with whether the entry was saved. */
  logAmount: (itemId: string, entry: LogEntry) => Promise<boolean>;
  openAmountSheet: (itemId: string) => void;
  openChoiceSheet: (resourceId: string) => void;
}

export const PlanScreenContext = createScreenContext<PlanScreen | null>(null);
export const PlanContext = createScreenContext<Plan | null>(null);
export const PurposesContext = createScreenContext<Purposes | null>(null);

export function usePlanScreen(): PlanScreen {
  const screen = use(PlanScreenContext);
  if (!screen) throw new Error('usePlanScreen must be called inside a PlanScreenContext provider.');
  return screen;
}

export function usePlan(): Plan {
  const plan = use(PlanContext);
  if (!plan) throw new Error('usePlan must be called inside a PlanContext provider.');
  return plan;
}
