import type { ItemCatalog } from '@village-planner/catalog/items';
import { createPurposes, getGatherAmounts } from '@village-planner/catalog/planner';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import type { LogEntry } from '@village-planner/domain';
import { useState, type ReactNode } from 'react';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useRecipeBook } from '../../data/catalog/recipes.ts';
import { useResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { getPlan } from '../../data/commands/load-plan.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSettings, useWorld } from '../../data/store/hooks/use-rows.ts';
import { observeMaterialLines } from '../../data/store/queries/lines.ts';
import { observeSpareAmounts } from '../../data/store/queries/storage.ts';
import { observePlanChoices } from '../../data/store/queries/worlds.ts';
import { LoadingState } from '../../ui/index.ts';
import { AmountSheet } from '../log/AmountSheet.tsx';
import { useLogEntry } from '../log/use-log-entry.ts';
import { ChoiceSheet } from './ChoiceSheet.tsx';
import {
  PlanContext,
  PlanScreenContext,
  PurposesContext,
  usePlan,
  usePlanScreen,
} from './plan-context.ts';
import type { PlanViewKind } from './plan-rows.ts';
import { PlanList } from './PlanList.tsx';

interface PlanViewProps {
  worldId: string;
  listId: string;
  view: PlanViewKind;
  filterText: string;
}

interface LoadedPlanViewProps extends PlanViewProps {
  book: RecipeBook;
  catalog: ItemCatalog;
  preferStonecutter: boolean;
}

/** Plans during render, so that a write that changes lines and Storage together plans once. */
function PlanProvider({ listId, children }: { listId: string; children: ReactNode }) {
  const { worldId, book, preferStonecutter } = usePlanScreen();
  const lines = useQuery(observeMaterialLines, listId);
  const spare = useQuery(observeSpareAmounts, worldId);
  const choices = useQuery(observePlanChoices, worldId);
  if (!lines || !spare || !choices) return <LoadingState />;
  const plan = getPlan(book, { lines, spare, choices, preferStonecutter });
  return (
    <PlanContext value={plan}>
      <PurposesContext value={createPurposes(plan)}>{children}</PurposesContext>
    </PlanContext>
  );
}

function PlanAmountSheet({ itemId, onClose }: { itemId: string; onClose: () => void }) {
  const { catalog, labels, logAmount } = usePlanScreen();
  const { have, target } = getGatherAmounts(usePlan(), itemId);
  return (
    <AmountSheet
      itemId={itemId}
      itemName={labels.getResourceName(itemId)}
      stackSize={catalog.getStackSize(itemId)}
      have={have}
      target={target}
      onLog={(entry) => logAmount(itemId, entry)}
      onClose={onClose}
    />
  );
}

function LoadedPlanView({
  worldId,
  listId,
  view,
  filterText,
  book,
  catalog,
  preferStonecutter,
}: LoadedPlanViewProps) {
  const labels = useResourceLabels(book);
  const logEntry = useLogEntry(worldId, listId);
  const isCompact = useSettings().compactRows;
  const [amountItemId, setAmountItemId] = useState<string | null>(null);
  const [choiceResourceId, setChoiceResourceId] = useState<string | null>(null);

  const logAmount = (itemId: string, entry: LogEntry) =>
    logEntry({ kind: 'gather', itemId, itemName: labels.getResourceName(itemId) }, entry);
  const screen = {
    worldId,
    listId,
    preferStonecutter,
    book,
    catalog,
    labels,
    isCompact,
    logAmount,
    openAmountSheet: setAmountItemId,
    openChoiceSheet: setChoiceResourceId,
  };

  return (
    <PlanScreenContext value={screen}>
      <PlanProvider listId={listId}>
        <PlanList key={view} view={view} filterText={filterText} />
        {amountItemId !== null && (
          <PlanAmountSheet itemId={amountItemId} onClose={() => setAmountItemId(null)} />
        )}
        {choiceResourceId !== null && (
          <ChoiceSheet resourceId={choiceResourceId} onClose={() => setChoiceResourceId(null)} />
        )}
      </PlanProvider>
    </PlanScreenContext>
  );
}

/** The Gather or Craft view of a list. */
export function PlanView(props: PlanViewProps) {
  const world = useWorld(props.worldId);
  const book = useRecipeBook(world ?? undefined);
  const catalog = useItemCatalog();
  if (!world || !book || !catalog) return <LoadingState />;
  return (
    <LoadedPlanView
      {...props}
      book={book}
      catalog={catalog}
      preferStonecutter={world.preferStonecutter}
    />
  );
}
