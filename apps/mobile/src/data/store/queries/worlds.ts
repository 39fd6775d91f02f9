import {
  EMPTY_TOTALS,
  getWorldPercent,
  LOCAL_MEMBER_ID,
  type List,
  type ListTotals,
} from '@village-planner/domain';
import { observeSettings } from './device.ts';
import { deriveQuery, memoizeQuery } from './live-query.ts';
import { observeRows } from './table-queries.ts';

export interface ListSummary {
  list: List;
  totals: ListTotals;
}

export const observeReplicas = memoizeQuery((store) => observeRows(store, 'replicas'));

/** Every list on the device by id, deleted ones included. */
export const observeAllLists = memoizeQuery((store) => observeRows(store, 'lists'));

/** Totals by list id. An empty list has no row. */
export const observeAllListTotals = memoizeQuery((store) => observeRows(store, 'listTotals'));

/** The local worlds and the signed-in account's shared worlds, oldest first. */
export const observeWorlds = memoizeQuery((store) =>
  deriveQuery(
    [observeRows(store, 'worlds'), observeReplicas(store), observeSettings(store)],
    (worlds, replicas, { accountId }) =>
      [...worlds.values()]
        .filter((world) => {
          const replica = replicas.get(world.id);
          return (
            !world.deleted &&
            (!replica || (replica.accountId === accountId && !replica.isDownloading))
          );
        })
        .sort((left, right) => left.createdAt - right.createdAt),
  ),
);

/** The id under which this device's player appears in the world's rows. */
export const observeSelfMemberId = memoizeQuery((store, worldId: string) =>
  deriveQuery(
    [observeReplicas(store)],
    (replicas) => replicas.get(worldId)?.accountId ?? LOCAL_MEMBER_ID,
  ),
);

/** Current and former members, longest-standing first. */
export const observeMembers = memoizeQuery((store, worldId: string) =>
  deriveQuery([observeRows(store, 'members', { field: 'worldId', id: worldId })], (members) =>
    [...members.values()].sort((left, right) => left.joinedAt - right.joinedAt),
  ),
);

export const observePlanChoices = memoizeQuery((store, worldId: string) =>
  observeRows(store, 'planChoices', { field: 'worldId', id: worldId }),
);

export function compareByOrder(
  left: { id: string; order: number },
  right: { id: string; order: number },
): number {
  return left.order - right.order || (left.id < right.id ? -1 : 1);
}

/** The lists that are not deleted, in the player's order. */
export const observeLists = memoizeQuery((store, worldId: string) =>
  deriveQuery([observeAllLists(store)], (lists) =>
    [...lists.values()]
      .filter((list) => list.worldId === worldId && !list.deleted)
      .sort(compareByOrder),
  ),
);

export const observeListSummaries = memoizeQuery((store, worldId: string) =>
  deriveQuery([observeLists(store, worldId), observeAllListTotals(store)], (lists, totals) =>
    lists.map((list): ListSummary => ({ list, totals: totals.get(list.id) ?? EMPTY_TOTALS })),
  ),
);

export const observeWorldPercent = memoizeQuery((store, worldId: string) =>
  deriveQuery([observeListSummaries(store, worldId)], (summaries) =>
    getWorldPercent(summaries.map(({ totals }) => totals)),
  ),
);
