import type { DispatchOptions, OpSource } from '../../data/store/dispatch.ts';
import { useSaveChange, useUndoLastChange } from './use-save-change.ts';

export function useUndoableDispatch(worldId: string, _listId: string) {
  const saveChange = useSaveChange(worldId);
  return {
    dispatchUndoable: (ops: OpSource, description: string, options?: DispatchOptions) =>
      saveChange(
        async () => ({ ops: typeof ops === 'function' ? await ops() : ops, description }),
        options,
      ),
    undoLastChange: useUndoLastChange(worldId),
  };
}
