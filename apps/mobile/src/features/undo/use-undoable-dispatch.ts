import type { Op, OpInput } from '@village-planner/domain';
import type { OpSource } from '../../data/store/dispatch.ts';
import { useTranslation } from '../../i18n/index.ts';
import { showToast } from '../../ui/index.ts';
import { useDispatch } from '../save/use-dispatch.ts';
import {
  findLastChange,
  forgetChange,
  rememberChange,
  type UndoableChange,
} from './undo-history.ts';

/** Settles once every change that has been dispatched is in the history. */
let lastDispatch: Promise<unknown> = Promise.resolve();

function trackDispatch(dispatch: Promise<unknown>): void {
  lastDispatch = dispatch;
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

  async function saveChange(opSource: OpSource, description: string): Promise<boolean> {
    const ops = await dispatch(worldId, opSource);
    if (!ops) return false;
    if (ops.length === 0) return true;
    const change = { listId, description, inverseOps: ops.map(createInverseOp).reverse() };
    rememberChange(change);
    const action = { label: t('common:undo'), onPress: () => void undoChange(change) };
    showToast({ message: description, action });
    return true;
  }

  /** For ops that `undo` takes back and for a task's removal. Resolves with whether they were saved. */
  const dispatchUndoable: typeof saveChange = (opSource, description) => {
    const result = saveChange(opSource, description);
    trackDispatch(result);
    return result;
  };

  /** The last change may still be queued behind another write. */
  async function undoLastChange(): Promise<void> {
    await lastDispatch;
    const change = findLastChange(listId);
    if (change) await undoChange(change);
  }

  return { dispatchUndoable, undoLastChange };
}
