import { LIMITS } from '../limits.ts';
import { OpRefusedError, type OpNotice } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { BASE_PACK_ID } from '../rows/ids.ts';
import { requireWorld, type OpContext } from './context.ts';
import { recordEvent } from './events.ts';
import { editFields } from './field-edits.ts';

type GameArgs = OpArgs<'world.update'>;

/** The first of `preferredVersions` that has every pack, or else the newest that has. */
function findGameVersion(
  packIds: readonly string[],
  preferredVersions: readonly string[],
  packVersions: GameArgs['packVersions'] = [],
): string | undefined {
  const packs = packVersions.filter(({ packId }) => packIds.includes(packId));
  const otherVersions = [...(packs[0]?.gameVersions ?? [])].reverse();
  return [...preferredVersions, ...otherVersions].find((version) =>
    packs.every(({ gameVersions }) => gameVersions.includes(version)),
  );
}

/**
 * Packs merge one by one, and the game version gives way to them, so that two members' changes
 * always leave a version that has every enabled pack.
 */
export function updateGameSettings(context: OpContext, args: GameArgs): OpNotice | undefined {
  const world = requireWorld(context);
  const { addedPacks = [], removedPacks = [], packVersions } = args;
  const requestedVersion = args.gameVersion ?? world.gameVersion;
  const { enabledPacks: packsTime = 0, gameVersion: versionTime = 0 } = world.fieldTimes;
  const preferredVersions =
    context.at < versionTime
      ? [world.gameVersion, requestedVersion]
      : [requestedVersion, world.gameVersion];

  const keptPacks = world.enabledPacks.filter(
    (packId) => packId === BASE_PACK_ID || !removedPacks.includes(packId),
  );
  const mergedPacks = [...new Set([...keptPacks, ...addedPacks])];
  if (mergedPacks.length > LIMITS.packsPerWorld) throw new OpRefusedError('INVALID');
  const mergedVersion = findGameVersion(mergedPacks, preferredVersions, packVersions);
  const enabledPacks = mergedVersion === undefined ? keptPacks : mergedPacks;
  const gameVersion = mergedVersion ?? world.gameVersion;

  // The two values are valid only together, and already include every later edit.
  const at = Math.max(context.at, packsTime, versionTime);
  editFields({ ...context, at }, 'worlds', world.id, { enabledPacks, gameVersion });

  const details = {
    ...(gameVersion !== world.gameVersion && { gameVersion }),
    addedPacks: enabledPacks.filter((packId) => !world.enabledPacks.includes(packId)),
    removedPacks: world.enabledPacks.filter((packId) => !enabledPacks.includes(packId)),
  };
  if (details.gameVersion || details.addedPacks.length + details.removedPacks.length > 0) {
    recordEvent(context, { type: 'gameChanged', details });
  }
  const hasLostVersion = args.gameVersion !== undefined && gameVersion !== args.gameVersion;
  return mergedVersion === undefined || hasLostVersion ? 'GAME_CONFLICT' : undefined;
}
