import type { LogEntry, MaterialLine, OpArgs, OpInput, TaskLine } from '@village-planner/domain';
import { createTaskMoveOps } from '../../data/commands/list-order.ts';
import { useTranslation } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';
import { isTask, type Line } from '../filter/arrange-lines.ts';
import { useLogLine } from '../log/use-log-line.ts';
import { useSaveChange } from '../undo/use-save-change.ts';

/** The edits that a player makes to one line of a list. */
export function useLineActions(worldId: string, listId: string) {
  const { t } = useTranslation('lists');
  const saveChange = useSaveChange(worldId);
  const { logAmount, takeSpareItems } = useLogLine(worldId);

  const saveOp = (op: OpInput, description: string) => saveChange({ ops: [op], description });
  const saveOpQuietly = (op: OpInput, description: string) =>
    saveChange({ ops: [op], description }, { isQuiet: true });
  const createTaskOp = (task: TaskLine, changes: Partial<OpArgs<'task.update'>>): OpInput => ({
    kind: 'task.update',
    args: { listId, taskId: task.id, ...changes },
  });

  return {
    logAmount: (itemId: string, itemName: string, entry: LogEntry) =>
      logAmount({ listId, itemId, itemName }, entry),

    takeSpareItems: (itemId: string, itemName: string) =>
      takeSpareItems({ listId, itemId, itemName }),

    setTarget: ({ itemId }: MaterialLine, itemName: string, target: number) =>
      saveOp(
        { kind: 'line.setTarget', args: { listId, itemId, target } },
        t('line.targetChanged', { item: itemName, target }),
      ),

    removeLine: (itemId: string, name: string) =>
      saveOp({ kind: 'line.remove', args: { listId, itemId } }, t('line.deleted', { name })),

    removeTask: (task: TaskLine) =>
      saveOp(createTaskOp(task, { removed: true }), t('line.deleted', { name: task.title })),

    setNote: (line: Line, name: string, note: string) =>
      saveOpQuietly(
        isTask(line)
          ? createTaskOp(line, { note })
          : { kind: 'line.update', args: { listId, itemId: line.itemId, note } },
        t('line.noteChanged', { name }),
      ),

    setTaskDone: (task: TaskLine, done: boolean) => {
      playHaptic(done ? 'success' : 'tap');
      const description = t(done ? 'task.ticked' : 'task.unticked', { title: task.title });
      return saveOpQuietly(createTaskOp(task, { done }), description);
    },

    renameTask: (task: TaskLine, title: string) =>
      saveOpQuietly(createTaskOp(task, { title }), t('task.renamed', { title })),

    moveTask: (tasks: readonly TaskLine[], fromIndex: number, toIndex: number) =>
      saveChange({
        ops: createTaskMoveOps(tasks, fromIndex, toIndex),
        description: t('task.moved', { title: tasks[fromIndex]?.title ?? '' }),
      }),
  };
}

export type LineActions = ReturnType<typeof useLineActions>;
