import { createLineLogOp, getSpareAmounts } from '@village-planner/domain';
import { createTestWorld } from '../../../../domain/src/test-support/test-world.ts';
import {
  createGatherEntryOps,
  createPlan,
  createStepOps,
  getLineCraft,
  getReadyRunCount,
  isStepReady,
  listTakeOps,
} from '../index.ts';
import { expandId, findStepOf, indexAmounts } from './plans.ts';

export const DONE = { mode: 'done' };

/** A number is a Collected entry. */
function toEntry(entry) {
  return typeof entry === 'number' ? { mode: 'collected', amount: entry } : entry;
}

/** A world with one list for each of `goalsByList`, whose entries go through the real reducer. */
export async function createTestVillage(book, goalsByList, storage = {}, choices = []) {
  const world = await createTestWorld();
  const listIds = goalsByList.map(() => crypto.randomUUID());
  let at = 1000;

  /** Resolves with the ids of the ops. */
  async function applyOps(inputs) {
    const ops = inputs.map(({ kind, args }) => world.createOp(kind, args, { at: ++at }));
    const { outcomes } = await world.applyBatch(ops);
    const refusal = outcomes.find(({ status }) => status === 'refused');
    if (refusal) throw new Error(`An op was refused: ${refusal.reason}`);
    return ops.map(({ id }) => id);
  }

  await applyOps([
    ...listIds.flatMap((listId, index) => [
      { kind: 'list.create', args: { listId, kind: 'materials', name: 'House' } },
      ...Object.entries(goalsByList[index]).map(([id, amount]) => ({
        kind: 'line.add',
        args: { listId, itemId: expandId(id), amount },
      })),
    ]),
    ...Object.entries(storage).map(([id, have]) => ({
      kind: 'storage.setHave',
      args: { itemId: expandId(id), have },
    })),
  ]);

  const listLines = () => world.listRows('materialLines');
  const getLine = (id, listIndex = 0) => world.getLine(expandId(id), listIds[listIndex]);
  const getPlan = () =>
    createPlan(book, {
      lines: listLines(),
      spare: getSpareAmounts(listLines(), world.listRows('storageItems')),
      choices,
    });

  /** The ops of each button that Gather and Craft show. */
  function listActions(plan = getPlan()) {
    return {
      gather: plan.materials
        .filter(({ amount }) => amount > 0)
        .map(({ resourceId }) => createGatherEntryOps(plan, resourceId, DONE, listLines())),
      craft: [
        ...listTakeOps(plan).map((op) => [op]),
        ...plan.steps
          .filter((step) => isStepReady(plan, step))
          .map((step) => createStepOps(plan, step, getReadyRunCount(plan, step))),
      ],
    };
  }

  return {
    world,
    getPlan,
    getLine,
    applyOps,
    listActions,
    getGather: () => indexAmounts(getPlan().materials),
    getStorage: () =>
      indexAmounts(
        world
          .listRows('storageItems')
          .map(({ itemId, have }) => ({ resourceId: itemId, amount: have })),
      ),
    listOpenItemIds: () =>
      listLines()
        .filter(({ have, target }) => have < target)
        .map(({ itemId }) => itemId),
    gatherEverything: () => applyOps(listActions().gather.flat()),
    async craftEverything() {
      for (let [ops] = listActions().craft; ops; [ops] = listActions().craft) await applyOps(ops);
    },
    logGather: (id, entry) =>
      applyOps(createGatherEntryOps(getPlan(), expandId(id), toEntry(entry), listLines())),
    logStep(id, runCount, outputAmounts?) {
      const plan = getPlan();
      return applyOps(createStepOps(plan, findStepOf(plan, id), runCount, outputAmounts));
    },
    logLine(id, entry) {
      const line = getLine(id);
      return applyOps([
        createLineLogOp(line, toEntry(entry), getLineCraft(getPlan(), line, toEntry(entry))),
      ]);
    },
    undoOps: (opIds) => applyOps(opIds.map((opId) => ({ kind: 'undo', args: { opId } }))),
  };
}
