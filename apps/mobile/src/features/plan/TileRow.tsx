import { listLeftovers } from '@village-planner/catalog/planner';
import { isItemId } from '@village-planner/catalog/recipes';
import { StyleSheet, View } from 'react-native';
import { GridRow, PressableCard, radii, spacing, Text } from '../../ui/index.ts';
import { ResourceSlot } from '../items/ResourceSlot.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import type { PlanRow } from './plan-rows.ts';

function Tile({ row: { type, resourceId }, amount }: { row: PlanRow; amount: number | null }) {
  const navigation = useAppNavigation();
  const { worldId, book, labels, openChoiceSheet } = usePlanScreen();
  const openResource = () =>
    isItemId(resourceId)
      ? navigation.push('ItemDetail', { itemId: resourceId, worldId })
      : openChoiceSheet(resourceId);
  return (
    <PressableCard testID={`plan-${type}`} onPress={openResource} style={styles.tile}>
      <ResourceSlot book={book} resourceId={resourceId} size={33} />
      <View style={styles.texts}>
        <Text variant="label">{labels.getResourceName(resourceId)}</Text>
        {amount !== null && (
          <Text isTabular variant="caption" color="muted">
            {labels.formatAmount(resourceId, amount)}
          </Text>
        )}
      </View>
    </PressableCard>
  );
}

/** Substances, stations or leftovers, side by side. */
export function TileRow({ rows, columnCount }: { rows: readonly PlanRow[]; columnCount: number }) {
  const plan = usePlan();

  function getAmount({ type, resourceId }: PlanRow): number | null {
    if (type === 'station') return null;
    const entries = type === 'substance' ? plan.substances : listLeftovers(plan);
    return entries.find((entry) => entry.resourceId === resourceId)?.amount ?? 0;
  }

  return (
    <GridRow columnCount={columnCount}>
      {rows.map((row) => (
        <Tile key={row.key} row={row} amount={getAmount(row)} />
      ))}
    </GridRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
  },
  texts: { flex: 1 },
});
