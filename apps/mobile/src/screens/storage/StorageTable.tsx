import Plus from 'lucide-react-native/icons/plus';
import { InlineAmountField } from '../../features/log/InlineAmountField.tsx';
import { ShortAmount } from '../../features/log/ShortAmount.tsx';
import type { StorageEntry } from '../../features/storage/storage-ops.ts';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  Icon,
  ItemSlot,
  radii,
  ScreenList,
  sizes,
  spacing,
  Table,
  TableRow,
  Text,
  Touchable,
  useRowNavigation,
  type RowNavigation,
  type TableColumn,
  type TableSort,
  useListRef,
} from '../../ui/index.ts';
import type { ColumnKey, StorageRow } from './storage-rows.ts';

const COLUMNS: Omit<TableColumn<ColumnKey>, 'label'>[] = [
  { key: 'name', width: 150, flex: 4, firstSortDirection: 'ascending' },
  { key: 'have', width: 88, align: 'right', firstSortDirection: 'descending' },
  { key: 'stacks', width: 112, isOptional: true, firstSortDirection: 'descending' },
  { key: 'needed', width: 104, align: 'right', firstSortDirection: 'descending' },
  { key: 'surplus', width: 88, align: 'right', firstSortDirection: 'descending' },
  { key: 'note', width: 170, flex: 1, firstSortDirection: 'descending' },
  { key: 'log', width: sizes.tableControl + spacing.md, isLabelHidden: true },
];

interface RowActions {
  onOpen: (itemId: string) => void;
  onSave: (row: StorageRow, entry: StorageEntry) => Promise<boolean>;
}

interface StorageTableRowProps extends RowActions {
  row: StorageRow;
  isLast: boolean;
  navigation: RowNavigation;
}

function StorageTableRow({ row, isLast, navigation, onOpen, onSave }: StorageTableRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('storage');
  const { formatNumber } = useFormatters();
  const { itemId, name, have, stackSize } = row;
  const amountField = (
    <InlineAmountField
      itemName={name}
      stackSize={stackSize}
      onLog={async (entry) =>
        entry.mode === 'collected' && onSave(row, { mode: entry.mode, amount: entry.amount })
      }
      onClose={navigation.stopEditing}
    />
  );
  return (
    <TableRow<ColumnKey>
      testID="storage-row"
      isActive={itemId === navigation.activeRowId}
      isLast={isLast}
      cells={{
        name: (
          <>
            <ItemSlot itemId={itemId} size={26} />
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
          </>
        ),
        have: (
          <Touchable
            aria-label={t('editAmount', { amount: have, item: name })}
            onPress={() => onOpen(itemId)}
            style={[styles.control, styles.amountButton]}
          >
            <Text isTabular variant="label" color={have > 0 ? 'text' : 'muted'}>
              {formatNumber(have)}
            </Text>
          </Touchable>
        ),
        stacks: <ShortAmount amount={have} stackSize={stackSize} />,
        needed: row.needed > 0 && formatNumber(row.needed),
        surplus: row.surplus > 0 && formatNumber(row.surplus),
        note: itemId === navigation.editedRowId ? amountField : row.note,
        log: (
          <Touchable
            aria-label={t('addAmount', { item: name })}
            onPress={() => navigation.startEditing(itemId)}
            style={[styles.control, styles.addButton]}
          >
            <Icon icon={Plus} size={16} color="accent" />
          </Touchable>
        ),
      }}
    />
  );
}

interface StorageTableProps extends RowActions {
  rows: readonly StorageRow[];
  resetKey: string;
  sort: TableSort<ColumnKey> | null;
  onSort: (sort: TableSort<ColumnKey> | null) => void;
}

export function StorageTable({ rows, resetKey, sort, onSort, onOpen, onSave }: StorageTableProps) {
  const { t } = useTranslation('storage');
  const listRef = useListRef(resetKey);
  const itemIds = rows.map(({ itemId }) => itemId);
  const navigation = useRowNavigation(itemIds, (itemId) => {
    void listRef.current?.scrollIndexIntoView({ index: itemIds.indexOf(itemId), animated: false });
  });
  const columns = COLUMNS.map((column) => ({ ...column, label: t(`columns.${column.key}`) }));
  return (
    <Table label={t('title')} columns={columns} sort={sort} onSort={onSort}>
      <ScreenList
        ref={listRef}
        maintainVisibleContentPosition={false}
        data={rows}
        extraData={navigation}
        keyExtractor={({ itemId }) => itemId}
        estimatedItemSize={sizes.tableRow}
        renderItem={({ item, index }) => (
          <StorageTableRow
            row={item}
            isLast={index === rows.length - 1}
            navigation={navigation}
            onOpen={onOpen}
            onSave={onSave}
          />
        )}
      />
    </Table>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Two lines fit in a row's height.
  name: { flexShrink: 1, lineHeight: 16 },
  control: {
    justifyContent: 'center',
    minWidth: sizes.tableControl,
    minHeight: sizes.tableControl,
    borderRadius: radii.sm,
  },
  amountButton: {
    flexGrow: 1,
    alignItems: 'flex-end',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.line,
  },
  addButton: { alignItems: 'center', backgroundColor: colors.accentTint },
}));
