import type { OpArgs, OpNotice } from '@village-planner/domain';
import { isListDeleted, refuseUnless, requireInList, type Context, type Rules } from './context.ts';
import { listLiveLines } from './describe-model.ts';

function changeGame(context: Context, args: OpArgs<'world.update'>): OpNotice | undefined {
  const { journal, record, opId } = context;
  const { addedPacks = [], removedPacks = [], packVersions = [] } = args;
  const world = journal.getFields('world') as { enabledPacks: string[]; gameVersion: string };
  const getLastWrite = () => journal.listWrites('world', 'gameVersion').at(-1);
  const at = Math.max(context.at, getLastWrite()?.at ?? 0);

  const keptPacks = world.enabledPacks.filter((packId) => !removedPacks.includes(packId));
  const allPacks = [...new Set([...keptPacks, ...addedPacks])];
  const mods = packVersions.filter(({ packId }) => allPacks.includes(packId));
  const fittingVersion = [
    ...(at > context.at ? [world.gameVersion] : []),
    args.gameVersion ?? world.gameVersion,
    world.gameVersion,
    ...mods.flatMap(({ gameVersions }) => gameVersions.toReversed()),
  ].find((version) => mods.every(({ gameVersions }) => gameVersions.includes(version)));

  const enabledPacks = fittingVersion ? allPacks : keptPacks;
  const gameVersion = fittingVersion ?? world.gameVersion;
  journal.writeFields({ ...context, at }, 'world', { enabledPacks, gameVersion });
  if (gameVersion !== world.gameVersion || enabledPacks.join() !== world.enabledPacks.join()) {
    record.hasDependents = () => getLastWrite()?.opId !== opId;
  }
  return fittingVersion === (args.gameVersion ?? gameVersion) ? undefined : 'GAME_CONFLICT';
}

function updateTask(context: Context, args: OpArgs<'task.update'>): void {
  const { journal, record, opId } = context;
  const { listId, taskId, title, note, done, removed } = args;
  const key = `task ${listId} ${taskId}`;
  requireInList(context, listId, key);
  const wasRemoved = journal.getFields(key).removed;
  journal.writeFields(context, key, { title, note, done, removed });
  if (wasRemoved || !journal.getFields(key).removed) return;

  record.restore = (restorer) => updateTask(restorer, { listId, taskId, removed: false });
  record.hasDependents = () =>
    journal.listWrites(key, 'removed').findLast((write) => write.opId !== opId)?.fields.removed ===
    true;
}

export const FIELD_RULES = {
  'world.create'({ journal }, args) {
    journal.createEntity('world', { ...args, preferStonecutter: false, deleted: false });
  },
  'world.update'(context, args) {
    const { name, icon, theme, preferStonecutter, gameVersion, addedPacks, removedPacks } = args;
    refuseUnless(name === undefined || context.actorId === context.ownerId, 'FORBIDDEN');
    context.journal.writeFields(context, 'world', { name, icon, theme, preferStonecutter });
    return (gameVersion ?? addedPacks ?? removedPacks) ? changeGame(context, args) : undefined;
  },
  'world.delete'(context) {
    refuseUnless(context.actorId === context.ownerId, 'FORBIDDEN');
    context.journal.writeFields(context, 'world', { deleted: true });
  },
  'list.create'(context, { listId, kind, name }) {
    const { journal, record } = context;
    const fields = { kind, name, note: '', coordinates: '', archived: false, deleted: true };
    journal.createEntity(`list ${listId}`, fields);
    journal.writeFields(context, `list ${listId}`, { deleted: false });
    record.hasDependents = () => listLiveLines(journal, listId).length > 0;
  },
  'list.update'(context, { listId, kind, name, note, coordinates, archived }) {
    requireInList(context, listId);
    const fields = { kind, name, note, coordinates, archived };
    context.journal.writeFields(context, `list ${listId}`, fields);
  },
  'list.delete'(context, { listId }) {
    const { journal, record } = context;
    requireInList(context, listId);
    journal.writeFields(context, `list ${listId}`, { deleted: true });
    if (!isListDeleted(context, listId)) return;
    record.restore = (restorer) =>
      journal.writeFields(restorer, `list ${listId}`, { deleted: false });
  },
  'task.create'(context, { listId, taskId, title }) {
    requireInList(context, listId);
    const fields = { title, note: '', done: false, removed: true };
    const key = `task ${listId} ${taskId}`;
    context.journal.createEntity(key, fields);
    context.journal.writeFields(context, key, { removed: false });
    context.record.hasDependents = () => context.journal.getFields(key).done === true;
  },
  'task.update': updateTask,
  'storage.update'(context, { itemId, note }) {
    context.journal.createEntity(`storageNote ${itemId}`, { note: '' });
    context.journal.writeFields(context, `storageNote ${itemId}`, { note });
  },
  'plan.choose'(context, { subject, choice }) {
    context.journal.createEntity(`choice ${subject}`, { choice: null });
    context.journal.writeFields(context, `choice ${subject}`, { choice });
  },
} satisfies Partial<Rules>;
