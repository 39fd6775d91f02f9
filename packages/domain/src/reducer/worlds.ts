import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { getPlanChoiceId } from '../rows/ids.ts';
import type { PlanChoice } from '../rows/schemas.ts';
import { isWorldOwner } from '../rules/permissions.ts';
import { requireWorld, type OpContext } from './context.ts';
import { mergeFields } from './merge-fields.ts';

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
    nextOrder: 0,
    createdAt: at,
    updatedAt: at,
    deleted: false,
    fieldTimes: {},
  });
}

export function updateWorld(context: OpContext, args: OpArgs<'world.update'>): void {
  const world = requireWorld(context);
  const { name, icon, theme, enabledPacks, gameVersion, preferStonecutter } = args;
  if (name !== undefined && !isWorldOwner(world, context.actorId)) {
    throw new OpRefusedError('FORBIDDEN');
  }
  const changes = { name, icon, theme, enabledPacks, gameVersion, preferStonecutter };
  context.rows.putRow('worlds', {
    ...mergeFields(world, changes, context.at),
    updatedAt: Math.max(world.updatedAt, context.at),
  });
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
  { rows, at }: OpContext,
  { subject, choice }: OpArgs<'plan.choose'>,
): void {
  const id = getPlanChoiceId(rows.worldId, subject);
  const planChoice: PlanChoice = rows.getRow('planChoices', id) ?? {
    id,
    worldId: rows.worldId,
    subject,
    choice: null,
    fieldTimes: {},
  };
  rows.putRow('planChoices', mergeFields(planChoice, { choice }, at));
}
