import { OpRefusedError, type OpNotice } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { getPlanChoiceId } from '../rows/ids.ts';
import { isWorldOwner } from '../rules/permissions.ts';
import { requireWorld, type OpContext } from './context.ts';
import { editFields } from './field-edits.ts';
import { updateGameSettings } from './game-settings.ts';
import { insertBoundedRow } from './row-counts.ts';

export function createWorld({ rows, at }: OpContext, args: OpArgs<'world.create'>): void {
  if (rows.getRow('worlds', rows.worldId)) throw new OpRefusedError('INVALID');
  rows.putRow('worlds', {
    id: rows.worldId,
    name: args.name,
    icon: args.icon,
    theme: args.theme,
    enabledPacks: args.enabledPacks,
    gameVersion: args.gameVersion,
    preferStonecutter: false,
    ownerId: null,
    shared: false,
    listCount: 0,
    storageItemCount: 0,
    choiceCount: 0,
    jobCount: 0,
    nextOrder: 0,
    createdAt: at,
    updatedAt: at,
    deleted: false,
    fieldTimes: {},
  });
}

export function updateWorld(
  context: OpContext,
  args: OpArgs<'world.update'>,
): OpNotice | undefined {
  const { rows, actorId, at } = context;
  const { name, icon, theme, preferStonecutter, gameVersion, addedPacks, removedPacks } = args;
  if (name !== undefined && !isWorldOwner(requireWorld(context), actorId)) {
    throw new OpRefusedError('FORBIDDEN');
  }
  const changes = { name, icon, theme, preferStonecutter };
  const world = editFields(context, 'worlds', rows.worldId, changes);
  rows.putRow('worlds', { ...world, updatedAt: Math.max(world.updatedAt, at) });
  const changesGame = (gameVersion ?? addedPacks ?? removedPacks) !== undefined;
  return changesGame ? updateGameSettings(context, args) : undefined;
}

export function deleteWorld(context: OpContext): void {
  const world = requireWorld(context);
  if (!isWorldOwner(world, context.actorId)) throw new OpRefusedError('FORBIDDEN');
  context.rows.putRow('worlds', {
    ...world,
    deleted: true,
    updatedAt: Math.max(world.updatedAt, context.at),
  });
}

export function setPlanChoice(
  context: OpContext,
  { subject, choice }: OpArgs<'plan.choose'>,
): void {
  const { rows } = context;
  const { worldId } = rows;
  const id = getPlanChoiceId(worldId, subject);
  if (!rows.getRow('planChoices', id)) {
    insertBoundedRow(rows, 'planChoices', { id, worldId, subject, choice: null, fieldTimes: {} });
  }
  editFields(context, 'planChoices', id, { choice });
}
