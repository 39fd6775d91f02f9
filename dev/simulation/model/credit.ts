import { STORAGE } from './item-counters.ts';
import type { StepResult } from './journal.ts';

/** One item: `gathered <memberId>`, `crafted <memberId>`, or null if it credits nobody. */
type Token = string | null;

/** The items that the step put on its counter, with the first to be corrected last. */
function createTokens({ step, before, after, rise }: StepResult): Token[] {
  const creditedCount = step.credit ? rise : 0;
  const craftedCount = Math.min(creditedCount, step.credit?.craftedAmount ?? 0);
  return [
    ...Array<Token>(after.have - before.have - creditedCount).fill(null),
    ...Array<Token>(craftedCount).fill(step.listId === STORAGE ? null : `crafted ${step.actorId}`),
    ...Array<Token>(creditedCount - craftedCount).fill(`gathered ${step.actorId}`),
  ];
}

/** Keeps a stack of tokens for each counter of one item, and returns the tokens that remain. */
export function listCreditTokens(results: readonly StepResult[]): string[] {
  const stacks = new Map<string, Token[]>();
  for (const result of results) {
    const { listId, endedListId, role, credit } = result.step;
    const delta = result.after.have - result.before.have;
    const stack = stacks.get(listId) ?? [];
    if (delta < 0 && credit?.isCorrection) stacks.set(listId, stack.slice(0, delta));
    if (delta <= 0 || role === 'restore') continue;
    stacks.set(
      listId,
      stack.concat(endedListId ? (stacks.get(endedListId) ?? []) : createTokens(result)),
    );
    if (endedListId) stacks.delete(endedListId);
  }
  return [...stacks.values()].flat().filter((token) => token !== null);
}
