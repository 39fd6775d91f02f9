import type { ItemSource } from '@village-planner/catalog/sources';
import { View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { createStyles, spacing, Text } from '../../ui/index.ts';

const CHART_HEIGHT = 44;
const MIN_BAR_HEIGHT = 2;

interface OreChartProps {
  source: ItemSource;
  bestHeightText: string;
}

/** An ore's amount by height, deepest on the left. Renders nothing for other sources. */
export function OreChart({ source, bestHeightText }: OreChartProps) {
  const { t } = useTranslation('sources');
  const styles = useStyles();
  const {
    minY,
    maxY,
    densities,
    bestY = NaN,
    bestRange: [bestMinY, bestMaxY] = [bestY, bestY],
  } = source;
  if (!densities || minY === undefined || maxY === undefined) return null;

  const getBandIndex = (y: number) =>
    Math.floor(((y - minY) * densities.length) / (maxY - minY + 1));
  const isBestBand = (index: number) =>
    index >= getBandIndex(bestMinY) && index <= getBandIndex(bestMaxY);

  return (
    <View
      accessible
      role="img"
      aria-label={t('heights.chart', { min: minY, max: maxY, best: bestHeightText })}
      style={styles.chart}
    >
      <View style={styles.bars}>
        {densities.map((density, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              isBestBand(index) && styles.bestBar,
              density > 0 && { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * density) / 100) },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="muted">
          {t('heights.axis', { y: minY })}
        </Text>
        <Text variant="label" color="accent" align="center" style={styles.bestLabel}>
          {bestHeightText}
        </Text>
        <Text variant="caption" color="muted">
          {t('heights.axis', { y: maxY })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { maxWidth: 420, gap: spacing.xs, paddingTop: spacing.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: CHART_HEIGHT },
  bar: { flex: 1, backgroundColor: colors.outline },
  bestBar: { backgroundColor: colors.accent },
  axis: { flexDirection: 'row', gap: spacing.xs },
  bestLabel: { flex: 1 },
}));
