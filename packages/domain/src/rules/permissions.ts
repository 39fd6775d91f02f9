import type { World } from '../rows/schemas.ts';

/** A world that is not shared has no `ownerId`, and belongs to whoever holds the device. */
export function isWorldOwner(world: Pick<World, 'ownerId'>, memberId: string): boolean {
  return world.ownerId === null || world.ownerId === memberId;
}
