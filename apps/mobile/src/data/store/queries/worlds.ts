import { LOCAL_MEMBER_ID } from '@village-planner/domain';
import { combineLatest, distinctUntilChanged, map } from 'rxjs';
import { hasSameItems } from '../database/model-table.ts';
import type { Store } from '../store.ts';
import { copyOrigins, isCopyVisible } from './copy-origins.ts';
import { shareQuery } from './live-query.ts';
import { observeAccountId } from './settings.ts';

export const observeReplicas = shareQuery((store) => store.tables.replicas.observeRows());

/** The local worlds and the signed-in account's shared worlds and copies, oldest first. */
export const observeWorlds = shareQuery((store) =>
  combineLatest([
    store.tables.worlds.observeRows({ deleted: false }, { sortBy: 'createdAt' }),
    observeReplicas(store),
    observeAccountId(store),
    copyOrigins.observeAllValues(store),
  ]).pipe(
    map(([worlds, replicas, accountId, origins]) =>
      worlds.filter((world) => {
        const replica = replicas.find(({ id }) => id === world.id);
        if (replica) return replica.accountId === accountId && !replica.isDownloading;
        const origin = origins.get(world.id);
        return !origin || isCopyVisible(origin, accountId);
      }),
    ),
    distinctUntilChanged(hasSameItems),
  ),
);

/** Null when the world is missing, deleted or another account's. */
export function observeWorld(store: Store, worldId: string | null) {
  return observeWorlds(store).pipe(
    map((worlds) => worlds.find(({ id }) => id === worldId) ?? null),
  );
}

/** The id under which this device's player appears in the world's rows. */
export function observeSelfMemberId(store: Store, worldId: string) {
  return observeReplicas(store).pipe(
    map((replicas) => replicas.find(({ id }) => id === worldId)?.accountId ?? LOCAL_MEMBER_ID),
  );
}

/** Current and former members, longest-standing first. */
export const observeMembers = shareQuery((store, worldId: string) =>
  store.tables.members.observeRows({ worldId }, { sortBy: 'joinedAt' }),
);

export const observePlanChoices = shareQuery((store, worldId: string) =>
  store.tables.planChoices.observeRows({ worldId }),
);
