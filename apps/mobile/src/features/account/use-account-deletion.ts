import { useState } from 'react';
import { AccountDeletionError } from '../../data/sync/errors.ts';
import { useTranslation } from '../../i18n/index.ts';
import { showToast } from '../../ui/index.ts';
import { useSyncEngine } from './sharing-context.ts';
import { useServerAction } from './use-server-action.ts';

export function useAccountDeletion() {
  const { t } = useTranslation('sharing');
  const { accounts } = useSyncEngine();
  const { runAction, isPending, error, errorMessage, clearError } = useServerAction();
  const [download, setDownload] = useState<{ cancel: () => void }>();

  /** `deleteAccount` waits for downloads too, but cannot be cancelled. Resolves false if cancelled. */
  function waitForDownloads(): Promise<boolean> {
    return new Promise<boolean>((resolve, reject) => {
      setDownload({ cancel: () => resolve(false) });
      accounts.downloadAllWorlds().then(
        () => resolve(true),
        (cause: unknown) => reject(new AccountDeletionError('download', cause)),
      );
    }).finally(() => setDownload(undefined));
  }

  const startDeletion = ({ skipDownload = false } = {}) =>
    runAction(async () => {
      if (!skipDownload && !(await waitForDownloads())) return;
      await accounts.deleteAccount({ skipDownload });
      showToast({ message: t('account.deleted') });
    });

  return {
    startDeletion,
    isPending,
    /** Defined until the request is about to be sent. */
    cancelDeletion: download?.cancel,
    failedStep: error instanceof AccountDeletionError ? error.step : undefined,
    errorMessage,
    clearError,
  };
}
