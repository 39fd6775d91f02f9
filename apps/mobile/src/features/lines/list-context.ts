import type { ItemCatalog } from '@village-planner/catalog/items';
import type { World } from '@village-planner/domain';
import { use } from 'react';
import { createScreenContext } from '../../ui/index.ts';
import type { LineActions } from './use-line-actions.ts';

export type LineSheetKind = 'menu' | 'amount' | 'target' | 'note' | 'replace' | 'title';

/** What every row of an open list shares. */
interface ListContextValue {
  world: World;
  listId: string;
  catalog: ItemCatalog;
  isCompact: boolean;
  actions: LineActions;
  openLineSheet: (kind: LineSheetKind, lineId: string) => void;
}

export const ListContext = createScreenContext<ListContextValue | null>(null);

export function useListContext(): ListContextValue {
  const value = use(ListContext);
  if (!value) throw new Error('useListContext must be called inside a ListContext provider.');
  return value;
}
