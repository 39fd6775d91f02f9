import type { Op } from '@village-planner/domain';
import type { DispatchOptions } from '../../data/store/dispatch.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { i18n } from '../../i18n/index.ts';
import { bindToastToTab, hideToast } from '../../ui/index.ts';
import { reportWriteFailure } from '../save/use-dispatch.ts';
import {
  dispatchChange,
  undoChange,
  undoLastChange,
  type Change,
  type SavedChange,
  type UndoResult,
} from './undo-history.ts';

interface ChangeWithAction extends Change {
  /** A second row of the toast. `onPress` receives the saved ops. */
  action?: { message?: string; label: string; onPress: (ops: readonly Op[]) => void };
}

interface SaveOptions extends Pick<DispatchOptions, 'changeKind'> {
  /** Shows no toast, for a result that is in plain view. */
  isQuiet?: boolean;
}

function describeUndo(result: UndoResult): string {
  if (!result) return i18n.t('undo.nothing', { ns: 'logging' });
  if (result.hasConflict) return i18n.t('notices.UNDO_CONFLICT', { ns: 'store' });
  return i18n.t('undo.done', { ns: 'logging', change: result.description });
}

function reportUndo(undo: Promise<UndoResult>): void {
  const showToast = bindToastToTab();
  undo.then((result) => showToast({ message: describeUndo(result) }), reportWriteFailure);
}

/**
 * Returns the function that saves every edit of a world, so that Undo can take it back. It resolves
 * with false after it has shown the player a failure. A `source` that is a function runs inside the
 * write, and sees every earlier edit.
 */
export function useSaveChange(worldId: string) {
  const store = useStore();

  function createToast(change: SavedChange & Pick<ChangeWithAction, 'action'>) {
    const { description, action, ops } = change;
    return {
      message: description,
      detail: action && {
        message: action.message,
        action: { label: action.label, onPress: () => action.onPress(ops) },
      },
      action: {
        label: i18n.t('undo', { ns: 'common' }),
        onPress: () => reportUndo(undoChange(store, change)),
      },
    };
  }

  return (
    source: ChangeWithAction | (() => Promise<ChangeWithAction>),
    { changeKind, isQuiet }: SaveOptions = {},
  ): Promise<boolean> => {
    const createChange = typeof source === 'function' ? source : () => source;
    const showToast = bindToastToTab();
    return dispatchChange(store, worldId, createChange, { changeKind }).then(
      (change) => {
        // An older toast's Undo would no longer take back the last change.
        if (change && isQuiet) hideToast();
        else if (change) showToast(createToast(change));
        return true;
      },
      (error: unknown) => {
        reportWriteFailure(error);
        return false;
      },
    );
  };
}

/** Returns a function that takes back the world's last change, and says what that was. */
export function useUndoLastChange(worldId: string): () => void {
  const store = useStore();
  return () => reportUndo(undoLastChange(store, worldId));
}
