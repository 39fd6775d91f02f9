import { BASE_PACK_ID, PACKS } from '@village-planner/catalog/items';
import type { OpArgs, World } from '@village-planner/domain';

type GameSettings = Pick<World, 'enabledPacks' | 'gameVersion'>;

/** Each mod's game versions, with which the reducer keeps a world valid. */
export function listPackVersions(): NonNullable<OpArgs<'world.update'>['packVersions']> {
  return PACKS.filter(({ id }) => id !== BASE_PACK_ID).map(({ id, versions }) => ({
    packId: id,
    gameVersions: versions.map(({ gameVersion }) => gameVersion),
  }));
}

/** The arguments of `world.update` that turn `previous` into `next`. Empty if they are equal. */
export function getGameChanges(previous: GameSettings, next: GameSettings): OpArgs<'world.update'> {
  const addedPacks = next.enabledPacks.filter((id) => !previous.enabledPacks.includes(id));
  const removedPacks = previous.enabledPacks.filter((id) => !next.enabledPacks.includes(id));
  const changes = {
    ...(addedPacks.length > 0 && { addedPacks }),
    ...(removedPacks.length > 0 && { removedPacks }),
    ...(next.gameVersion !== previous.gameVersion && { gameVersion: next.gameVersion }),
  };
  return Object.keys(changes).length > 0 ? { ...changes, packVersions: listPackVersions() } : {};
}
