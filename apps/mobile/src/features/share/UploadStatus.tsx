import { useTranslation } from '../../i18n/index.ts';
import { Button, LoadingState, Text } from '../../ui/index.ts';
import { ActionError } from '../account/ActionError.tsx';
import { useSyncEngine } from '../account/sharing-context.ts';
import { useServerAction } from '../account/use-server-action.ts';
import { SyncFailureNotice } from '../sync-status/SyncFailureNotice.tsx';
import { useSyncProblem } from '../sync-status/SyncStatusText.tsx';

/** An unfinished first share. The engine retries it until it succeeds or the player cancels. */
export function UploadStatus({ worldId }: { worldId: string }) {
  const { t } = useTranslation('sharing');
  const { worlds } = useSyncEngine();
  const { runAction, isPending, errorMessage } = useServerAction();
  const problem = useSyncProblem(worldId);
  return (
    <>
      {problem === null && <LoadingState label={t('share.uploading')} />}
      {problem === 'offline' && <Text align="center">{t('share.waiting')}</Text>}
      {problem !== null && problem !== 'offline' && (
        <SyncFailureNotice title={t('share.failed')} failure={problem} worldId={worldId} />
      )}
      <Button
        variant="outline"
        label={t('share.cancel')}
        isLoading={isPending}
        onPress={() => runAction(() => worlds.cancelShare(worldId))}
      />
      <ActionError message={errorMessage} />
    </>
  );
}
