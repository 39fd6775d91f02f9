import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens.ts';

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

interface GridRowProps {
  columnCount: number;
  style?: StyleProp<ViewStyle>;
  children: readonly ReactElement[];
}

/** One virtualized row of cards. A short last row keeps the width of its cells. */
export function GridRow({ columnCount, style, children }: GridRowProps) {
  return (
    <View style={[styles.row, style]}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={children[index]?.key ?? index} style={styles.cell}>
          {children[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  cell: { flex: 1 },
});
