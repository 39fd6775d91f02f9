import {
  BASE_PACK_ID,
  findNewestGameVersion,
  listGameVersions,
} from '@village-planner/catalog/items';
import type { OpArgs } from '@village-planner/domain';
import { getGameChanges } from '../../data/commands/game-settings.ts';
import { BIOME_IDS } from '../../ui/theme/palettes.ts';

export type WorldSettings = OpArgs<'world.create'>;

export interface WorldDraft extends WorldSettings {
  /** The version that the player picked, or that the world had. It is kept wherever it can be. */
  preferredVersion?: string;
}

/** The first eight are the default icons of the themes, in the order of `BIOME_IDS`. */
export const WORLD_ICONS = [
  'grass_block',
  'cherry_sapling',
  'netherrack',
  'oak_boat',
  'cactus',
  'spruce_sapling',
  'red_mushroom',
  'ender_eye',
  'bell',
  'diamond_pickaxe',
  'redstone',
  'minecart',
] as const;

export function getWorldIconItemId(icon: (typeof WORLD_ICONS)[number]): string {
  return `${BASE_PACK_ID}:${icon}`;
}

function getDefaultIcon(theme: string) {
  const themeIndex = BIOME_IDS.findIndex((biomeId) => biomeId === theme);
  return getWorldIconItemId(WORLD_ICONS[themeIndex] ?? 'grass_block');
}

/** The icon follows the theme while it is still the previous theme's default. */
export function changeTheme(draft: WorldDraft, theme: string): WorldDraft {
  const hasDefaultIcon = draft.icon === getDefaultIcon(draft.theme);
  return { ...draft, theme, icon: hasDefaultIcon ? getDefaultIcon(theme) : draft.icon };
}

export function createDraft(world?: Partial<WorldSettings>): WorldDraft {
  const enabledPacks = world?.enabledPacks ?? [BASE_PACK_ID];
  return {
    name: world?.name ?? '',
    icon: world?.icon ?? getDefaultIcon('plains'),
    theme: world?.theme ?? 'plains',
    enabledPacks,
    gameVersion: world?.gameVersion ?? findNewestGameVersion(enabledPacks) ?? '',
    preferredVersion: world?.gameVersion,
  };
}

/** Also moves the draft to the newest game version that has every pack, unless its own does. */
export function togglePack(draft: WorldDraft, packId: string): WorldDraft {
  if (packId === BASE_PACK_ID) return draft;
  const enabledPacks = draft.enabledPacks.includes(packId)
    ? draft.enabledPacks.filter((enabledId) => enabledId !== packId)
    : [...draft.enabledPacks, packId];
  const versions = listGameVersions(enabledPacks);
  const gameVersion =
    versions.find((version) => version === draft.preferredVersion) ?? versions.at(-1);
  return { ...draft, enabledPacks, gameVersion: gameVersion ?? draft.gameVersion };
}

/** Sending only these preserves what another member changed while the editor was open. */
export function getChangedSettings(initial: WorldDraft, draft: WorldDraft): OpArgs<'world.update'> {
  const changes = getGameChanges(initial, draft);
  for (const field of ['name', 'icon', 'theme'] as const) {
    if (draft[field] !== initial[field]) changes[field] = draft[field];
  }
  return changes;
}
