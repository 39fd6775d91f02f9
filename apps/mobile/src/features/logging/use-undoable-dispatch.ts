import type { Op, OpInput } from '@village-planner/domain';
import { useTranslation } from '../../i18n/index.ts';
import { runAfterPaint } from '../../platform/after-paint.ts';
import type { OpOrigin, OpSource } from '../../store/dispatch.ts';
import { useDispatch } from '../../store/use-dispatch.ts';
import { showToast } from '../../ui/index.ts';

const MAX_HISTORY_LENGTH = 100;

interface UndoableChange {
  listId: string;
  description: string;
  inverseOps: OpInput[];
}

/** This device's changes since the app started, oldest first. */
let undoHistory: UndoableChange[] = [];

function rememberChange(change: UndoableChange): void {
  undoHistory = [...undoHistory, change].slice(-MAX_HISTORY_LENGTH);
}

function forgetChange(change: UndoableChange): void {
  undoHistory = undoHistory.filter((other) => other !== change);
}

function createInverseOp(op: Op): OpInput {
  return op.kind === 'task.update'
    ? { kind: 'task.update', args: { ...op.args, removed: !op.args.removed } }
    : { kind: 'undo', args: { opId: op.id } };
}

export function useUndoableDispatch(worldId: string, listId: string) {
  const { t } = useTranslation(['logging', 'common']);
  const dispatch = useDispatch();

  async function undoChange(change: UndoableChange): Promise<void> {
    forgetChange(change);
    if (await dispatch(worldId, change.inverseOps)) {
      showToast({ message: t('undone', { change: change.description }) });
    }
  }

  /** For ops that `undo` takes back and for a task's removal. Resolves with whether they were saved. */
  async function dispatchUndoable(
    opSource: OpSource,
    description: string,
    origin?: OpOrigin,
  ): Promise<boolean> {
    const ops = await dispatch(worldId, opSource, origin);
    if (!ops) return false;
    if (ops.length === 0) return true;
    const change = { listId, description, inverseOps: ops.map(createInverseOp).reverse() };
    rememberChange(change);
    const action = { label: t('common:undo'), onPress: () => void undoChange(change) };
    // The changed row is painted first.
    runAfterPaint(() => showToast({ message: description, action }));
    return true;
  }

  const findLastChange = () => undoHistory.filter((change) => change.listId === listId).at(-1);

  return { dispatchUndoable, findLastChange, undoChange };
}
