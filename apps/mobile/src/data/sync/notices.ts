import { OP_NOTICES, REFUSAL_REASONS } from '@village-planner/domain';
import type { OpResult } from '@village-planner/domain/wire';
import type { OutboxEntry } from '../store/database/rows.ts';
import type { SyncNotice } from './environment.ts';

/** Returns one notice for each kind of outcome that the player must hear about. */
export function getOpNotices(
  answeredEntries: readonly OutboxEntry[],
  results: readonly OpResult[],
): SyncNotice[] {
  // After a restore, the server repeats notices that the player has already seen.
  const resentIds = new Set(
    answeredEntries.filter(({ acknowledgedAt }) => acknowledgedAt !== null).map(({ id }) => id),
  );
  const codes = results.map(({ opId, outcome }) => {
    if (outcome.status === 'refused') return outcome.reason;
    return resentIds.has(opId) ? undefined : outcome.notice;
  });
  const countOps = (code: string) => codes.filter((otherCode) => otherCode === code).length;
  return [
    ...OP_NOTICES.map(
      (notice) => ({ type: 'applied', notice, opCount: countOps(notice) }) as const,
    ),
    ...REFUSAL_REASONS.map(
      (reason) => ({ type: 'refused', reason, opCount: countOps(reason) }) as const,
    ),
  ].filter(({ opCount }) => opCount > 0);
}
