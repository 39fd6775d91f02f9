import type { OpInput } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLines } from '../../data/store/queries/lines.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { observeWorlds } from '../../data/store/queries/worlds.ts';
import { useTranslation } from '../../i18n/index.ts';
import { showToast } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useDispatch } from '../save/use-dispatch.ts';

export interface ItemRequest {
  itemId: string;
  amount: number;
}

export const NEW_LIST = 'new';

export function createAddOps(listId: string, items: readonly ItemRequest[]): OpInput[] {
  return items.map(({ itemId, amount }) => ({
    kind: 'line.add',
    args: { listId, itemId, amount },
  }));
}

/** The state of a `ListPicker`. Without `fixedWorldId`, the player also picks the world. */
export function useListPicker(fixedWorldId: string | undefined) {
  const { t } = useTranslation('lists');
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const [pickedWorldId, pickWorld] = useState(fixedWorldId);
  const [pickedListId, pickList] = useState<string>();
  const [newListName, setNewListName] = useState<string>(t('picker.defaultListName'));

  const allWorlds = useQuery(observeWorlds) ?? [];
  const worlds = allWorlds.filter(({ id }) => fixedWorldId === undefined || id === fixedWorldId);
  const world = worlds.find(({ id }) => id === pickedWorldId) ?? worlds[0];
  const lists = (useQuery(observeLists, world?.id ?? '') ?? []).filter(
    ({ kind }) => kind !== 'tasks',
  );
  /** Undefined: a new list. */
  const list =
    pickedListId === NEW_LIST
      ? undefined
      : (lists.find(({ id }) => id === pickedListId) ?? lists[0]);
  const parsedName = parseText('name', list?.name ?? newListName);

  const lines = useQuery(observeMaterialLines, list?.id ?? '');

  /** The picked list's target for `itemId`, or zero. */
  function getTarget(itemId: string): number {
    return lines?.find((line) => line.itemId === itemId)?.target ?? 0;
  }

  /** Adds `items` to the picked list, in the shape that `useSubmit` takes. */
  function addItems(items: readonly ItemRequest[]): false | Promise<boolean> {
    if (!world || !parsedName.ok) return false;
    const name = parsedName.value;
    const listId = list?.id ?? store.createId();
    const createOps: OpInput[] = list
      ? []
      : [{ kind: 'list.create', args: { listId, kind: 'materials', name } }];
    return dispatch(world.id, [...createOps, ...createAddOps(listId, items)]).then((ops) => {
      if (!ops) return false;
      showToast({
        message: t('picker.added', { count: items.length, list: name }),
        action: {
          label: t('picker.open'),
          onPress: () => navigation.navigate('ListDetail', { worldId: world.id, listId }),
        },
      });
      return true;
    });
  }

  return {
    worlds,
    world,
    pickWorld,
    lists,
    list,
    pickList,
    newListName,
    setNewListName,
    parsedName,
    getTarget,
    addItems,
  };
}

export type ListPickerState = ReturnType<typeof useListPicker>;
