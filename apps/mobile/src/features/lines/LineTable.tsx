import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import {
  ScreenList,
  sizes,
  spacing,
  Table,
  TableSection,
  useListRef,
  useRowNavigation,
  useTableWidth,
  type TableColumn,
} from '../../ui/index.ts';
import { EvictionNotice } from '../eviction/EvictionNotice.tsx';
import { useIsAtRisk } from '../eviction/use-is-at-risk.ts';
import type { LineSort } from '../filter/line-filters.ts';
import type { ListEntry } from '../filter/list-entries.ts';
import { DENSE_BUTTONS_WIDTH, DONE_LABEL_EXTRA_WIDTH } from '../log/QuickButtons.tsx';
import { useIsGroup } from '../members/use-is-group.ts';
import { LineTableRow, type LineColumnKey } from './LineTableRow.tsx';
import { SelectionContext, useListContext } from './list-context.ts';
import { SelectableRow } from './SelectableRow.tsx';
import { TaskRow } from './TaskRow.tsx';
import { useHeadingTexts } from './use-heading-texts.ts';

const COLUMNS: Omit<TableColumn<LineColumnKey>, 'label'>[] = [
  { key: 'item', width: 176, flex: 4, firstSortDirection: 'ascending' },
  { key: 'have', width: 66, align: 'right', firstSortDirection: 'descending' },
  { key: 'need', width: 66, firstSortDirection: 'descending', isSpanned: true },
  { key: 'left', width: 66, align: 'right', firstSortDirection: 'descending' },
  { key: 'stacks', width: 112, flex: 1, firstSortDirection: 'descending' },
  { key: 'who', width: 56, firstSortDirection: 'ascending', isOptional: true },
  { key: 'note', width: 80, flex: 2, firstSortDirection: 'ascending', isOptional: true },
  { key: 'log', width: DENSE_BUTTONS_WIDTH + 12, isLabelHidden: true },
];

/** Mark done is in words if that displaces no column. */
function useColumns() {
  const { t } = useTranslation('lists');
  const isGroup = useIsGroup(useListContext().world.id);
  const shownColumns = COLUMNS.filter(({ key }) => isGroup || key !== 'who');
  const freeWidth = useTableWidth() - shownColumns.reduce((sum, { width }) => sum + width, 0);
  const hasDoneLabel = freeWidth >= DONE_LABEL_EXTRA_WIDTH;
  const columns = shownColumns.map((column) => ({
    ...column,
    label: t(`columns.${column.key}`),
    width: column.width + (hasDoneLabel && column.key === 'log' ? DONE_LABEL_EXTRA_WIDTH : 0),
  }));
  return { columns, hasDoneLabel };
}

/** A table may contain only rows. */
function EvictionRow() {
  const { world } = useListContext();
  if (!useIsAtRisk(world)) return null;
  return (
    <View role="row" style={styles.footer}>
      <View role="cell">
        <EvictionNotice world={world} />
      </View>
    </View>
  );
}

interface LineTableProps {
  /** A new value remounts the rows, but not the header, which may have the focus. */
  listKey: string;
  entries: readonly ListEntry[];
  searchText: string;
  sort: LineSort | null;
  onSort: (sort: LineSort | null) => void;
}

/** A list's lines in a wide window. */
export function LineTable({ listKey, entries, searchText, sort, onSort }: LineTableProps) {
  const { t } = useTranslation('lists');
  const isSelecting = use(SelectionContext) !== null;
  const { getHeadingText } = useHeadingTexts();
  const { columns, hasDoneLabel } = useColumns();
  const listRef = useListRef(searchText);
  const rowNavigation = useRowNavigation(
    entries.filter(({ type }) => type === 'material').map(({ id }) => id),
    (lineId) => {
      const index = entries.findIndex(({ id }) => id === lineId);
      void listRef.current?.scrollIndexIntoView({ index, animated: false });
    },
  );

  const renderEntry = ({ item: entry }: { item: ListEntry }) => {
    if (entry.type === 'heading') return <TableSection title={getHeadingText(entry)} />;
    if (entry.type === 'task') {
      return (
        <View role="row">
          <View role="cell">
            {isSelecting ? (
              <SelectableRow lineId={entry.id} position="middle" />
            ) : (
              <TaskRow taskId={entry.id} position="middle" />
            )}
          </View>
        </View>
      );
    }
    return (
      <LineTableRow
        lineId={entry.id}
        isActive={entry.id === rowNavigation.activeRowId}
        isEditing={entry.id === rowNavigation.editedRowId}
        isLast={entry === entries.at(-1)}
        hasDoneLabel={hasDoneLabel}
        onStopEditing={rowNavigation.stopEditing}
      />
    );
  };

  return (
    <Table<LineColumnKey>
      label={t('sections.materials')}
      columns={columns}
      sort={sort}
      onSort={(next) => onSort(next && next.key !== 'log' ? { ...next, key: next.key } : null)}
    >
      <ScreenList<ListEntry>
        key={listKey}
        ref={listRef}
        recycleItems
        maintainVisibleContentPosition={searchText === ''}
        data={entries}
        extraData={renderEntry}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        estimatedItemSize={sizes.tableRow}
        renderItem={renderEntry}
        ListFooterComponent={<EvictionRow />}
      />
    </Table>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
