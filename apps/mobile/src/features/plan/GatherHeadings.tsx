import { sumLoad } from '@village-planner/catalog/planner';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import {
  radii,
  SectionLabel,
  sizes,
  spacing,
  TableSection,
  Text,
  Touchable,
  useHasTables,
} from '../../ui/index.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import type { PlanRow } from './plan-rows.ts';
import { useLoadText } from './use-load-text.ts';

export function SectionHeading({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return useHasTables() ? (
    <TableSection title={title} trailing={trailing} />
  ) : (
    <SectionLabel trailing={trailing}>{title}</SectionLabel>
  );
}

/** A place with the load to bring from it, which a member can claim as a whole. */
export function TripHeading({ title, rows }: { title: string; rows: readonly PlanRow[] }) {
  const { t } = useTranslation(['plan', 'logging']);
  const { world, catalog, openSheet } = usePlanScreen();
  const isGroup = useIsGroup(world.id);
  const hasTables = useHasTables();
  const formatLoad = useLoadText();
  const rowIds = new Set(rows.map(({ resourceId }) => resourceId));
  const materials = usePlan().materials.filter(
    ({ resourceId, amount }) => amount > 0 && rowIds.has(resourceId),
  );
  if (materials.length === 0)
    return <SectionHeading title={joinDetails(title, t('logging:complete'))} />;

  const load = formatLoad(sumLoad(materials, (itemId) => catalog.getStackSize(itemId)));
  const claimButton = (
    <Touchable
      aria-label={`${t('claimTrip')}, ${title}`}
      onPress={() =>
        openSheet({ kind: 'job', itemIds: materials.map(({ resourceId }) => resourceId) })
      }
      style={[styles.button, !hasTables && styles.labelButton]}
    >
      <Text variant="label" color="accent">
        {t('claimTrip')}
      </Text>
    </Touchable>
  );
  return (
    <SectionHeading title={joinDetails(title, load.spoken)} trailing={isGroup && claimButton} />
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.tableControl,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
  },
  // Reaches into the label's padding, so that the button adds no height.
  labelButton: {
    minHeight: sizes.touchTarget,
    marginTop: -17,
    marginBottom: -spacing.sm,
    paddingTop: 9,
  },
});
