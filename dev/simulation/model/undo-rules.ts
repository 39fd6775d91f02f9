import { refuseUnless, type Rules } from './context.ts';
import type { StepResult } from './journal.ts';
import { isLineStart, listRestarts } from './restore-rules.ts';

/** Whether later steps on the same item depend on the line that `result` starts, raises or ends. */
function hasDependentSteps(result: StepResult, laterResults: StepResult[]): boolean {
  const { listId, role, endedListId } = result.step;
  if (!role && !endedListId) return false;
  const endedListIds = laterResults.flatMap(({ step }) => step.endedListId ?? []);
  if (endedListIds.some((id) => id === listId || id === endedListId)) return true;
  const lineResults = laterResults.filter(({ step }) => step.listId === listId);
  return (
    isLineStart(result) &&
    lineResults.every(({ step }) => !step.role) &&
    lineResults.some(({ before, after }) => after.have > before.have)
  );
}

export const UNDO_RULES = {
  undo(context, { opId }) {
    const { journal, recordsByOpId, actorId } = context;
    const record = recordsByOpId.get(opId);
    refuseUnless(record?.hasHistory, 'GONE');
    refuseUnless(record.actorId === actorId, 'FORBIDDEN');
    if (record.isUndone) return undefined;
    if (record.hasDependents?.()) return 'UNDO_CONFLICT';

    let isRequestedAgain = false;
    for (const itemId of journal.listItemIds()) {
      const { results } = journal.replayItem(itemId);
      for (const [index, result] of results.entries()) {
        if (result.step.opId !== opId) continue;
        if (hasDependentSteps(result, results.slice(index + 1))) return 'UNDO_CONFLICT';
        if (!record.isRemoval) continue;
        isRequestedAgain = listRestarts(journal, result.step)[0]?.step.role === 'request';
      }
    }
    if (!isRequestedAgain) journal.deleteOp(opId);
    else if (record.restoredBy?.isUndone !== false) record.restore?.(context);
    record.isUndone = true;
    return undefined;
  },
} satisfies Partial<Rules>;
