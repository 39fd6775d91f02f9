import { distinctUntilChanged, map } from 'rxjs';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { shareQuery } from '../../data/store/queries/live-query.ts';
import { observePlannedLists } from '../../data/store/queries/plans.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';

/** The unarchived lists that can hold materials. An entry changes a list's row, but not this value. */
export const observeListNames = shareQuery((store, worldId: string) =>
  observePlannedLists(store, worldId).pipe(
    map((lists) => lists.map(({ id, name }) => ({ id, name }))),
    distinctUntilChanged((left, right) => JSON.stringify(left) === JSON.stringify(right)),
  ),
);

export function useListNames(worldId: string) {
  const { t } = useTranslation('plan');
  const lists = useQuery(observeListNames, worldId) ?? [];
  const getListName = (listId: string) => lists.find(({ id }) => id === listId)?.name ?? '';
  return {
    listIds: lists.map(({ id }) => id),
    getListName,
    /** "Town hall: 130 · Harbour: 74". */
    formatShares: (shares: readonly { listId: string; amount: number }[]) =>
      joinDetails(
        ...shares
          .filter(({ amount }) => amount > 0)
          .map(({ listId, amount }) => t('listShare', { list: getListName(listId), amount })),
      ),
  };
}
