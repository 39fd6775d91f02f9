import type { Process } from '@village-planner/catalog/recipes';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Heading, ItemIcon, SectionLabel, spacing } from '../../ui/index.ts';
import { usePlanScreen } from './plan-context.ts';
import type { ResourceRowType } from './plan-rows.ts';

export function SectionHeading({ section }: { section: ResourceRowType }) {
  const { t } = useTranslation('plan');
  return <SectionLabel>{t(`sections.${section}`)}</SectionLabel>;
}

export function ProcessHeading({ process }: { process: Process }) {
  const { labels } = usePlanScreen();
  return (
    <View style={styles.processHeading}>
      <ItemIcon itemId={process.iconItemId} size={24} />
      <Heading variant="headline" style={styles.title}>
        {labels.translateName(process)}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  processHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
