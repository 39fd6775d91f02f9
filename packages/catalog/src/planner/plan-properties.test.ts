import { LIMITS } from '@village-planner/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { GAME_VERSIONS } from '../items/index.ts';
import { loadRecipeBook } from '../recipes/index.ts';
import { createPlan, describeStep, getPurpose, type PlanRequest } from './index.ts';
import { generateContainerRequest } from './test-support/container-requests.ts';
import { createInstructions, findShortage } from './test-support/execute-plan.ts';
import { generateFuelRequest } from './test-support/fuel-requests.ts';
import { findPlanDefect } from './test-support/plan-defects.ts';
import { generateRequest } from './test-support/random-requests.ts';

const TIMEOUT_MS = 120_000;
const RANDOM_RUNS = { seed: 20270108, numRuns: 150, endOnFailure: true };

function summarizePlan(plan) {
  const { materials, substances, fuel, tools, leftovers, steps } = plan;
  const stepDetails = steps.map((step) => [
    step.recipe.id,
    step.runCount,
    describeStep(plan, step),
  ]);
  const purposes = materials.map(({ resourceId }) => getPurpose(plan, resourceId));
  return { materials, substances, fuel, tools, leftovers, stepDetails, purposes };
}

/** What two plans with the same `steps` array must have in common. */
function summarizeSchedule({ tools, substances, stationItemIds, fuel }) {
  const toolIds = tools.map(({ resourceId }) => resourceId);
  return { toolIds, substances, stationItemIds, hasFuel: fuel !== null };
}

function mapCounters(request, mapCounter) {
  return {
    ...request,
    goals: request.goals.map(mapCounter),
    stocks: request.stocks.map(mapCounter),
  };
}

describe.each(GAME_VERSIONS)(
  'in %s with every pack',
  { timeout: TIMEOUT_MS },
  async (gameVersion) => {
    const book = await loadRecipeBook({ gameVersion });
    const itemIds = loadItemCatalog()
      .listItems({ gameVersion })
      .map((item) => item.id);
    const createRequest = (itemId: string, target: number) => ({
      goals: [{ itemId, target, have: 0 }],
    });

    test('the plan of every item alone is feasible and minimal', () => {
      const defects = itemIds.flatMap((itemId) => {
        const defect = findPlanDefect(book, createRequest(itemId, 7));
        return defect ? [`${itemId}: ${defect}`] : [];
      });
      expect(defects).toEqual([]);
    });

    async function expectNoDefectInRandomPlans(
      createRandomRequest: (generate: fc.GeneratorValue) => PlanRequest,
    ) {
      await fc.assert(
        fc.property(fc.gen(), (generate) => {
          const request = createRandomRequest(generate);
          expect(findPlanDefect(book, request), JSON.stringify(request)).toBeNull();
        }),
        RANDOM_RUNS,
      );
    }

    test('plans of random lists, stock and choices are feasible and minimal', async () => {
      await expectNoDefectInRandomPlans((generate) => generateRequest(generate, book, itemIds));
    });

    test('random plans with by-products and containers are feasible and minimal', async () => {
      const hasByProducts = (itemId: string) =>
        createPlan(book, createRequest(itemId, 1)).graph.steps.some(
          (step) => step.containerLoop !== null || step.outputs.length > 1,
        );
      const goalItemIds = itemIds.filter(hasByProducts);
      await expectNoDefectInRandomPlans((generate) => generateRequest(generate, book, goalItemIds));
    });

    test('random plans that empty and use up stocked containers are feasible and minimal', async () => {
      await expectNoDefectInRandomPlans((generate) => generateContainerRequest(generate, book));
    });

    test('random plans that yield and burn coal are feasible and minimal', async () => {
      await expectNoDefectInRandomPlans((generate) => generateFuelRequest(generate, book));
    });

    function expectSamePlansWithReuse(request, nextRequest) {
      const plan = createPlan(book, request);
      const nextPlan = createPlan(book, nextRequest, plan);
      expect(summarizePlan(plan)).toEqual(summarizePlan(createPlan(book, request)));
      expect(summarizePlan(nextPlan)).toEqual(summarizePlan(createPlan(book, nextRequest)));
      if (nextPlan.steps === plan.steps) {
        expect(summarizeSchedule(nextPlan)).toEqual(summarizeSchedule(plan));
      }
    }

    test('passing the previous plan changes neither plan when every amount changes', async () => {
      await fc.assert(
        fc.property(fc.gen(), (generate) => {
          const request = generateRequest(generate, book, itemIds);
          const changeHave = (counter) => ({ ...counter, have: generate(fc.nat, 5) });
          expectSamePlansWithReuse(request, mapCounters(request, changeHave));
        }),
        RANDOM_RUNS,
      );
    });

    test('passing the previous plan changes neither plan when one amount changes', async () => {
      await fc.assert(
        fc.property(fc.gen(), fc.boolean(), (generate, hasContainers) => {
          const request = hasContainers
            ? generateContainerRequest(generate, book)
            : generateRequest(generate, book, itemIds);
          const counters = [...request.goals, ...request.stocks];
          const changedCounter = counters[generate(fc.nat, counters.length - 1)];
          const changeHave = (counter) =>
            counter === changedCounter ? { ...counter, have: generate(fc.nat, 20) } : counter;
          expectSamePlansWithReuse(request, mapCounters(request, changeHave));
        }),
        RANDOM_RUNS,
      );
    });

    test('passing the previous plan changes neither plan when the amounts of coal change', async () => {
      await fc.assert(
        fc.property(fc.gen(), (generate) => {
          const request = generateFuelRequest(generate, book);
          const changeHave = (counter) =>
            counter.itemId === 'minecraft:coal'
              ? { ...counter, have: generate(fc.nat, 20) }
              : counter;
          expectSamePlansWithReuse(request, mapCounters(request, changeHave));
        }),
        RANDOM_RUNS,
      );
    });

    test('the plan of all items together is feasible', () => {
      const request = { goals: itemIds.map((itemId) => ({ itemId, target: 3, have: 0 })) };
      expect(findShortage(book, createInstructions(createPlan(book, request), request))).toBeNull();
    });

    test('default recipes form no cycle', () => {
      const cycleBreakIds = itemIds.flatMap((itemId) => [
        ...createPlan(book, createRequest(itemId, 1)).graph.cycleBreakIds,
      ]);
      expect([...new Set(cycleBreakIds)]).toEqual([]);
    });

    test('amounts stay exact when every item has the largest target', () => {
      const goals = itemIds.map((itemId) => ({ itemId, target: LIMITS.amount, have: 0 }));
      const { materials, substances, steps } = createPlan(book, { goals });
      const amounts = [
        ...[...materials, ...substances].map(({ amount }) => amount),
        ...steps.map(({ productAmount }) => productAmount),
      ];
      expect(amounts.filter((amount) => !Number.isSafeInteger(amount))).toEqual([]);
    });
  },
);
