import { createItemEntryOps, getStepKey, listTakeOps } from '@village-planner/catalog/planner';
import { describe, expect, test } from 'vitest';
import { dispatchOps } from '../store/dispatch.ts';
import { createTestStore } from '../store/test-support/test-store.ts';
import { createEntryOps, loadGatherOps, loadRunOps } from './entry-ops.ts';
import { listPackVersions } from './game-settings.ts';
import { loadPlan } from './load-plan.ts';

const getId = (name) => (name.includes(':') ? name : `minecraft:${name}`);
const DONE = { mode: 'done' };

/** Each element of `targetsByList` becomes a list, and maps item names to targets. */
async function createVillage(targetsByList, storedAmounts = {}) {
  const { store, worldId, dispatch } = await createTestStore();
  await dispatch('world.update', { addedPacks: ['create'], packVersions: listPackVersions() });
  const listIds = targetsByList.map(() => store.createId());
  for (const [index, listId] of listIds.entries()) {
    await dispatch('list.create', { listId, kind: 'materials', name: `List ${index}` });
    for (const [name, amount] of Object.entries(targetsByList[index])) {
      await dispatch('line.add', { listId, itemId: getId(name), amount });
    }
  }
  for (const [name, amount] of Object.entries(storedAmounts)) {
    await dispatch('storage.collect', { itemId: getId(name), amount });
  }

  const scope = { worldId, listIds };
  const fetchPlan = () => loadPlan(store, scope);
  const saveOps = (createOps) =>
    dispatchOps(store, worldId, async () => createOps(await fetchPlan()));
  const fetchStep = async (name) =>
    (await fetchPlan()).steps.find(({ productId }) => productId === getId(name));
  return {
    fetchPlan,
    fetchStep,
    takeAll: () => saveOps(listTakeOps),
    logLine: (name, entry) =>
      saveOps(() =>
        createEntryOps(
          store,
          { worldId, listId: listIds[0], kind: 'line', itemId: getId(name) },
          entry,
        ),
      ),
    logMaterial: (name, entry) => saveOps(() => loadGatherOps(store, scope, getId(name), entry)),
    logItem: (name, entry) => saveOps((plan) => createItemEntryOps(plan, getId(name), entry)),
    async logAllRuns(name, outputAmounts) {
      const step = await fetchStep(name);
      const entry = { stepKey: getStepKey(step), runCount: step.runCount, outputAmounts };
      await saveOps(() => loadRunOps(store, scope, entry));
    },
    fetchFractions: async (name) =>
      (await fetchPlan()).linesByItemId
        .get(getId(name))
        .map(({ have, target }) => `${have}/${target}`),
    fetchMissingAmount: async (name) =>
      (await fetchPlan()).materials.find(({ resourceId }) => resourceId === getId(name))?.amount,
    fetchMissingIds: async () =>
      (await fetchPlan()).materials
        .filter(({ amount }) => amount > 0)
        .map(({ resourceId }) => resourceId),
  };
}

describe("a line's surplus", () => {
  async function createVillageWithSurplus() {
    const village = await createVillage([{ cobblestone: 100, stone_bricks: 128 }]);
    await village.logLine('cobblestone', { mode: 'collected', amount: 228 });
    return village;
  }

  test('covers what recipes need', async () => {
    const village = await createVillageWithSurplus();
    expect(await village.fetchMissingAmount('cobblestone')).toBe(0);
  });

  test('is used up by a craft, down to the target', async () => {
    const village = await createVillageWithSurplus();
    await village.logLine('stone_bricks', DONE);
    expect(await village.fetchFractions('cobblestone')).toEqual(['100/100']);
  });
});

describe('several lists', () => {
  test('are summed before runs are rounded', async () => {
    const village = await createVillage([{ oak_stairs: 2 }, { oak_stairs: 2 }]);
    expect(await village.fetchMissingAmount('oak_log')).toBe(2);
  });

  test('are filled in their order by an entry in Gather', async () => {
    const village = await createVillage([{ cobblestone: 374 }, { cobblestone: 640 }]);
    await village.logLine('cobblestone', { mode: 'collected', amount: 300 });
    await village.logMaterial('cobblestone', { mode: 'collected', amount: 204 });
    expect(await village.fetchFractions('cobblestone')).toEqual(['374/374', '130/640']);
  });

  test('keep their graph after an entry', async () => {
    const village = await createVillage([{ glass: 20 }, { sand: 80 }]);
    const { graph } = await village.fetchPlan();
    await village.logMaterial('sand', { mode: 'collected', amount: 90 });
    expect((await village.fetchPlan()).graph).toBe(graph);
  });
});

describe('Storage', () => {
  test('takes what the lines do not', async () => {
    const village = await createVillage([{ sand: 80 }]);
    await village.logMaterial('sand', { mode: 'collected', amount: 3456 });
    expect(await village.fetchFractions('sand')).toEqual(['80/80']);
    expect((await village.fetchPlan()).spare.get(getId('sand'))).toBe(3376);
  });

  test('counts raw iron and ingots together', async () => {
    const village = await createVillage([{ anvil: 1, hopper: 5 }], {
      raw_iron: 30,
      iron_ingot: 26,
    });
    expect(await village.fetchMissingAmount('raw_iron')).toBe(0);
  });

  test('unpacks only the iron blocks that are needed', async () => {
    const village = await createVillage([{ hopper: 64 }], { iron_block: 64 });
    expect(await village.fetchMissingIds()).toEqual([getId('oak_log')]);
    expect((await village.fetchStep('iron_ingot')).runCount).toBe(36);
  });

  test('burns charcoal', async () => {
    const village = await createVillage([{ glass: 640 }], { charcoal: 128 });
    expect(await village.fetchMissingIds()).toEqual([getId('sand')]);
  });

  test('mixes the members of a tag', async () => {
    const village = await createVillage([{ chest: 8 }], { oak_log: 10, birch_log: 6 });
    expect(await village.fetchMissingIds()).toEqual([]);
  });
});

describe('Craft', () => {
  test('makes the press before the iron sheets', async () => {
    const village = await createVillage([
      { 'create:mechanical_mixer': 1, 'create:mechanical_press': 1 },
    ]);
    const expectedIds = ['create:mechanical_press', 'create:iron_sheet'];
    const productIds = (await village.fetchPlan()).steps.map(({ productId }) => productId);
    expect(productIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });

  test('completes the torches after Mark done on the lanterns', async () => {
    const village = await createVillage([{ lantern: 6, torch: 30 }]);
    for (const itemId of await village.fetchMissingIds()) await village.logMaterial(itemId, DONE);
    await village.logLine('lantern', DONE);
    for (const { productId } of (await village.fetchPlan()).steps)
      await village.logAllRuns(productId);
    await village.takeAll();
    expect(await village.fetchFractions('torch')).toEqual(['30/30']);
  });

  test('asks for the inputs again after runs that yield nothing', async () => {
    const village = await createVillage([{ 'create:precision_mechanism': 1 }], {
      'create:golden_sheet': 2,
    });
    await village.logAllRuns('create:precision_mechanism', { 'create:precision_mechanism': 0 });
    expect((await village.fetchStep('create:golden_sheet')).runCount).toBe(2);
  });
});

describe('an entry in Items', () => {
  test.each([
    [{ mode: 'collected', amount: 25 }, ['30/10', '25/20']],
    [{ mode: 'total', amount: 25 }, ['10/10', '15/20']],
    [{ mode: 'total', amount: 4 }, ['4/10', '0/20']],
    [{ mode: 'missing', amount: 5 }, ['30/10', '15/20']],
    [DONE, ['10/10', '20/20']],
  ])('of %o turns 30/10 and 0/20 into %o', async (entry, expectedFractions) => {
    const village = await createVillage([{ sand: 10 }, { sand: 20 }]);
    await village.logLine('sand', { mode: 'collected', amount: 30 });
    await village.logItem('sand', entry);
    expect(await village.fetchFractions('sand')).toEqual(expectedFractions);
  });

  test('that raises two lines uses up the inputs once', async () => {
    const village = await createVillage([{ glass: 10 }, { glass: 20 }], { sand: 100 });
    await village.logItem('glass', { mode: 'collected', amount: 16 });
    expect((await village.fetchPlan()).spare.get(getId('sand'))).toBe(84);
  });

  test('of Mark done uses inputs only for what Storage cannot fill', async () => {
    const village = await createVillage([{ glass: 10 }, { glass: 20 }], { sand: 100, glass: 12 });
    await village.logItem('glass', DONE);
    expect([...(await village.fetchPlan()).spare]).toEqual([[getId('sand'), 82]]);
  });
});
