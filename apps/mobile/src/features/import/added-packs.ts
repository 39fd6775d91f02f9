import { listGameVersions } from '@village-planner/catalog/items';
import type { OpInput, World } from '@village-planner/domain';
import { getGameChanges } from '../../data/commands/game-settings.ts';

/** The world's packs and game version with `packIds` on. The version changes only if it must. */
export function getScopeWithPacks(world: World, packIds: readonly string[]) {
  const enabledPacks = [...new Set([...world.enabledPacks, ...packIds])];
  const gameVersions = listGameVersions(enabledPacks);
  const keepsVersion = packIds.length === 0 || gameVersions.includes(world.gameVersion);
  const gameVersion = keepsVersion ? world.gameVersion : (gameVersions.at(-1) ?? world.gameVersion);
  return { enabledPacks, gameVersion };
}

export function createAddPacksOps(world: World, packIds: readonly string[]): OpInput[] {
  if (packIds.length === 0) return [];
  const args = getGameChanges(world, getScopeWithPacks(world, packIds));
  return [{ kind: 'world.update', args }];
}
