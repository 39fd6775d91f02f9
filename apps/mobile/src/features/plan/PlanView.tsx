import type { ItemCatalog } from '@village-planner/catalog/items';
import { getLogAmounts, type PlanLogTarget } from '@village-planner/catalog/planner';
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
import { observeStorageItems } from '../../data/store/queries/storage.ts';
import { observePlanChoices } from '../../data/store/queries/worlds.ts';
import { LoadingState } from '../../ui/index.ts';
import { AmountSheet } from '../log/AmountSheet.tsx';
import { useLogEntry } from '../log/use-log-entry.ts';
import { ChoiceSheet } from './ChoiceSheet.tsx';
import { PlanContext, PlanScreenContext, usePlan, usePlanScreen } from './plan-context.ts';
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

/** Plans during render, so that a write that changes lines and stock together plans once. */
function PlanProvider({ listId, children }: { listId: string; children: ReactNode }) {
  const { worldId, book, preferStonecutter } = usePlanScreen();
  const lines = useQuery(observeMaterialLines, listId);
  const stocks = useQuery(observeStorageItems, worldId);
  const choices = useQuery(observePlanChoices, worldId);
  if (!lines || !stocks || !choices) return <LoadingState />;
  const plan = getPlan(book, lines, stocks, choices, preferStonecutter);
  return <PlanContext value={plan}>{children}</PlanContext>;
}

function PlanAmountSheet({
  logTarget,
  onClose,
}: {
  logTarget: PlanLogTarget;
  onClose: () => void;
}) {
  const { catalog, labels, logAmount } = usePlanScreen();
  const { have, target } = getLogAmounts(usePlan(), logTarget);
  const { itemId } = logTarget;
  return (
    <AmountSheet
      itemId={itemId}
      itemName={labels.getResourceName(itemId)}
      stackSize={catalog.getStackSize(itemId)}
      have={have}
      target={target}
      onLog={(entry) => logAmount(logTarget, entry)}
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
  const [amountTarget, setAmountTarget] = useState<PlanLogTarget | null>(null);
  const [choiceResourceId, setChoiceResourceId] = useState<string | null>(null);

  const logAmount = ({ kind, itemId }: PlanLogTarget, entry: LogEntry) =>
    logEntry({ kind, itemId, itemName: labels.getResourceName(itemId) }, entry);
  const screen = {
    worldId,
    preferStonecutter,
    book,
    catalog,
    labels,
    isCompact,
    logAmount,
    openAmountSheet: setAmountTarget,
    openChoiceSheet: setChoiceResourceId,
  };

  return (
    <PlanScreenContext value={screen}>
      <PlanProvider listId={listId}>
        <PlanList key={view} view={view} filterText={filterText} />
        {amountTarget && (
          <PlanAmountSheet logTarget={amountTarget} onClose={() => setAmountTarget(null)} />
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
