import { createFraction } from '../../recipes/index.ts';
import { FUEL_ITEM_ID } from '../graph/selection.ts';
import type { PlanSettings } from '../graph/types.ts';
import type { Balance } from './balances.ts';
import { addConversionSteps } from './conversion-steps.ts';
import { countRuns, type Problem, type Tally } from './count-runs.ts';
import { FUEL_INGREDIENT, sumFuelAmounts } from './fuel.ts';
import { createSubstitutes } from './substitutes.ts';
import type { Material, Schedule, Substitution } from './types.ts';
import type { ConversionRuns } from './unused-items.ts';

const ONE_AT_A_TIME = createFraction(1);

function listMaterials({ balances }: Tally, coalAmount: number): Material[] {
  return balances.all
    .filter(
      ({ resource, requiredAmount, toolAmount }) =>
        toolAmount > 0 || (requiredAmount > 0 && !resource.producer),
    )
    .map(({ resource, requiredAmount, toolAmount, spareAmount }) => ({
      resourceId: resource.id,
      amount: Math.max(requiredAmount + toolAmount - spareAmount, 0),
      requiredAmount: (resource.producer ? 0 : requiredAmount) + toolAmount,
      toolAmount,
      fuelAmount: resource.id === FUEL_ITEM_ID ? Math.min(coalAmount, requiredAmount) : 0,
    }));
}

function completeSchedule(
  tally: Tally,
  substitutions: readonly Substitution[],
  conversions: readonly ConversionRuns[],
): Schedule {
  const { forStationId, balances, fuelTicksByProcessId } = tally;
  const fuels = substitutions.find(({ ingredient }) => ingredient === FUEL_INGREDIENT)?.sources ?? [
    { resourceId: FUEL_ITEM_ID, amount: sumFuelAmounts(fuelTicksByProcessId) },
  ];
  return {
    ...addConversionSteps(tally, conversions),
    forStationId,
    balances,
    substitutions,
    fuelTicksByProcessId,
    fuels,
    materials: listMaterials(tally, fuels.at(-1)?.amount ?? 0),
  };
}

/** Items that no tag accepts come first, so that they have the first claim on their own blocks. */
function listGatheredBalances({ balances }: Tally): Balance[] {
  const countTags = ({ amountByIngredient }: Balance) => amountByIngredient?.size ?? 0;
  return balances.all
    .filter(({ resource }) => !resource.producer)
    .sort(
      (left, right) =>
        countTags(left) - countTags(right) || left.resource.index - right.resource.index,
    );
}

export function createSchedule(settings: PlanSettings, problem: Problem): Schedule {
  const plainTally = countRuns(problem);
  if (problem.spare.size === 0) return completeSchedule(plainTally, [], []);

  const { neededSpare, substitute, substitutions, conversions } = createSubstitutes(
    settings,
    plainTally,
  );
  const tally = countRuns({ ...problem, spare: neededSpare }, substitute);
  for (const balance of listGatheredBalances(tally)) substitute(balance, ONE_AT_A_TIME);
  return completeSchedule(tally, substitutions, conversions);
}
