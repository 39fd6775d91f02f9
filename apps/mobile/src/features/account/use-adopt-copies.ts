import { useStore } from '../../data/store/hooks/use-query.ts';
import { adoptOrphanedCopies } from '../../data/sync/replica/copies.ts';
import { useTranslation } from '../../i18n/index.ts';
import { showToast } from '../../ui/index.ts';
import { useAccount } from './sharing-context.ts';

/** Returns a function that moves the copies of deleted accounts to the signed-in account. */
export function useAdoptCopies(): () => void {
  const { t } = useTranslation(['sharing', 'store']);
  const store = useStore();
  const account = useAccount();
  return () => {
    if (!account) return;
    adoptOrphanedCopies(store, account.userId).then(
      () => showToast({ message: t('copies.adopted') }),
      () => showToast({ message: t('store:writeFailed'), tone: 'error' }),
    );
  };
}
