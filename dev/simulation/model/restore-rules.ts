import { getLineKey, refuseUnless, requireInList, type Context, type Rules } from './context.ts';
import type { Journal, LineKey, StepResult } from './journal.ts';

const MAX_NOTE_LENGTH = 370;

interface Removal extends LineKey {
  opId: string;
  target: number;
  seenHave: number;
  note: string;
}

export function appendNote(context: Context, line: LineKey, addedNote: string): void {
  const ownNote = context.journal.getFields(getLineKey(line)).note as string;
  const note = [ownNote, addedNote].filter(Boolean).join(' · ');
  if (ownNote.includes(addedNote) || note.length > MAX_NOTE_LENGTH) return;
  const lastTime = context.journal.listWrites(getLineKey(line), 'note').at(-1)?.at ?? 0;
  const at = Math.max(context.at, lastTime);
  context.journal.writeFields({ ...context, at }, getLineKey(line), { note });
}

export function setTarget(context: Context, line: LineKey, target: number): void {
  context.journal.addStep(context, line, { apply: (counter) => (counter.target = target) });
}

export function restoreTarget(context: Context, line: LineKey, target: number): void {
  requireInList(context, line.listId);
  refuseUnless(!context.journal.getCounter(line, context.at).removed, 'GONE');
  setTarget(context, line, target);
}

export function isLineStart({ before, after }: StepResult): boolean {
  return before.removed && !after.removed;
}

/** The results of the steps that made the line live after the op `opId` removed it. */
export function listRestarts(journal: Journal, removal: LineKey & { opId: string }): StepResult[] {
  const { results } = journal.replayItem(removal.itemId);
  return results
    .slice(results.findIndex(({ step }) => step.opId === removal.opId))
    .filter((result) => result.step.listId === removal.listId && isLineStart(result));
}

/** The first time from the op's on at which the line is live, or else the op's time. */
function getRestoreTime({ journal, at }: Context, line: LineKey): number {
  if (!journal.getCounter(line, at).removed) return at;
  const starts = journal.replayItem(line.itemId).results.filter(isLineStart);
  return starts.find(({ step }) => step.listId === line.listId && step.at > at)?.step.at ?? at;
}

export function restoreLine(opContext: Context, removal: Removal): void {
  const { journal, recordsByOpId } = opContext;
  requireInList(opContext, removal.listId);
  const context = { ...opContext, at: getRestoreTime(opContext, removal) };
  const { removed, target } = journal.getCounter(removal, context.at);
  const keepsTarget =
    !removed ||
    target === removal.target ||
    (recordsByOpId.get(removal.opId)?.hasHistory && listRestarts(journal, removal).length === 0);
  journal.addStep(context, removal, {
    role: 'restore',
    apply(counter) {
      const amount = Math.min(removal.seenHave, counter.discardedHave);
      counter.have += amount;
      counter.discardedHave -= amount;
      counter.target ||= removal.target;
      counter.removed = false;
    },
  });
  if (!keepsTarget) setTarget(context, removal, removal.target);
  appendNote(context, removal, removal.note);
}

export const RESTORE_RULES = {
  restore(context, { eventId }) {
    const record = context.recordsByOpId.get(eventId);
    refuseUnless(record?.restore !== undefined, 'GONE');
    if (record.isUndone || record.restoredBy?.isUndone === false) return;
    refuseUnless(record.restore, 'INVALID');
    record.restore(context);
    record.restoredBy = context.record;
  },
} satisfies Partial<Rules>;
