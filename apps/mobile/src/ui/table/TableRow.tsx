import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../primitives/Text.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';
import { ColumnsContext } from './columns.ts';

interface TableRowProps<Key extends string> {
  /** By column key. A string is drawn as one line of text. A cell lays its children out in a row. */
  cells: Partial<Record<Key, ReactNode>>;
  isActive?: boolean;
  isLast?: boolean;
  testID?: string;
}

export function TableRow<Key extends string>({
  cells,
  isActive = false,
  isLast = false,
  testID,
}: TableRowProps<Key>) {
  const styles = useStyles();
  return (
    <View
      role="row"
      testID={testID}
      aria-current={isActive || undefined}
      style={[styles.row, isActive && styles.activeRow, isLast && styles.lastRow]}
    >
      {use(ColumnsContext).map(({ key, style, columnSpan }) => {
        const content = cells[key as Key];
        return (
          <View key={key} role="cell" aria-colspan={columnSpan} style={style}>
            {typeof content === 'string' ? (
              <Text variant="cell" numberOfLines={1} style={styles.text}>
                {content}
              </Text>
            ) : (
              content
            )}
          </View>
        );
      })}
    </View>
  );
}

/** A full-width row that names the rows below it. */
export function TableSection({ title, trailing }: { title: string; trailing?: ReactNode }) {
  const styles = useStyles();
  const columnCount = use(ColumnsContext).reduce((sum, { columnSpan = 1 }) => sum + columnSpan, 0);
  return (
    <View role="row" style={styles.row}>
      <View role="rowheader" aria-colspan={columnCount} style={styles.section}>
        <Text variant="label" color="muted" style={styles.sectionTitle}>
          {title}
        </Text>
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    minHeight: sizes.tableRow,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.sunken,
    backgroundColor: colors.card,
  },
  activeRow: { backgroundColor: colors.accentTint },
  lastRow: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  text: { flexShrink: 1 },
  section: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  sectionTitle: { flex: 1 },
}));
