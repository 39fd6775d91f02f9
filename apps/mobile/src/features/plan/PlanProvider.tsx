import { createPurposes, type Plan, type Purposes } from '@village-planner/catalog/planner';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import { useState, type ReactNode } from 'react';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useRecipeBook } from '../../data/catalog/recipes.ts';
import { useResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { getPlan } from '../../data/commands/load-plan.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { observePlanRequest, type PlanScope } from '../../data/store/queries/plans.ts';
import { LoadingState } from '../../ui/index.ts';
import { PlannedListsContext } from '../jobs/scoped-jobs.ts';
import {
  PlanContext,
  PlanScreenContext,
  type CurrentPlan,
  type PlanSheetState,
} from './plan-context.ts';
import { PlanSheet } from './PlanSheet.tsx';

interface PlanProviderProps {
  scope: PlanScope;
  children: ReactNode;
}

function createCurrentPlan(plan: Plan): CurrentPlan {
  let purposes: Purposes | undefined;
  return { plan, getPurposes: () => (purposes ??= createPurposes(plan)) };
}

/** Plans during render, so that a write that changes lines and Storage together plans once. */
function CurrentPlanProvider({ book, scope, children }: PlanProviderProps & { book: RecipeBook }) {
  const request = useQuery(observePlanRequest, scope);
  if (!request) return <LoadingState />;
  return <PlanContext value={createCurrentPlan(getPlan(book, request))}>{children}</PlanContext>;
}

/** Gives `children` the plan of `scope`, and shows the sheets that they open. */
export function PlanProvider({ scope, children }: PlanProviderProps) {
  const world = useWorld(scope.worldId);
  const book = useRecipeBook(world ?? undefined);
  const catalog = useItemCatalog();
  const labels = useResourceLabels(book);
  const [sheet, setSheet] = useState<PlanSheetState | null>(null);
  if (!world || !book || !catalog) return <LoadingState />;
  return (
    <PlanScreenContext value={{ world, scope, book, catalog, labels, openSheet: setSheet }}>
      <CurrentPlanProvider book={book} scope={scope}>
        <PlannedListsContext value={scope.listIds}>
          {children}
          {sheet && <PlanSheet sheet={sheet} onClose={() => setSheet(null)} />}
        </PlannedListsContext>
      </CurrentPlanProvider>
    </PlanScreenContext>
  );
}
