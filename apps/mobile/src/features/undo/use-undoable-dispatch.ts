import { createUndoOps } from '@village-planner/domain';
import type { DispatchOptions, OpSource } from '../../data/store/dispatch.ts';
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

export function useUndoableDispatch(worldId: string, listId: string) {
  const { t } = useTranslation(['logging', 'common']);
  const dispatch = useDispatch();

  async function undoChange(change: UndoableChange): Promise<void> {
    forgetChange(change);
    if (await dispatch(worldId, change.inverseOps)) {
      showToast({ message: t('undone', { change: change.description }) });
    }
  }

  async function saveChange(
    opSource: OpSource,
    description: string,
    options?: DispatchOptions,
  ): Promise<boolean> {
    const ops = await dispatch(worldId, opSource, options);
    if (!ops) return false;
    if (ops.length === 0) return true;
    const change = { listId, description, inverseOps: createUndoOps(ops) };
    rememberChange(change);
    const action = { label: t('common:undo'), onPress: () => void undoChange(change) };
    showToast({ message: description, action });
    return true;
  }

  /** Resolves with whether the ops were saved. */
  const dispatchUndoable: typeof saveChange = (...args) => {
    const result = saveChange(...args);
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
