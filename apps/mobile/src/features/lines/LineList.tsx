import type { ItemCatalog } from '@village-planner/catalog/items';
import type { World } from '@village-planner/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { EmptyState, LoadingState } from '../../ui/index.ts';
import type { LineFilters, LineSort } from '../filter/line-filters.ts';
import { LineRows } from './LineRows.tsx';
import { LineSheet } from './LineSheet.tsx';
import { LineTable } from './LineTable.tsx';
import {
  ListContext,
  SelectionContext,
  type LineSelection,
  type LineSheetKind,
} from './list-context.ts';
import { ListChatSheet, type ChatRequest } from './ListChatSheet.tsx';
import { SelectionBar } from './SelectionBar.tsx';
import { useLineActions } from './use-line-actions.ts';
import { useListEntries } from './use-list-entries.ts';

function toggleLineId(selection: LineSelection, lineId: string): LineSelection {
  const lineIds = new Set(selection);
  if (!lineIds.delete(lineId)) lineIds.add(lineId);
  return lineIds;
}

interface LineListProps {
  world: World;
  listId: string;
  catalog: ItemCatalog;
  isTable: boolean;
  filters: LineFilters;
  searchText: string;
  selection: LineSelection;
  /** Set while Copy for chat is open. */
  chat?: ChatRequest;
  onSort: (sort: LineSort | null) => void;
  onClearFilters: () => void;
  onSelect: Dispatch<SetStateAction<LineSelection>>;
}

export function LineList({
  world,
  listId,
  catalog,
  isTable,
  filters,
  searchText,
  selection,
  chat,
  onSort,
  onClearFilters,
  onSelect,
}: LineListProps) {
  const { t } = useTranslation('lists');
  const entries = useListEntries({ worldId: world.id, listId, catalog, filters, searchText });
  const actions = useLineActions(world.id, listId);
  const [sheet, setSheet] = useState<{ kind: LineSheetKind; lineId: string } | null>(null);
  const openLineSheet = (kind: LineSheetKind, lineId: string) => setSheet({ kind, lineId });
  const toggleSelection = (lineId: string) => onSelect((current) => toggleLineId(current, lineId));
  const context = { world, listId, catalog, actions, openLineSheet, toggleSelection };
  if (!entries) return <LoadingState />;

  const selectShownLines = () =>
    onSelect(new Set(entries.filter(({ type }) => type !== 'heading').map(({ id }) => id)));
  // A new order or filter starts from the top, with no stale measurements.
  const listKey = JSON.stringify(filters);

  return (
    <ListContext value={context}>
      <SelectionContext value={selection}>
        {entries.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={t('filters.noMatch')}
            action={{ label: t('filters.clear'), onPress: onClearFilters }}
          />
        )}
        {entries.length > 0 && isTable && (
          <LineTable
            listKey={listKey}
            entries={entries}
            searchText={searchText}
            sort={filters.sort}
            onSort={onSort}
          />
        )}
        {entries.length > 0 && !isTable && (
          <LineRows key={listKey} entries={entries} searchText={searchText} />
        )}
      </SelectionContext>
      {selection && (
        <SelectionBar
          selectedIds={selection}
          onSelectAll={selectShownLines}
          onClose={() => onSelect(null)}
        />
      )}
      {sheet && <LineSheet key={sheet.kind} {...sheet} onClose={() => setSheet(null)} />}
      {chat && (
        <ListChatSheet
          {...chat}
          entries={entries}
          jobFilter={filters.jobFilter}
          searchText={searchText}
        />
      )}
    </ListContext>
  );
}
