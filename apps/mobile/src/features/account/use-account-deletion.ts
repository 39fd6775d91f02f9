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
  const [wasDownloadSkipped, setWasDownloadSkipped] = useState(false);
  const failedStep = error instanceof AccountDeletionError ? error.step : undefined;

  /** `deleteAccount` waits for downloads too, but cannot be cancelled. Resolves false if cancelled. */
  function waitForDownloads(): Promise<boolean> {
    return new Promise<boolean>((resolve, reject) => {
      setDownload({ cancel: () => resolve(false) });
      accounts.downloadAllWorlds().then(
        () => resolve(true),
        // A retry that fails here cannot say that an earlier request had no effect.
        (cause: unknown) => reject(new AccountDeletionError(failedStep ?? 'download', cause)),
      );
    }).finally(() => setDownload(undefined));
  }

  const startDeletion = ({ skipDownload = false } = {}) =>
    runAction(async () => {
      setWasDownloadSkipped(skipDownload);
      if (!skipDownload && !(await waitForDownloads())) return;
      await accounts.deleteAccount({ skipDownload });
      showToast({ message: t('account.deleted') });
    });

  return {
    startDeletion,
    retryDeletion: () => startDeletion({ skipDownload: wasDownloadSkipped }),
    isPending,
    /** Defined until the request is about to be sent. */
    cancelDeletion: download?.cancel,
    failedStep,
    errorMessage,
    clearError,
  };
}
