import { getRemaining } from '@village-planner/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { GAME_VERSIONS } from '../items/index.ts';
import { isItemId, loadRecipeBook } from '../recipes/index.ts';
import { createPlan, type Plan, type PlanRequest } from './index.ts';
import { generateContainerRequest } from './test-support/container-requests.ts';
import { generateFuelRequest } from './test-support/fuel-requests.ts';
import { indexAmounts } from './test-support/plans.ts';
import { generateRequest } from './test-support/random-requests.ts';
import { createTestList } from './test-support/test-list.ts';
import { addToolGoals } from './test-support/tool-requests.ts';

const TIMEOUT_MS = 120_000;
const RANDOM_RUNS = { seed: 20270109, numRuns: 50, endOnFailure: true };

/** The Gather rows that can be logged and are not complete, in display order. */
function listIncompleteRows({ materials, fuel, tools }: Plan) {
  return [
    ...materials.map((material) => ({ ...material, kind: 'material' as const })),
    ...(fuel ? [{ ...fuel, kind: 'fuel' as const }] : []),
    ...tools.map((tool) => ({ ...tool, kind: 'tool' as const })),
  ].filter(({ resourceId, amount }) => isItemId(resourceId) && amount > 0);
}

describe.each(GAME_VERSIONS)('in %s', { timeout: TIMEOUT_MS }, async (gameVersion) => {
  const book = await loadRecipeBook({ gameVersion });
  const itemIds = loadItemCatalog()
    .listItems({ gameVersion })
    .map((item) => item.id);

  function addMissingStock(request: PlanRequest): PlanRequest {
    const addedStocks = listIncompleteRows(createPlan(book, request)).map((row) => ({
      itemId: row.resourceId,
      have: row.amount,
    }));
    return { ...request, stocks: [...(request.stocks ?? []), ...addedStocks] };
  }

  test('every item alone lacks nothing once the missing amounts are in stock', () => {
    const incompleteIds = itemIds.filter((itemId) => {
      const request = addMissingStock({ goals: [{ itemId, target: 7, have: 0 }] });
      return listIncompleteRows(createPlan(book, request)).length > 0;
    });
    expect(incompleteIds).toEqual([]);
  });

  describe.each([
    ['any items', generateRequest],
    ['containers', generateContainerRequest],
    ['coal', generateFuelRequest],
  ])('a random list with %s lacks nothing', (_, generateBaseRequest) => {
    const generateRequestWithTools = (generate: fc.GeneratorValue) =>
      addToolGoals(generate, book, generateBaseRequest(generate, book, itemIds));

    test('once the missing amounts are added to its stock', async () => {
      await fc.assert(
        fc.property(fc.gen(), (generate) => {
          const request = generateRequestWithTools(generate);
          const plan = createPlan(book, addMissingStock(request));
          expect(listIncompleteRows(plan), JSON.stringify(request)).toEqual([]);
        }),
        RANDOM_RUNS,
      );
    });

    test('after Mark done on each Gather row in turn', async () => {
      await fc.assert(
        fc.asyncProperty(fc.gen(), async (generate) => {
          const request = generateRequestWithTools(generate);
          const { goals, stocks = [], choices } = request;
          const goalAmounts = indexAmounts(
            goals.map((goal) => ({ resourceId: goal.itemId, amount: getRemaining(goal) })),
          );
          const stockAmounts = indexAmounts(
            stocks.map(({ itemId, have }) => ({ resourceId: itemId, amount: have })),
          );
          const list = await createTestList(book, goalAmounts, stockAmounts, choices);
          for (const { kind, resourceId } of listIncompleteRows(list.getPlan())) {
            await list.logRow(kind, resourceId, { mode: 'done' });
          }
          expect(listIncompleteRows(list.getPlan()), JSON.stringify(request)).toEqual([]);
        }),
        RANDOM_RUNS,
      );
    });
  });
});
