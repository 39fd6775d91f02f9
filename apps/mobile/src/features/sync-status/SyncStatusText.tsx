import { LOCAL_MEMBER_ID } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeUnsentOpCount } from '../../data/sync/replica/queries.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Text } from '../../ui/index.ts';
import { useIsOnline, useSyncState } from '../account/sharing-context.ts';

/** Returns why the world cannot sync now, or null if it can. */
export function useSyncProblem(worldId: string) {
  const state = useSyncState();
  const isOnline = useIsOnline();
  if (state?.isSessionEnded) return 'sessionEnded';
  if (!isOnline) return 'offline';
  const result = state?.worldResults[worldId] ?? 'succeeded';
  return result === 'succeeded' ? null : result;
}

/** Returns null for a local world. */
export function useSyncStatusText(worldId: string): string | null {
  const { t } = useTranslation('sharing');
  const memberId = useSelfMemberId(worldId);
  const unsentCount = useQuery(observeUnsentOpCount, worldId, memberId);
  const hasSynced = useSyncState()?.worldResults[worldId] === 'succeeded';
  const problem = useSyncProblem(worldId);
  if (memberId === LOCAL_MEMBER_ID) return null;

  const problemText = problem && t(`status.${problem}`);
  if (unsentCount) return joinDetails(problemText, t('status.waiting', { count: unsentCount }));
  return problemText ?? t(hasSynced && unsentCount === 0 ? 'status.synced' : 'status.syncing');
}

export function SyncStatusText({ worldId }: { worldId: string }) {
  const text = useSyncStatusText(worldId);
  if (text === null) return null;
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}
