import { getCredits, type CreditEvent } from '@village-planner/domain';
import type { Store } from '../store.ts';
import { observeFetchedValue, shareQuery } from './live-query.ts';

export interface Contribution {
  memberId: string;
  gathered: number;
  crafted: number;
  taskCount: number;
}

/** The events of each item that a Total held or a Missing has lowered on a line. */
function fetchCorrectedEvents(store: Store, worldId: string, since: number) {
  return store.tables.activityEvents.selectRows(
    `where worldId = ? and createdAt >= ? and not undone and itemId in (
       select itemId from activityEvents where worldId = ? and createdAt >= ? and delta < 0
         and mode in ('total', 'missing') and not isStock and not undone)`,
    [worldId, since, worldId, since],
  );
}

async function fetchContributions(store: Store, worldId: string, since: number) {
  const [contributions, correctedEvents] = await Promise.all([
    store.selectRows<Contribution>(
      `select memberId, sum(gathered) as gathered, sum(crafted) as crafted,
         sum(type = 'taskDone') as taskCount
       from activityEvents where worldId = ? and createdAt >= ? and not undone group by memberId`,
      [worldId, since],
    ),
    fetchCorrectedEvents(store, worldId, since),
  ]);
  const addCredit = ({ memberId, gathered, crafted }: CreditEvent, sign: 1 | -1) => {
    const contribution = contributions.find((candidate) => candidate.memberId === memberId);
    if (!contribution) return;
    contribution.gathered += sign * gathered;
    contribution.crafted += sign * crafted;
  };
  for (const event of correctedEvents) addCredit(event, -1);
  for (const credit of getCredits(correctedEvents)) addCredit(credit, 1);
  return contributions
    .filter(({ gathered, crafted, taskCount }) => gathered + crafted + taskCount > 0)
    .sort((left, right) => right.gathered + right.crafted - left.gathered - left.crafted);
}

/** Each member's credit for entries at or after the timestamp `since`, largest first. */
export const observeContributions = shareQuery((store, worldId: string, since: number) =>
  observeFetchedValue(store.tables.activityEvents, () => fetchContributions(store, worldId, since)),
);
