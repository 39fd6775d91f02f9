import {
  createTakeOps,
  getHaveAfterEntry,
  type Craft,
  type ItemLine,
  type LogEntry,
  type OpInput,
} from '@village-planner/domain';
import { findProducer } from '../graph/resources.ts';
import { sumRemaining } from '../solve/amounts.ts';
import { Inventory } from '../solve/inventory.ts';
import { solvePlan } from '../solve/solve-plan.ts';
import type { Plan, Stage } from '../solve/types.ts';
import { CraftTrace } from './craft-trace.ts';

/** The stage that makes the line's item. If the plan makes none, that of a plan for `amount` more. */
function getCraftingStage(plan: Plan, line: ItemLine, amount: number): Stage {
  const { graph, linesByItemId, spare, stationStages, mainStage } = plan;
  const { itemId } = line;
  const stationStage = stationStages.find((stage) => stage.balances.get(itemId)?.step);
  const isStation = graph.stationGraphs.some(({ goalIds }) => goalIds.includes(itemId));
  if (stationStage && isStation) return stationStage;
  if (mainStage.balances.get(itemId)?.step) return mainStage;

  const { demandAmount = 0 } = mainStage.balances.get(itemId) ?? {};
  const target = amount + Math.max((spare.get(itemId) ?? 0) - demandAmount, 0);
  const lines = [...[...linesByItemId.values()].flat(), { ...line, target, have: 0 }];
  return solvePlan(graph, lines, spare).mainStage;
}

/**
 * What an entry on one of the plan's lines uses up and leaves over, for `createLineLogOp`.
 * Undefined for a gathered item, for a fall, and when no input is spare.
 */
export function getLineCraft(plan: Plan, line: ItemLine, entry: LogEntry): Craft | undefined {
  const { itemId } = line;
  const takenAmount = entry.mode === 'done' ? (plan.spare.get(itemId) ?? 0) : 0;
  const rise = getHaveAfterEntry(line, entry) - line.have - takenAmount;
  if (rise <= 0 || !findProducer(plan.graph, itemId)) return undefined;

  const trace = new CraftTrace(plan.graph.settings.book, getCraftingStage(plan, line, rise));
  // After an earlier entry, it is unknown how much of the last run is left over.
  const isWholeDemand =
    line.have === 0 && rise + takenAmount >= sumRemaining(plan.linesByItemId.get(itemId));
  const coverage = isWholeDemand
    ? trace.makeResource(itemId, rise)
    : trace.makeLineItems(itemId, rise);
  return coverage > 0
    ? { amount: Math.round(rise * coverage), changes: trace.listChanges() }
    : undefined;
}

/** One op for each line that spare items can fill. Tools and a first station's parts stay spare. */
export function listTakeOps({ linesByItemId, mainStage }: Plan): OpInput<'line.take'>[] {
  const inventory = new Inventory(mainStage);
  return [...mainStage.spare.keys()].flatMap((itemId) =>
    createTakeOps(
      linesByItemId.get(itemId) ?? [],
      new Map([[itemId, inventory.getAmount(itemId)]]),
    ),
  );
}
