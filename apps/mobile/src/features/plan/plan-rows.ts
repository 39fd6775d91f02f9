import {
  findAnyKind,
  findProducer,
  getItemAmounts,
  getStepKey,
  isStepReady,
  listTakeOps,
  type AnyKind,
  type Material,
  type Plan,
  type PlanStep,
  type ResourceAmount,
} from '@village-planner/catalog/planner';
import { getRemaining, isComplete } from '@village-planner/domain';

const MATERIAL_KINDS = ['material', 'fuel', 'tool'] as const;
export const GATHER_ROW_TYPES = [...MATERIAL_KINDS, 'substance'] as const;

/** In display order. */
const ROW_TYPES = ['item', ...GATHER_ROW_TYPES, 'step', 'take'] as const;
type ResourceRowType = Exclude<(typeof ROW_TYPES)[number], 'step'>;

interface RowIdentity {
  key: string;
  resourceId: string;
  /** As it was when the row appeared. It names a row whose item the plan no longer uses. */
  anyKind?: AnyKind;
}

export type StepPlanRow = RowIdentity & { type: 'step' } & Pick<
    PlanStep,
    'recipe' | 'forStationId'
  >;

/** What a row is about. Its amounts are read from the current plan. */
export type PlanRow = (RowIdentity & { type: ResourceRowType }) | StepPlanRow;

/** The largest amount first. */
function createRows(type: ResourceRowType, entries: readonly ResourceAmount[]): PlanRow[] {
  return [...entries]
    .sort((left, right) => right.amount - left.amount)
    .map(({ resourceId }) => ({ type, key: resourceId, resourceId }));
}

function getMaterialKind({ requiredAmount, toolAmount, fuelAmount }: Material): ResourceRowType {
  if (requiredAmount === toolAmount) return 'tool';
  return requiredAmount === fuelAmount ? 'fuel' : 'material';
}

function listItemRows(plan: Plan): PlanRow[] {
  const entries = [...plan.linesByItemId.keys()].map((resourceId) => ({
    resourceId,
    amount: getRemaining(getItemAmounts(plan, resourceId)),
  }));
  return createRows('item', entries);
}

function listGatherRows(plan: Plan): PlanRow[] {
  const { materials, substances } = plan;
  return [
    ...MATERIAL_KINDS.flatMap((kind) =>
      createRows(
        kind,
        materials.filter((material) => getMaterialKind(material) === kind),
      ).map((row) => ({ ...row, anyKind: findAnyKind(plan, row.resourceId) })),
    ),
    ...createRows('substance', substances),
  ];
}

function listCraftRows(plan: Plan, steps = plan.steps): PlanRow[] {
  const takenItemIds = new Set(listTakeOps(plan).map(({ args }) => args.itemId));
  return [
    ...steps.map((step): PlanRow => ({
      type: 'step',
      key: getStepKey(step),
      resourceId: step.productId,
      recipe: step.recipe,
      forStationId: step.forStationId,
    })),
    ...[...takenItemIds].map((resourceId): PlanRow => ({
      type: 'take',
      key: resourceId,
      resourceId,
    })),
  ];
}

function listReadyRows(plan: Plan): PlanRow[] {
  return listCraftRows(
    plan,
    plan.steps.filter((step) => isStepReady(plan, step)),
  );
}

const ROW_SOURCES = {
  items: listItemRows,
  gather: listGatherRows,
  craft: listCraftRows,
  ready: listReadyRows,
};
export type RowSource = keyof typeof ROW_SOURCES;

/** A row stays when logging finishes it, and goes when a changed goal or choice takes it away. */
function isRetainedRow(
  plan: Plan,
  previousGraph: Plan['graph'] | undefined,
  row: PlanRow,
): boolean {
  if (row.type === 'take')
    return plan.linesByItemId.get(row.resourceId)?.every(isComplete) ?? false;
  if (plan.graph === previousGraph) return true;
  const producer = findProducer(plan.graph, row.resourceId);
  if (row.type === 'step') return producer?.recipe === row.recipe;
  return row.type === 'material' && producer === null;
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
export function createRowArranger(source: RowSource): (plan: Plan) => readonly PlanRow[] {
  let rows: readonly PlanRow[] = [];
  let graph: Plan['graph'] | undefined;
  return (plan) => {
    const currentRows = ROW_SOURCES[source](plan);
    const newKeys = new Set(currentRows.map((row) => row.key));
    const keptRows = rows.filter((row) => newKeys.has(row.key) || isRetainedRow(plan, graph, row));
    for (const row of keptRows) newKeys.delete(row.key);
    if (newKeys.size > 0 || keptRows.length < rows.length) rows = mergeRows(keptRows, currentRows);
    graph = plan.graph;
    return rows;
  };
}
