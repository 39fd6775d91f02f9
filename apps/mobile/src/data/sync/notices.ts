import { REFUSAL_REASONS, type OpOutcome } from '@village-planner/domain';
import type { OpResult } from '@village-planner/domain/wire';
import type { OutboxEntry } from '../store/database/rows.ts';
import type { SyncNotice } from './environment.ts';

/** Returns one notice for each kind of outcome that the player must hear about. */
export function getNotices(
  sentEntries: readonly OutboxEntry[],
  results: readonly OpResult[],
): SyncNotice[] {
  // After a restore, the server repeats notices that the player has already seen.
  const resentIds = new Set(
    sentEntries.filter(({ acknowledgedAt }) => acknowledgedAt !== null).map(({ id }) => id),
  );
  const countResults = (isMatch: (outcome: OpOutcome, opId: string) => boolean) =>
    results.filter(({ outcome, opId }) => isMatch(outcome, opId)).length;

  const notices: SyncNotice[] = [
    {
      type: 'lineRemoved',
      opCount: countResults(
        (outcome, opId) =>
          outcome.status === 'applied' && outcome.notice === 'LINE_REMOVED' && !resentIds.has(opId),
      ),
    },
    ...REFUSAL_REASONS.map((reason): SyncNotice => ({
      type: 'refused',
      reason,
      opCount: countResults((outcome) => outcome.status === 'refused' && outcome.reason === reason),
    })),
  ];
  return notices.filter(({ opCount }) => opCount > 0);
}
