import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeHiddenReason } from '../../data/sync/replica/queries.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useAdoptCopies } from '../account/use-adopt-copies.ts';

/** Returns `EmptyState` props for a world that is on this device but hidden, and otherwise null. */
export function useHiddenWorldText(worldId: string) {
  const { t } = useTranslation('sharing');
  const adoptCopies = useAdoptCopies();
  const reason = useQuery(observeHiddenReason, worldId) ?? 'missing';
  if (reason === 'missing') return null;
  return {
    title: t(`hidden.${reason}.title`),
    message: t(`hidden.${reason}.message`),
    ...(reason === 'deletedAccount' && { action: { label: t('copies.adopt'), onPress: adoptCopies } }),
  };
}
