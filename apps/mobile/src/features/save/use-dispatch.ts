import { LIMITS, OpRefusedError, type Op, type RefusalReason } from '@village-planner/domain';
import { dispatchOps, type DispatchOptions, type OpSource } from '../../data/store/dispatch.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { i18n } from '../../i18n/index.ts';
import { playHaptic, showToast } from '../../ui/index.ts';

export function getRefusalMessage(reason: RefusalReason): string {
  return i18n.t(`refusals.${reason}`, { ns: 'store', ...LIMITS });
}

/** Tells the player why a write to the store failed. */
export function reportWriteFailure(error: unknown): void {
  const isRefusal = error instanceof OpRefusedError;
  if (!isRefusal) console.error('Store write failed.', error);
  const message = isRefusal
    ? getRefusalMessage(error.reason)
    : i18n.t('writeFailed', { ns: 'store' });
  playHaptic('error');
  showToast({ message, tone: 'error' });
}

/** `dispatchOps` for screens: resolves with null after it has shown the player a failure. */
export function useDispatch(): (
  worldId: string,
  opSource: OpSource,
  options?: DispatchOptions,
) => Promise<Op[] | null> {
  const store = useStore();
  return (worldId, opSource, options) =>
    dispatchOps(store, worldId, opSource, options).catch((error: unknown) => {
      reportWriteFailure(error);
      return null;
    });
}
