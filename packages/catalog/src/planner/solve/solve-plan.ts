import { getRemaining, type ItemLine } from '@village-planner/domain';
import { isItemId } from '../../recipes/index.ts';
import type { PlanGraph } from '../graph/types.ts';
import { addAmount, sumHeld } from './amounts.ts';
import { createSchedule } from './create-schedule.ts';
import { sumStageTotals } from './step-totals.ts';
import type { Amounts, Material, Plan, Stage } from './types.ts';

/** True when the world has ticked the station, or holds `count` of it as spare or on a line. */
export function isStationOwned(
  { graph, spare, linesByItemId }: Pick<Plan, 'graph' | 'spare' | 'linesByItemId'>,
  stationId: string,
  count: number,
): boolean {
  return (
    graph.settings.choices.ownedStationIds.has(stationId) ||
    (spare.get(stationId) ?? 0) + sumHeld(linesByItemId.get(stationId)) >= count
  );
}

function subtractAmounts(amounts: Amounts, subtractedAmounts: Amounts): Amounts {
  return new Map(
    [...amounts].map(([itemId, amount]) => [
      itemId,
      Math.max(amount - (subtractedAmounts.get(itemId) ?? 0), 0),
    ]),
  );
}

function addItemAmounts(amounts: Amounts, addedAmounts: Amounts): Amounts {
  const sums = new Map(amounts);
  for (const [resourceId, amount] of addedAmounts) {
    if (isItemId(resourceId)) addAmount(sums, resourceId, amount);
  }
  return sums;
}

function mergeMaterials(stages: readonly Stage[]): Material[] {
  const materialById = new Map<string, Material>();
  for (const material of stages.flatMap((stage) => stage.materials)) {
    const earlier = materialById.get(material.resourceId);
    materialById.set(
      material.resourceId,
      earlier
        ? {
            resourceId: material.resourceId,
            amount: earlier.amount + material.amount,
            requiredAmount: earlier.requiredAmount + material.requiredAmount,
            toolAmount: earlier.toolAmount + material.toolAmount,
            fuelAmount: earlier.fuelAmount + material.fuelAmount,
          }
        : material,
    );
  }
  return [...materialById.values()];
}

/**
 * What to gather and craft for all that the lines of `demand` lack. `demand` is in the order of the
 * lists, and `graph` was built for its items. No argument is modified.
 */
export function solvePlan(graph: PlanGraph, demand: readonly ItemLine[], spare: Amounts): Plan {
  const { settings } = graph;
  const linesByItemId = new Map<string, ItemLine[]>();
  for (const line of demand) {
    const itemLines = linesByItemId.get(line.itemId);
    if (itemLines) itemLines.push(line);
    else linesByItemId.set(line.itemId, [line]);
  }
  const lineAmounts = demand.map((line) => ({
    resourceId: line.itemId,
    amount: getRemaining(line),
  }));
  const problem = { graph, demand: lineAmounts, spare, linesByItemId, forStationId: undefined };
  const schedule = createSchedule(settings, problem);

  // A station that its own parts would need is made first. The rest then counts on it as if spare.
  const stationStages: Stage[] = [];
  let unclaimedSpare = spare;
  let expectedSpare = spare;
  const isToBeMade = (stationId: string) =>
    schedule.balances.get(stationId)?.step !== undefined &&
    !isStationOwned({ graph, spare: expectedSpare, linesByItemId }, stationId, 1);
  for (const stationGraph of graph.stationGraphs) {
    if (!isToBeMade(stationGraph.stationId)) continue;
    const stationSchedule = createSchedule(settings, {
      graph: stationGraph,
      demand: stationGraph.goalIds
        .filter(isToBeMade)
        .map((resourceId) => ({ resourceId, amount: 1 })),
      spare: expectedSpare,
      linesByItemId,
      forStationId: stationGraph.stationId,
    });
    const stage = { ...stationSchedule, spare: unclaimedSpare };
    const { consumedAmounts, producedAmounts } = sumStageTotals(settings.book, [stage]);
    stationStages.push(stage);
    unclaimedSpare = subtractAmounts(unclaimedSpare, consumedAmounts);
    expectedSpare = subtractAmounts(
      addItemAmounts(expectedSpare, producedAmounts),
      consumedAmounts,
    );
  }

  const mainSchedule =
    stationStages.length > 0
      ? createSchedule(settings, { ...problem, spare: expectedSpare })
      : schedule;
  const mainStage = { ...mainSchedule, spare: unclaimedSpare };
  const stages = [...stationStages, mainStage];
  const materials = mergeMaterials(stages);
  return {
    graph,
    linesByItemId,
    spare,
    materials: materials.filter(({ resourceId }) => isItemId(resourceId)),
    substances: materials.filter(({ resourceId }) => !isItemId(resourceId)),
    steps: [...stationStages.flatMap((stage) => stage.steps), ...mainStage.steps],
    stationStages,
    mainStage,
  };
}
