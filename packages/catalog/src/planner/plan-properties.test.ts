import { LIMITS } from '@village-planner/domain';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../items-node/index.ts';
import { BASE_PACK_ID, PACKS } from '../items/index.ts';
import { loadRecipeBook } from '../recipes/index.ts';
import { createPlan, createPurposes } from './index.ts';
import {
  findPlanDefect,
  findPlanShortage,
  listLateStationIds,
} from './test-support/plan-defects.ts';
import { createLines, indexAmounts } from './test-support/plans.ts';
import { generateContainerRequest, generateRequest } from './test-support/random-requests.ts';

const MODDED_VERSIONS = new Set(
  PACKS.filter(({ id }) => id !== BASE_PACK_ID).flatMap(({ versions }) =>
    versions.map(({ gameVersion }) => gameVersion),
  ),
);

describe.each([...MODDED_VERSIONS])(
  'in %s with every pack',
  { timeout: 120_000 },
  async (gameVersion) => {
    const book = await loadRecipeBook({ gameVersion });
    const itemIds = loadItemCatalog()
      .listItems({ gameVersion })
      .map((item) => item.id);
    const createRequest = (ids, target) => ({
      lines: ids.flatMap((id) => createLines({ [id]: target })),
    });

    async function checkRequests(checkRequest, createRandomRequest = generateRequest) {
      await fc.assert(
        fc.property(fc.gen(), (generate) => {
          const request = createRandomRequest(generate, book, itemIds);
          checkRequest(request, JSON.stringify({ ...request, spare: [...request.spare] }));
        }),
        { seed: 20270108, numRuns: 200, endOnFailure: true },
      );
    }

    test('the plan of every item alone is feasible and minimal', () => {
      const defects = itemIds.flatMap((itemId) => {
        const defect = findPlanDefect(book, createRequest([itemId], 7));
        return defect ? [`${itemId}: ${defect}`] : [];
      });
      expect(defects).toEqual([]);
    });

    test.each([
      ['lists, spare items and choices', generateRequest],
      ['lists that empty and use up containers', generateContainerRequest],
    ])('plans of random %s are feasible', async (_, createRandomRequest) => {
      await checkRequests(
        (request, text) => expect(findPlanShortage(book, request), text).toBeNull(),
        createRandomRequest,
      );
    });

    test('nothing is missing once the missing amounts are spare', async () => {
      await checkRequests((request, text) => {
        const spare = new Map(request.spare);
        for (const { resourceId, amount } of createPlan(book, request).materials) {
          spare.set(resourceId, (spare.get(resourceId) ?? 0) + amount);
        }
        expect(indexAmounts(createPlan(book, { ...request, spare }).materials), text).toEqual({});
      });
    });

    test("a row's split by list adds up to the row", async () => {
      await checkRequests((request, text) => {
        const listIds = ['first', 'second', 'third'];
        const lines = request.lines.map((line, index) => ({ ...line, listId: listIds[index % 3] }));
        const plan = createPlan(book, { ...request, lines });
        const { splitByList } = createPurposes(plan);
        const sums = plan.materials.map(({ resourceId }) => ({
          resourceId,
          amount: splitByList(resourceId, listIds).reduce((sum, { amount }) => sum + amount, 0),
        }));
        expect(indexAmounts(sums), text).toEqual(indexAmounts(plan.materials));
      });
    });

    test('the plan of all items together is feasible', () => {
      expect(findPlanShortage(book, createRequest(itemIds, 3))).toBeNull();
    });

    test('in the plan of all stations, each is made before it is used', () => {
      const stationIds = new Set(
        book.listRecipes().flatMap(({ process }) => process.stationItemIds),
      );
      expect(listLateStationIds(createPlan(book, createRequest([...stationIds], 1)))).toEqual([]);
    });

    test('amounts stay exact when every item has the largest target', () => {
      const { materials, substances, steps } = createPlan(
        book,
        createRequest(itemIds, LIMITS.amount),
      );
      const amounts = [
        ...[...materials, ...substances].map(({ amount }) => amount),
        ...steps.map(({ productAmount }) => productAmount),
      ];
      expect(amounts.filter((amount) => !Number.isSafeInteger(amount))).toEqual([]);
    });
  },
);
