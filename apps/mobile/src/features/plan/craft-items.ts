import type { Process } from '@village-planner/catalog/recipes';
import type { PlanRow, StepPlanRow } from './plan-rows.ts';

/** One element of Craft's virtualized list. */
export type CraftItem =
  | PlanRow
  | { type: 'takeHeading'; key: string }
  | { type: 'stageHeading'; key: string; stationId: string | undefined }
  | { type: 'processHeading'; key: string; process: Process };

function getGroupId({ recipe: { process }, forStationId }: StepPlanRow): string {
  return [forStationId, process.id, ...process.stationItemIds].join(' ');
}

function listHeadings(row: PlanRow, previousRow: PlanRow | undefined): CraftItem[] {
  if (row.type !== 'step') {
    return previousRow?.type === row.type ? [] : [{ type: 'takeHeading', key: 'takeHeading' }];
  }
  const previousStep = previousRow?.type === 'step' ? previousRow : undefined;
  const headings: CraftItem[] = [];
  if (row.forStationId !== previousStep?.forStationId) {
    headings.push({ type: 'stageHeading', key: `stage ${row.key}`, stationId: row.forStationId });
  }
  if (!previousStep || getGroupId(row) !== getGroupId(previousStep)) {
    headings.push({
      type: 'processHeading',
      key: `process ${row.key}`,
      process: row.recipe.process,
    });
  }
  return headings;
}

export function createCraftItems(rows: readonly PlanRow[]): CraftItem[] {
  return rows.flatMap((row, index) => [...listHeadings(row, rows[index - 1]), row]);
}
