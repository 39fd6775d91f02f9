import type { LegendListRef } from '@legendapp/list/react-native';
import type { Plan } from '@village-planner/catalog/planner';
import type { LineAmounts } from '@village-planner/domain';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  getRowPosition,
  ScreenList,
  sizes,
  Table,
  useHasTables,
  useRowNavigation,
} from '../../ui/index.ts';
import { createAmountItems, type AmountItem, type RowSection } from './amount-items.ts';
import type { RowState } from './amount-row-props.ts';
import type { PlanRow } from './plan-rows.ts';
import { useAmountColumns } from './use-amount-columns.ts';
import { useRowSorting } from './use-row-sorting.ts';

const ESTIMATED_ROW_HEIGHT = 56;

interface AmountListProps {
  sections: readonly RowSection[];
  getAmounts: (plan: Plan, itemId: string) => LineAmounts;
  label: string;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  renderRow: (row: PlanRow, state: RowState) => ReactNode;
  renderHeading?: (title: string, rows: readonly PlanRow[]) => ReactNode;
}

/** Rows that open their controls when touched or, in a wide window, a sortable table. */
export function AmountList({
  label,
  scrollResetKey,
  renderRow,
  renderHeading,
  sections,
  getAmounts,
}: AmountListProps) {
  const hasTables = useHasTables();
  const columns = useAmountColumns();
  const listRef = useRef<LegendListRef>(null);
  const { sort, setSort, sortSection } = useRowSorting(getAmounts);
  // Opening a row closes no other, since that would move the touched row.
  const [openKeys, setOpenKeys] = useState<readonly string[]>([]);
  const items = createAmountItems(hasTables ? sections.map(sortSection) : sections);
  const { activeRowId, editedRowId, stopEditing } = useRowNavigation(
    items.filter(({ type }) => type === 'row').map(({ key }) => key),
    (rowKey) =>
      void listRef.current?.scrollIndexIntoView({
        index: items.findIndex(({ key }) => key === rowKey),
        animated: false,
      }),
  );

  useEffect(() => {
    const list = listRef.current;
    if (list?.getState().scroll) void list.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey, sort]);

  const toggleRow = (rowKey: string) =>
    setOpenKeys((keys) =>
      keys.includes(rowKey) ? keys.filter((key) => key !== rowKey) : [...keys, rowKey],
    );
  const renderItem = ({ item }: { item: AmountItem }) =>
    item.type === 'heading'
      ? renderHeading?.(item.title, item.rows)
      : renderRow(item.row, {
          position: getRowPosition(item.index, item.rowCount),
          isLast: item === items.at(-1),
          isOpen: openKeys.includes(item.key),
          isActive: item.key === activeRowId,
          isEditing: item.key === editedRowId,
          onToggle: toggleRow,
          onStopEditing: stopEditing,
        });

  const list = (
    <ScreenList<AmountItem>
      ref={listRef}
      recycleItems
      maintainVisibleContentPosition={false}
      data={items}
      extraData={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      estimatedItemSize={hasTables ? sizes.tableRow : ESTIMATED_ROW_HEIGHT}
      renderItem={renderItem}
    />
  );
  if (!hasTables) return list;
  return (
    <Table label={label} columns={columns} sort={sort} onSort={setSort}>
      {list}
    </Table>
  );
}
