import type { LegendListRef } from '@legendapp/list/react-native';
import type { Plan } from '@village-planner/catalog/planner';
import { getRemaining, type LineAmounts } from '@village-planner/domain';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  getRowPosition,
  ScreenList,
  sizes,
  Table,
  useHasTables,
  useRowNavigation,
  type TableSort,
} from '../../ui/index.ts';
import { createAmountItems, sortRows, type AmountItem, type RowSection } from './amount-items.ts';
import type { RowState } from './amount-row-props.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import type { PlanRow } from './plan-rows.ts';
import { useAmountColumns, type ColumnKey } from './use-amount-columns.ts';

const ESTIMATED_ROW_HEIGHT = 56;

interface RowValues {
  sections: readonly RowSection[];
  getAmounts: (plan: Plan, itemId: string) => LineAmounts;
}

interface AmountListProps extends RowValues {
  label: string;
  /** The list returns to its top when this changes. */
  scrollResetKey: string;
  renderRow: (row: PlanRow, state: RowState) => ReactNode;
  renderHeading?: (title: string, rows: readonly PlanRow[]) => ReactNode;
}

/** `plan` is the one that was on screen when the header was pressed, so that logging moves no row. */
interface Sorting {
  sort: TableSort<ColumnKey>;
  plan: Plan;
}

function useSortedItems(
  { sections, getAmounts }: RowValues,
  sorting: Sorting | null,
): AmountItem[] {
  const { labels } = usePlanScreen();
  if (!sorting) return createAmountItems(sections);
  const { sort, plan } = sorting;
  const getValue = (itemId: string) => {
    if (sort.key === 'item') return labels.getResourceName(itemId);
    const amounts = getAmounts(plan, itemId);
    if (sort.key === 'need') return amounts.target;
    return sort.key === 'have' ? amounts.have : getRemaining(amounts);
  };
  return createAmountItems(
    sections.map((section) => ({
      ...section,
      rows: sortRows(section.rows, sort.direction, getValue),
    })),
  );
}

/** Rows that open their controls when touched or, in a wide window, a sortable table. */
export function AmountList({
  label,
  scrollResetKey,
  renderRow,
  renderHeading,
  ...values
}: AmountListProps) {
  const plan = usePlan();
  const hasTables = useHasTables();
  const columns = useAmountColumns();
  const listRef = useRef<LegendListRef>(null);
  const [sorting, setSorting] = useState<Sorting | null>(null);
  // Opening a row closes no other, since that would move the touched row.
  const [openKeys, setOpenKeys] = useState<readonly string[]>([]);
  const items = useSortedItems(values, hasTables ? sorting : null);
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
  }, [scrollResetKey, sorting]);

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
    <Table
      label={label}
      columns={columns}
      sort={sorting?.sort ?? null}
      onSort={(sort) => setSorting(sort && { sort, plan })}
    >
      {list}
    </Table>
  );
}
