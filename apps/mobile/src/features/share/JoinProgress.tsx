import { useEffect } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { LoadingState, playHaptic, showToast } from '../../ui/index.ts';
import { ActionError } from '../account/ActionError.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { SyncFailureNotice } from '../sync-status/SyncFailureNotice.tsx';
import { useSyncProblem } from '../sync-status/SyncStatusText.tsx';
import { observeAbsenceReason } from '../worlds/absence-reason.ts';

interface JoinProgressProps {
  worldId: string;
  /** The world's name according to the invitation. */
  expectedName: string | undefined;
}

/** Follows the download of a world that the player has joined, and opens the world when it arrives. */
export function JoinProgress({ worldId, expectedName }: JoinProgressProps) {
  const { t } = useTranslation('sharing');
  const navigation = useAppNavigation();
  const name = useWorld(worldId)?.name;
  const absenceReason = useQuery(observeAbsenceReason, worldId);
  const problem = useSyncProblem(worldId);

  useEffect(() => {
    if (name === undefined) return;
    playHaptic('success');
    navigation.replace('WorldHome', { worldId });
    if (expectedName !== undefined && expectedName !== name) {
      showToast({ message: t('join.nameDiffers', { name, expectedName }) });
    }
  }, [name, expectedName, worldId, navigation, t]);

  if (name !== undefined) return null;
  if (absenceReason === 'unknown') return <ActionError message={t('join.worldGone')} />;
  if (problem === null) return <LoadingState label={t('join.downloading')} />;
  const failure = problem === 'offline' ? 'unreachable' : problem;
  return <SyncFailureNotice title={t('join.downloadFailed')} failure={failure} worldId={worldId} />;
}
