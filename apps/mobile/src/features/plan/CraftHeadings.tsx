import { listStations, listTakeOps } from '@village-planner/catalog/planner';
import type { Process } from '@village-planner/catalog/recipes';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import {
  Badge,
  Button,
  Heading,
  ItemIcon,
  radii,
  SectionLabel,
  sizes,
  spacing,
  Touchable,
} from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';

/** Starts the steps of a station that is made first or, without `stationId`, the remaining steps. */
export function StageHeading({ stationId }: { stationId: string | undefined }) {
  const { t } = useTranslation('plan');
  const { labels } = usePlanScreen();
  return (
    <SectionLabel>
      {stationId
        ? t('sections.firstStation', { station: labels.getResourceName(stationId) })
        : t('sections.rest')}
    </SectionLabel>
  );
}

export function ProcessHeading({ process }: { process: Process }) {
  const { t } = useTranslation('plan');
  const { labels, openSheet } = usePlanScreen();
  const missingNames = listStations(usePlan())
    .filter(({ itemId, status }) => status === 'missing' && process.stationItemIds.includes(itemId))
    .map(({ itemId }) => labels.getResourceName(itemId));
  return (
    <View style={styles.heading}>
      <ItemIcon itemId={process.iconItemId} size={24} />
      <Heading variant="headline" style={styles.title}>
        {labels.translateName(process)}
      </Heading>
      {missingNames.length > 0 && (
        <Touchable onPress={() => openSheet({ kind: 'stations' })} style={styles.stationButton}>
          <Badge
            tone="warning"
            label={t('stations.needs', { stations: missingNames.join(', ') })}
          />
        </Touchable>
      )}
    </View>
  );
}

export function TakeHeading() {
  const { t } = useTranslation('plan');
  const saveChange = useSaveChange(usePlanScreen().world.id);
  const ops = listTakeOps(usePlan());
  return (
    <View style={styles.heading}>
      <ItemIcon itemId="minecraft:chest" size={24} />
      <Heading variant="headline" style={styles.title}>
        {t('sections.take')}
      </Heading>
      <Button
        variant="plain"
        size="compact"
        label={t('take.all')}
        disabled={ops.length === 0}
        onPress={() =>
          void saveChange({ ops, description: t('take.allDone') }, { changeKind: 'take' })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, maxWidth: '85%' },
  stationButton: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.sm,
  },
});
