import {
  findProducer,
  getStepKey,
  listLeftovers,
  listStations,
  listTakeOps,
  type Material,
  type Plan,
  type ResourceAmount,
} from '@village-planner/catalog/planner';
import type { Recipe } from '@village-planner/catalog/recipes';

export type PlanViewKind = 'gather' | 'craft';

const REQUIREMENT_KINDS = ['material', 'fuel', 'tool'] as const;
export type RequirementKind = (typeof REQUIREMENT_KINDS)[number];

/** In display order. */
const ROW_TYPES = [
  ...REQUIREMENT_KINDS,
  'substance',
  'station',
  'step',
  'take',
  'leftover',
] as const;
export type ResourceRowType = Exclude<(typeof ROW_TYPES)[number], 'step'>;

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

function getRequirementKind({ requiredAmount, toolAmount, fuelAmount }: Material): RequirementKind {
  if (requiredAmount === toolAmount) return 'tool';
  return requiredAmount === fuelAmount ? 'fuel' : 'material';
}

function listGatherRows(plan: Plan): PlanRow[] {
  return [
    ...REQUIREMENT_KINDS.flatMap((kind) =>
      createRows(
        kind,
        sortIdsByAmount(plan.materials.filter((material) => getRequirementKind(material) === kind)),
      ),
    ),
    ...createRows('substance', sortIdsByAmount(plan.substances)),
    ...createRows(
      'station',
      listStations(plan).map((station) => station.itemId),
    ),
  ];
}

function listCraftRows(plan: Plan): PlanRow[] {
  return [
    ...createRows('take', [...new Set(listTakeOps(plan).map(({ args }) => args.itemId))]),
    ...plan.steps.map((step): PlanRow => ({
      type: 'step',
      key: getStepKey(step),
      resourceId: step.productId,
      recipe: step.recipe,
    })),
    ...createRows(
      'leftover',
      listLeftovers(plan).map((leftover) => leftover.resourceId),
    ),
  ];
}

/** A row stays when logging finishes it, and goes when a changed goal or choice takes it away. */
function isRetainedRow({ graph, materials }: Plan, row: PlanRow): boolean {
  const producer = findProducer(graph, row.resourceId);
  if (row.type === 'step') return producer?.recipe === row.recipe;
  return (
    row.type === 'material' &&
    producer === null &&
    !materials.some(({ resourceId }) => resourceId === row.resourceId)
  );
}

/** A new row goes after the other rows of its type, or a new step after the one that it follows in the plan. */
function mergeRows(keptRows: readonly PlanRow[], currentRows: readonly PlanRow[]): PlanRow[] {
  const indexByKey = new Map(keptRows.map((row, index) => [row.key, index]));
  const entries = keptRows.map((row, index) => ({ row, index }));
  let previousIndex = -1;
  for (const row of currentRows) {
    previousIndex = indexByKey.get(row.key) ?? previousIndex;
    if (!indexByKey.has(row.key))
      entries.push({ row, index: row.type === 'step' ? previousIndex : keptRows.length });
  }
  return entries
    .sort(
      (left, right) =>
        ROW_TYPES.indexOf(left.row.type) - ROW_TYPES.indexOf(right.row.type) ||
        left.index - right.index,
    )
    .map(({ row }) => row);
}

/**
 * Returns a function from a plan to its rows. A row that it has returned once keeps its position
 * whatever is logged afterwards, and an unchanged result keeps its identity.
 */
export function createRowArranger(view: PlanViewKind): (plan: Plan) => readonly PlanRow[] {
  let rows: readonly PlanRow[] = [];
  return (plan) => {
    const currentRows = view === 'gather' ? listGatherRows(plan) : listCraftRows(plan);
    const newKeys = new Set(currentRows.map((row) => row.key));
    const keptRows = rows.filter((row) => newKeys.has(row.key) || isRetainedRow(plan, row));
    for (const row of keptRows) newKeys.delete(row.key);
    if (newKeys.size > 0 || keptRows.length < rows.length) rows = mergeRows(keptRows, currentRows);
    return rows;
  };
}
