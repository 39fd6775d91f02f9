import type { Craft } from '@village-planner/domain';
import {
  getLineKey,
  isListDeleted,
  refuseUnless,
  requireInList,
  type Context,
  type Rules,
} from './context.ts';
import { STORAGE, type Counter, type ItemCounters } from './item-counters.ts';
import type { LineKey, StepRule } from './journal.ts';

function listDeletedListIds(context: Context, itemId: string): string[] {
  const { journal } = context;
  return journal
    .listKeys('list ')
    .map((key) => key.slice('list '.length))
    .filter((listId) => journal.hasEntity(getLineKey({ listId, itemId })))
    .filter((listId) => isListDeleted(context, listId));
}

/** Returns a function that withdraws spare items for `line`, unless it is removed or deleted. */
function createWithdrawal(context: Context, { listId, itemId }: LineKey) {
  const deletedListIds = listDeletedListIds(context, itemId);
  return (item: ItemCounters, maxAmount: number) =>
    item.getCounter(listId).removed || deletedListIds.includes(listId)
      ? 0
      : item.withdrawSpare(maxAmount, [listId, ...deletedListIds]);
}

function addAmount(context: Context, line: LineKey, delta: number, credit?: StepRule['credit']) {
  const apply = (counter: Counter) => (counter.have = Math.max(counter.have + delta, 0));
  context.journal.addStep(context, line, { credit, apply });
}

function applyCraft(context: Context, craft: Craft | undefined): void {
  for (const { itemId, delta } of craft?.changes ?? []) {
    const storage = { listId: STORAGE, itemId };
    const deletedListIds = listDeletedListIds(context, itemId);
    context.journal.addStep(context, storage, {
      apply(counter, item) {
        if (delta < 0) item.withdrawSpare(-delta, deletedListIds);
        else counter.have += delta;
      },
    });
  }
}

function collectAmount(context: Context, line: LineKey, amount: number, craft?: Craft): void {
  addAmount(context, line, amount, { craftedAmount: craft?.amount ?? 0, isCorrection: false });
  applyCraft(context, craft);
}

export const AMOUNT_RULES = {
  'line.collect'(context, args) {
    refuseUnless(context.journal.hasEntity(getLineKey(args)), 'GONE');
    collectAmount(context, args, args.amount, args.craft);
    return isListDeleted(context, args.listId) ? 'LIST_DELETED' : undefined;
  },
  'line.setHave'(context, args) {
    const { journal, at } = context;
    const { have, mode, craft } = args;
    refuseUnless(journal.hasEntity(getLineKey(args)), 'GONE');
    const previousFinalHave = journal.getCounter(args).have;
    const withdrawSpare = createWithdrawal(context, args);
    journal.addStep(context, args, {
      credit: { craftedAmount: craft?.amount ?? 0, isCorrection: mode !== 'done' },
      apply(counter, item) {
        if (mode === 'done') withdrawSpare(item, have - counter.have);
        counter.have = mode === 'done' ? Math.max(counter.have, have) : have;
        counter.discardedHave = 0;
      },
    });
    const hasRisen = journal.replayItem(args.itemId, at).results.at(-1)?.rise !== 0;
    if (hasRisen && journal.getCounter(args).have > previousFinalHave) applyCraft(context, craft);
    return isListDeleted(context, args.listId) ? 'LIST_DELETED' : undefined;
  },
  'line.take'(context, args) {
    const { journal, at } = context;
    requireInList(context, args.listId, getLineKey(args));
    const before = journal.getCounter(args, at);
    const getLack = ({ target, have }: Counter) => Math.min(args.amount, target - have);
    const withdrawSpare = createWithdrawal(context, args);
    journal.addStep(context, args, {
      apply: (counter, item) => (counter.have += withdrawSpare(item, getLack(counter))),
    });
    const takenAmount = journal.getCounter(args, at).have - before.have;
    return !before.removed && takenAmount < getLack(before) ? 'SPARE_SHORT' : undefined;
  },
  'line.storeSurplus'(context, args) {
    requireInList(context, args.listId, getLineKey(args));
    context.journal.addStep(context, args, {
      apply(counter, item) {
        if (counter.removed || counter.have <= counter.target) return;
        item.getCounter(STORAGE).have += counter.have - counter.target;
        counter.have = counter.target;
      },
    });
  },
  'storage.collect': (context, { itemId, amount, craft }) =>
    collectAmount(context, { listId: STORAGE, itemId }, amount, craft),
  'storage.setHave'(context, { itemId, have }) {
    const storage = { listId: STORAGE, itemId };
    context.journal.addStep(context, storage, { apply: (counter) => (counter.have = have) });
  },
  'storage.adjust'(context, { itemId, delta, craft }) {
    addAmount(context, { listId: STORAGE, itemId }, delta);
    applyCraft(context, craft);
  },
} satisfies Partial<Rules>;
