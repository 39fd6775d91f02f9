import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { defineWorldSetting } from '../../data/store/queries/world-settings.ts';
import { observeListNames } from '../../features/plan/use-list-names.ts';
import { reportWriteFailure } from '../../features/save/use-dispatch.ts';

/** The unticked lists are stored, so that a new list joins the plan. */
const untickedSetting = defineWorldSetting<string[]>('untickedListIds', []);

/** The lists that this device plans together. Undefined while they load. */
export function useTickedLists(worldId: string) {
  const store = useStore();
  const lists = useQuery(observeListNames, worldId);
  const untickedIds = useQuery(untickedSetting.observeValue, { worldId });
  if (!lists || !untickedIds) return undefined;

  const setTicked = (listId: string, isTicked: boolean) => {
    const nextIds = isTicked ? untickedIds.filter((id) => id !== listId) : [...untickedIds, listId];
    void untickedSetting.saveValue(store, { worldId }, nextIds).catch(reportWriteFailure);
  };
  const listIds = lists.map(({ id }) => id).filter((id) => !untickedIds.includes(id));
  return { lists, scope: { worldId, listIds }, setTicked };
}

export type TickedLists = NonNullable<ReturnType<typeof useTickedLists>>;
