import { getGuideFigures, type Guide } from '@village-planner/catalog/guides';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Card, SectionLabel, spacing, Text } from '../../ui/index.ts';

/** The table of a guide's stress values, speeds and limits. Renders nothing when it has none. */
export function GuideFigures({ guide }: { guide: Guide }) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const figures = getGuideFigures(guide);
  if (figures.length === 0) return null;

  const hasStressUnits = figures.some(({ unit }) => unit.startsWith('stressUnits'));
  return (
    <View style={styles.section}>
      <SectionLabel>{t('figures.title')}</SectionLabel>
      <Card role="list" aria-label={t('figures.title')}>
        {figures.map((figure) => (
          <View key={figure.en} accessible role="listitem" style={styles.figure}>
            <Text style={styles.label}>{figure[language]}</Text>
            <Text variant="headline" align="right" style={styles.value}>
              {t(`figures.units.${figure.unit}`, { value: figure.value })}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="muted" style={styles.note}>
        {hasStressUnits ? t('figures.stressNote') : t('figures.note')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '50%' },
  note: { marginTop: spacing.xs },
});
