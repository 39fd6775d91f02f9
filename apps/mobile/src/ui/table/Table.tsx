import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon.tsx';
import { Text } from '../primitives/Text.tsx';
import { Touchable } from '../primitives/Touchable.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';
import { useWindowMetrics } from '../theme/WindowScope.tsx';
import {
  ColumnsContext,
  fitColumns,
  getNextSort,
  mergeSpannedColumns,
  type SizedColumn,
  type TableColumn,
  type TableSort,
} from './columns.ts';

/** The screen's gutters and a row's padding. */
const HORIZONTAL_INSET = 2 * (spacing.lg + spacing.xs);

/** The width that a table's columns share, in the unit of `TableColumn.width`. */
export function useTableWidth(): number {
  const { width, fontScale } = useWindowMetrics();
  return (width - HORIZONTAL_INSET) / Math.max(fontScale, 1);
}

function sizeColumn(column: TableColumn, fontScale: number): SizedColumn {
  const style = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: column.align === 'right' ? 'flex-end' : 'flex-start',
    gap: spacing.sm,
    width: column.width * fontScale,
    flexGrow: column.flex ?? 0,
    flexShrink: column.flex ?? 0,
    paddingHorizontal: 6,
  } as const;
  return { ...column, style };
}

interface HeaderCellProps {
  column: SizedColumn;
  direction: TableSort['direction'] | undefined;
  onPress: () => void;
}

function HeaderCell({ column, direction, onPress }: HeaderCellProps) {
  const styles = useStyles();
  const label = (
    <Text
      variant="caption"
      color={direction ? 'text' : 'muted'}
      style={column.isLabelHidden ? styles.hiddenLabel : styles.label}
    >
      {column.label}
    </Text>
  );
  return (
    <View role="columnheader" aria-sort={direction} style={column.style}>
      {column.firstSortDirection ? (
        <Touchable
          isRepeatable
          onPress={onPress}
          style={[styles.sortButton, column.align === 'right' && styles.rightSortButton]}
        >
          {label}
          {direction && <Icon icon={direction === 'ascending' ? ArrowUp : ArrowDown} size={13} />}
        </Touchable>
      ) : (
        label
      )}
    </View>
  );
}

interface TableProps<Key extends string> {
  label: string;
  columns: readonly TableColumn<Key>[];
  /** Null: the screen's default order. The caller sorts the rows. */
  sort: TableSort<Key> | null;
  onSort: (sort: TableSort<Key> | null) => void;
  /** A `ScreenList` of `TableRow`s and `TableSection`s. */
  children: ReactNode;
}

/** A header that stays in place above its rows. Render it only if `useHasTables()`. */
export function Table<Key extends string>({
  label,
  columns,
  sort,
  onSort,
  children,
}: TableProps<Key>) {
  const styles = useStyles();
  const availableWidth = useTableWidth();
  const scale = Math.max(useWindowMetrics().fontScale, 1);
  const fittedColumns = fitColumns(columns, availableWidth);
  const headerColumns = fittedColumns.map((column) => sizeColumn(column, scale));
  const cellColumns = mergeSpannedColumns(fittedColumns).map((column) => sizeColumn(column, scale));
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <View role="row" style={styles.header}>
        {headerColumns.map((column) => (
          <HeaderCell
            key={column.key}
            column={column}
            direction={sort?.key === column.key ? sort.direction : undefined}
            onPress={() => onSort(getNextSort(column, sort) as TableSort<Key> | null)}
          />
        ))}
      </View>
      <ColumnsContext value={cellColumns}>{children}</ColumnsContext>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: { flex: 1 },
  header: {
    flexDirection: 'row',
    minHeight: sizes.tableControl,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.card,
  },
  sortButton: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minWidth: sizes.tableControl,
    minHeight: sizes.tableRow,
    borderRadius: radii.sm,
  },
  rightSortButton: { flexDirection: 'row-reverse' },
  label: { fontWeight: '600' },
  hiddenLabel: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
}));
