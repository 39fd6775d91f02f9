import type { ItemCatalog } from '@village-planner/catalog/items';
import type { World } from '@village-planner/domain';
import { use } from 'react';
import { createScreenContext } from '../../ui/index.ts';
import type { LineActions } from './use-line-actions.ts';

export type LineSheetKind =
  'menu' | 'amount' | 'target' | 'note' | 'replace' | 'title' | 'job' | 'icon';

/** What every row of an open list shares. */
interface ListContextValue {
  world: World;
  listId: string;
  catalog: ItemCatalog;
  actions: LineActions;
  openLineSheet: (kind: LineSheetKind, lineId: string) => void;
  /** Starts a selection if there is none. */
  toggleSelection: (lineId: string) => void;
}

export const ListContext = createScreenContext<ListContextValue | null>(null);

/** The selected lines' ids, or null while the player is not selecting. */
export type LineSelection = ReadonlySet<string> | null;

export const SelectionContext = createScreenContext<LineSelection>(null);

export function useListContext(): ListContextValue {
  const value = use(ListContext);
  if (!value) throw new Error('useListContext must be called inside a ListContext provider.');
  return value;
}
