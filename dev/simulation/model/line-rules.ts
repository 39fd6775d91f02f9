import {
  getLineKey,
  isListDeleted,
  refuseUnless,
  requireInList,
  type Context,
  type Rules,
} from './context.ts';
import type { Counter } from './item-counters.ts';
import { copyJobs, releaseJobs } from './job-rules.ts';
import type { LineKey } from './journal.ts';
import { appendNote, restoreLine, restoreTarget, setTarget } from './restore-rules.ts';

function raiseTarget(counter: Counter, amount: number): void {
  counter.target = counter.removed ? amount : counter.target + amount;
  counter.removed = false;
}

/** Clears the note and the jobs of a line that is not live at the op's time. */
function prepareLine(context: Context, line: LineKey): void {
  const { journal, at } = context;
  const key = getLineKey(line);
  requireInList(context, line.listId);
  if (journal.hasEntity(key) && journal.getCounter(line, at).removed) {
    journal.writeFields(context, key, { note: '' });
    releaseJobs(context, key);
  }
  journal.createEntity(key, { listId: line.listId, itemId: line.itemId, note: '' });
}

function prepareSuccessor(context: Context, oldLine: LineKey, newLine: LineKey): void {
  const { journal, at } = context;
  const isEndedLater = journal
    .replayItem(oldLine.itemId)
    .results.some(({ step }) => step.at > at && step.endedListId === oldLine.listId);
  requireInList(context, oldLine.listId);
  refuseUnless(!journal.getCounter(oldLine, at).removed && !isEndedLater, 'GONE');
  prepareLine(context, newLine);
  appendNote(context, newLine, journal.getFields(getLineKey(oldLine)).note as string);
  copyJobs(context, getLineKey(oldLine), getLineKey(newLine));
}

function requestAmount(context: Context, line: LineKey, amount: number): void {
  context.journal.addStep(context, line, {
    role: 'request',
    apply: (counter) => raiseTarget(counter, amount),
  });
}

function removeLine(context: Context, line: LineKey, seenHave: number): void {
  context.journal.addStep(context, line, {
    endedListId: line.listId,
    apply(counter) {
      const amount = counter.removed ? 0 : Math.min(seenHave, counter.have);
      counter.have -= amount;
      counter.discardedHave += amount;
      counter.removed = true;
    },
  });
}

function recordTargetChange({ record }: Context, line: LineKey, previousTarget: number): void {
  record.restore =
    previousTarget === 0 ? null : (restorer) => restoreTarget(restorer, line, previousTarget);
}

export const LINE_RULES = {
  'line.add'(context, args) {
    prepareLine(context, args);
    requestAmount(context, args, args.amount);
  },
  'line.put'(context, args) {
    const { journal, record, at } = context;
    const { target, initialHave = 0, have } = args;
    prepareLine(context, args);
    const before = journal.getCounter(args, at);
    if (before.removed || (have ?? before.have) !== before.have) record.restore = null;
    if (!before.removed && before.target !== target)
      recordTargetChange(context, args, before.target);
    journal.addStep(context, args, {
      role: 'request',
      apply(counter) {
        if (have !== undefined || (counter.removed && initialHave > 0)) {
          Object.assign(counter, { have: have ?? initialHave, discardedHave: 0 });
        }
        Object.assign(counter, { target, removed: false });
      },
    });
  },
  'line.setTarget'(context, args) {
    requireInList(context, args.listId, getLineKey(args));
    const { target } = context.journal.getCounter(args, context.at);
    if (target !== args.target) recordTargetChange(context, args, target);
    setTarget(context, args, args.target);
  },
  'line.remove'(context, args) {
    const { journal, record, at } = context;
    requireInList(context, args.listId, getLineKey(args));
    const { target, have, removed } = journal.getCounter(args, at);
    const { listId, itemId, seenHave = have } = args;
    const isMovedLater = journal
      .replayItem(itemId)
      .results.some(
        ({ step }) => step.at > at && step.role === 'request' && step.endedListId === listId,
      );
    refuseUnless(!isMovedLater, 'GONE');
    removeLine(context, args, seenHave);
    if (removed) return;
    const note = journal.getFields(getLineKey(args)).note as string;
    const removal = { opId: context.opId, listId, itemId, target, seenHave, note };
    record.isRemoval = true;
    record.restore = (restorer) => restoreLine(restorer, removal);
  },
  'line.replace'(context, args) {
    const newLine = { listId: args.listId, itemId: args.newItemId };
    prepareSuccessor(context, args, newLine);
    const { target, have } = context.journal.getCounter(args, context.at);
    removeLine(context, args, args.seenHave ?? have);
    requestAmount(context, newLine, target);
  },
  'line.move'(context, args) {
    const newLine = { listId: args.newListId, itemId: args.itemId };
    prepareSuccessor(context, args, newLine);
    context.record.hasDependents = () => isListDeleted(context, args.listId);
    context.journal.addStep(context, newLine, {
      role: 'request',
      endedListId: args.listId,
      apply(counter, item) {
        const source = item.getCounter(args.listId);
        if (source.removed) return;
        raiseTarget(counter, source.target);
        counter.have += source.have;
        Object.assign(source, { have: 0, removed: true });
      },
    });
  },
  'line.update'(context, args) {
    requireInList(context, args.listId, getLineKey(args));
    context.journal.writeFields(context, getLineKey(args), { note: args.note });
  },
} satisfies Partial<Rules>;
