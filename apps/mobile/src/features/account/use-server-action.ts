import { LIMITS } from '@village-planner/domain';
import { useRef, useState } from 'react';
import { SyncApiError } from '../../data/sync/sync-api.ts';
import { useTranslation } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';

function getErrorKey(error: unknown) {
  if (!(error instanceof SyncApiError)) return 'unknown';
  switch (error.code) {
    case 'NETWORK':
      return 'offline';
    case 'INVITE_INVALID':
      return 'inviteInvalid';
    case 'WORLD_FULL':
      return 'worldFull';
    case 'WORLD_LIMIT':
      return 'worldLimit';
    case 'CLIENT_TOO_OLD':
      return 'appOutdated';
    case 'SERVER_TOO_OLD':
      return 'serverOutdated';
    case 'RATE_LIMITED':
      return 'rateLimited';
    case 'SESSION_ENDED':
    case 'ACCOUNT_UNKNOWN':
      return 'sessionEnded';
    case 'FORBIDDEN':
      return error.reason === 'OWNER_ONLY' ? 'ownerOnly' : 'notMember';
    case 'INTERNAL':
    case 'UNAVAILABLE':
      return 'serverUnavailable';
    default:
      return 'unknown';
  }
}

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('sharing');
  return (error) => t(`errors.${getErrorKey(error)}`, { max: LIMITS.membersPerWorld });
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
    errorMessage: failure && getErrorMessage(failure.error),
    clearError: () => setFailure(undefined),
  };
}
