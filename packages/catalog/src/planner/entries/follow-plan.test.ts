import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadItemCatalog } from '../../items-node/index.ts';
import { listTakeOps } from '../index.ts';
import { baseBook, moddedBook } from '../test-support/plans.ts';
import { generateRequest } from '../test-support/random-requests.ts';
import { createTestVillage } from '../test-support/test-village.ts';

const MAX_ACTION_COUNT = 1000;

describe.each([
  ['the base game', baseBook, 60],
  ['every mod', moddedBook, 25],
])('in random villages of %s', { timeout: 120_000 }, (_, book, numRuns) => {
  const itemIds = loadItemCatalog()
    .listItems({ gameVersion: book.gameVersion, enabledPacks: book.packIds })
    .map((item) => item.id)
    .filter((itemId) => book.defaults.findRecipe(itemId));

  async function checkVillages(choiceRoundCount, checkVillage) {
    await fc.assert(
      fc.asyncProperty(fc.gen(), async (generate) => {
        const { lines, spare, choices } = generateRequest(
          generate,
          book,
          itemIds,
          choiceRoundCount,
        );
        const goalsByList = [lines, lines.slice(0, 2)].map((listLines) =>
          Object.fromEntries(listLines.map(({ itemId, target }) => [itemId, target])),
        );
        const setup = [goalsByList, Object.fromEntries(spare), choices];
        const pickOne = (values) => values[generate(fc.nat, Math.max(values.length - 1, 0))];
        await checkVillage(await createTestVillage(book, ...setup), pickOne, JSON.stringify(setup));
      }),
      { seed: 20270109, numRuns, endOnFailure: true },
    );
  }

  test('following Gather and Craft in any order ends at 100%', async () => {
    await checkVillages(1, async (village, pickOne, setup) => {
      for (let count = 0; count < MAX_ACTION_COUNT; count++) {
        const { gather, craft } = village.listActions();
        const ops = pickOne([...gather, ...craft]);
        if (!ops) break;
        await village.applyOps(ops);
      }
      expect(village.listOpenItemIds(), setup).toEqual([]);
    });
  });

  test('once everything is gathered, no order of crafting asks for more', async () => {
    await checkVillages(0, async (village, pickOne, setup) => {
      await village.gatherEverything();
      while (village.listOpenItemIds().length > 0) {
        const { gather, craft } = village.listActions();
        expect(gather, setup).toEqual([]);
        await village.applyOps(pickOne(craft));
      }
    });
  });

  test('once everything is gathered, logging lines in parts asks for no more', async () => {
    await checkVillages(0, async (village, pickOne, setup) => {
      await village.gatherEverything();
      for (const itemId of village.listOpenItemIds()) {
        await village.applyOps(listTakeOps(village.getPlan()));
        const { have, target } = village.getLine(itemId);
        if (have < target)
          await village.logLine(
            itemId,
            pickOne([1, Math.ceil((target - have) / 2), target - have]),
          );
        expect(village.getGather(), setup).toEqual({});
      }
    });
  });
});
