import {
  findStep,
  isRawMaterial,
  isTool,
  type Plan,
  type ResourceAmount,
} from '@village-planner/catalog/planner';
import type { Recipe } from '@village-planner/catalog/recipes';

export type PlanViewKind = 'gather' | 'craft';

/** In display order. */
const RESOURCE_ROW_TYPES = [
  'material',
  'fuel',
  'substance',
  'tool',
  'stock',
  'station',
  'leftover',
] as const;
export type ResourceRowType = (typeof RESOURCE_ROW_TYPES)[number];

interface RowIdentity {
  key: string;
  resourceId: string;
}

/** What a row is about. Its amounts are read from the current plan. */
export type PlanRow =
  (RowIdentity & { type: ResourceRowType }) | (RowIdentity & { type: 'step'; recipe: Recipe });

function createRows(type: ResourceRowType, resourceIds: readonly string[]): PlanRow[] {
  return resourceIds.map((resourceId) => ({ type, key: `${type} ${resourceId}`, resourceId }));
}

function sortIdsByAmount(entries: readonly ResourceAmount[]): string[] {
  return [...entries]
    .sort((left, right) => right.amount - left.amount)
    .map((entry) => entry.resourceId);
}

function listGatherRows(plan: Plan, retainedRows: readonly PlanRow[]): PlanRow[] {
  const requirementRows = [
    ...createRows('material', sortIdsByAmount(plan.materials)),
    ...createRows('fuel', plan.fuel ? [plan.fuel.resourceId] : []),
    ...createRows('tool', sortIdsByAmount(plan.tools)),
  ];
  const idsWithRow = new Set(
    [...requirementRows, ...retainedRows.filter(({ type }) => type === 'material')].map(
      (row) => row.resourceId,
    ),
  );
  return [
    ...requirementRows,
    ...createRows('substance', sortIdsByAmount(plan.substances)),
    ...createRows(
      'stock',
      plan.stockedItemIds.filter((itemId) => !idsWithRow.has(itemId)),
    ),
    ...createRows('station', plan.stationItemIds),
    ...createRows(
      'leftover',
      plan.leftovers.map((leftover) => leftover.resourceId),
    ),
  ];
}

function listCraftRows(plan: Plan): PlanRow[] {
  return plan.steps.map(({ recipe, productId }) => ({
    type: 'step',
    key: `step ${recipe.id}`,
    resourceId: productId,
    recipe,
  }));
}

/** A row stays when logging finishes it, and goes when a changed goal or choice takes it away. */
function isRetainedRow(plan: Plan, row: PlanRow): boolean {
  switch (row.type) {
    case 'material':
    case 'substance':
      return isRawMaterial(plan, row.resourceId);
    case 'tool':
      return isTool(plan, row.resourceId);
    case 'step':
      return findStep(plan, row.recipe) !== undefined;
    case 'stock':
      return true;
    default:
      return false;
  }
}

function getSortIndex(plan: Plan, row: PlanRow): number {
  return row.type === 'step'
    ? (findStep(plan, row.recipe)?.index ?? 0)
    : RESOURCE_ROW_TYPES.indexOf(row.type);
}

function haveSameIds(left: readonly ResourceAmount[], right: readonly ResourceAmount[]): boolean {
  return (
    left.length === right.length &&
    left.every(({ resourceId }, index) => resourceId === right[index]?.resourceId)
  );
}

/** True after most entries on a raw material. */
function haveSameRows(left: Plan, right: Plan): boolean {
  return (
    left.steps === right.steps &&
    haveSameIds(left.materials, right.materials) &&
    haveSameIds(left.leftovers, right.leftovers) &&
    left.stockedItemIds.join() === right.stockedItemIds.join()
  );
}

/**
 * Returns a function from a plan to its rows. A row that it has returned once keeps its position
 * whatever is logged afterwards, and an unchanged result keeps its identity.
 */
export function createRowArranger(view: PlanViewKind): (plan: Plan) => readonly PlanRow[] {
  let rows: readonly PlanRow[] = [];
  let arrangedPlan: Plan | undefined;
  return (plan) => {
    if (arrangedPlan && haveSameRows(arrangedPlan, plan)) return rows;
    arrangedPlan = plan;
    const retainedRows = new Set(rows.filter((row) => isRetainedRow(plan, row)));
    const currentRows =
      view === 'gather' ? listGatherRows(plan, [...retainedRows]) : listCraftRows(plan);
    const newRowByKey = new Map(currentRows.map((row) => [row.key, row]));
    const keptRows = rows.filter((row) => newRowByKey.has(row.key) || retainedRows.has(row));
    for (const row of keptRows) newRowByKey.delete(row.key);
    if (newRowByKey.size > 0 || keptRows.length < rows.length) {
      rows = [...keptRows, ...newRowByKey.values()]
        .map((row) => ({ row, index: getSortIndex(plan, row) }))
        .sort((left, right) => left.index - right.index)
        .map(({ row }) => row);
    }
    return rows;
  };
}
