import { LIMITS } from '@village-planner/domain';
import { useRef, useState } from 'react';
import { AccountDeletionError, classifyFailure } from '../../data/sync/errors.ts';
import { SyncApiError } from '../../data/sync/sync-api.ts';
import { useTranslation } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';

function getErrorKey(error: unknown) {
  if (!(error instanceof SyncApiError)) return classifyFailure(error);
  switch (error.code) {
    case 'INVITE_INVALID':
      return 'inviteInvalid';
    case 'WORLD_FULL':
      return 'worldFull';
    case 'WORLD_LIMIT':
      return 'worldLimit';
    case 'FORBIDDEN':
      return error.reason === 'OWNER_ONLY' ? 'ownerOnly' : 'notMember';
    case 'SIGN_IN_FAILED':
      return 'unknown';
    default:
      return classifyFailure(error);
  }
}

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('sharing');
  const describeError = (error: unknown) =>
    t(`errors.${getErrorKey(error)}`, { max: LIMITS.membersPerWorld });
  return (error) => describeError(error instanceof AccountDeletionError ? error.cause : error);
}

/** Runs one action at a time, and keeps its failure in the player's words. */
export function useServerAction() {
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown }>();
  // A second tap can arrive before the render that shows the first.
  const isPendingRef = useRef(false);

  function runAction(action: () => Promise<unknown>): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setFailure(undefined);
    action()
      .catch((error: unknown) => {
        playHaptic('error');
        setFailure({ error });
      })
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return {
    runAction,
    isPending,
    error: failure?.error,
    errorMessage: failure && getErrorMessage(failure.error),
    clearError: () => setFailure(undefined),
  };
}
