import { View } from 'react-native';
import { ShortAmount } from '../../features/log/ShortAmount.tsx';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  getRowPosition,
  ItemSlot,
  radii,
  Row,
  ScreenList,
  spacing,
  Text,
  type RowPosition,
  useListRef,
} from '../../ui/index.ts';
import type { StorageRow } from './storage-rows.ts';

const ESTIMATED_ROW_HEIGHT = 68;
const MAX_AMOUNT_FONT_SCALE = 1.3;

interface StorageListRowProps {
  row: StorageRow;
  position: RowPosition;
  onOpen: (itemId: string) => void;
}

function StorageListRow({ row, position, onOpen }: StorageListRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('storage');
  const { formatNumber } = useFormatters();
  const details = joinDetails(
    row.needed > 0 && t('needed', { amount: row.needed }),
    row.surplus > 0 && t('surplus', { amount: row.surplus }),
    row.note,
  );
  return (
    <Row
      testID="storage-row"
      position={position}
      title={row.name}
      subtitle={details || undefined}
      leading={<ItemSlot itemId={row.itemId} />}
      trailing={
        <View style={styles.amounts}>
          <Text
            isTabular
            variant="headline"
            align="center"
            color={row.have > 0 ? 'text' : 'muted'}
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
            style={styles.pill}
          >
            {formatNumber(row.have)}
          </Text>
          <ShortAmount
            amount={row.have}
            stackSize={row.stackSize}
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
          />
        </View>
      }
      onPress={() => onOpen(row.itemId)}
      style={styles.row}
    />
  );
}

interface StorageListProps extends Pick<StorageListRowProps, 'onOpen'> {
  rows: readonly StorageRow[];
  resetKey: string;
}

export function StorageList({ rows, resetKey, onOpen }: StorageListProps) {
  const listRef = useListRef(resetKey);
  return (
    <ScreenList
      ref={listRef}
      maintainVisibleContentPosition={false}
      data={rows}
      keyExtractor={({ itemId }) => itemId}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      renderItem={({ item, index }) => (
        <StorageListRow row={item} position={getRowPosition(index, rows.length)} onOpen={onOpen} />
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: ESTIMATED_ROW_HEIGHT },
  amounts: { alignItems: 'flex-end', gap: spacing.xxs },
  pill: {
    minWidth: 56,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
  },
}));
