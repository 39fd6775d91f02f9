import type { OpInput } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { createIconOp } from '../../data/store/queries/custom-items.ts';
import { observeMaterialLines } from '../../data/store/queries/lines.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { observeWorlds } from '../../data/store/queries/worlds.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';

export interface ItemRequest {
  itemId: string;
  amount: number;
  /** The item whose icon a custom item takes from now on. */
  iconItemId?: string;
}

export const NEW_LIST = 'new';

export function createAddOps(listId: string, items: readonly ItemRequest[]): OpInput[] {
  return items.flatMap(({ itemId, amount, iconItemId }): OpInput[] => [
    { kind: 'line.add', args: { listId, itemId, amount } },
    ...(iconItemId ? [createIconOp(itemId, iconItemId)] : []),
  ]);
}

/** The state of a `ListPicker`. Without `fixedWorldId`, the player also picks the world. */
export function useListPicker(fixedWorldId: string | undefined) {
  const { t } = useTranslation('lists');
  const store = useStore();
  const navigation = useAppNavigation();
  const [pickedWorldId, pickWorld] = useState(fixedWorldId);
  const [pickedListId, pickList] = useState<string>();
  const [newListName, setNewListName] = useState<string>(t('picker.defaultListName'));

  const allWorlds = useQuery(observeWorlds) ?? [];
  const worlds = allWorlds.filter(({ id }) => fixedWorldId === undefined || id === fixedWorldId);
  const world = worlds.find(({ id }) => id === pickedWorldId) ?? worlds[0];
  const saveChange = useSaveChange(world?.id ?? '');
  const lists = (useQuery(observeLists, world?.id ?? '') ?? []).filter(
    ({ kind, archived }) => kind !== 'tasks' && !archived,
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
  function addItems(
    items: readonly ItemRequest[],
    changeKind: 'request' | 'ingredients',
  ): false | Promise<boolean> {
    if (!world || !parsedName.ok) return false;
    const name = parsedName.value;
    const listId = list?.id ?? store.createId();
    const createOps: OpInput[] = list
      ? []
      : [{ kind: 'list.create', args: { listId, kind: 'materials', name } }];
    return saveChange(
      {
        ops: [...createOps, ...createAddOps(listId, items)],
        description: t('picker.added', { count: items.length, list: name }),
        action: {
          label: t('picker.open'),
          onPress: () => navigation.navigate('ListDetail', { worldId: world.id, listId }),
        },
      },
      { changeKind },
    );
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
