import type { World } from '@village-planner/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileInput from 'lucide-react-native/icons/file-input';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { useAppNavigation } from '../../navigation/index.ts';
import { observeWorldPercent } from '../../store/queries/worlds.ts';
import { useQuery, useStore } from '../../store/use-query.ts';
import { Heading, Icon, PressableCard, spacing, Text, useIsWide } from '../../ui/index.ts';
import { ActivityLink } from '../activity/index.ts';
import { describeWorld } from './describe-world.ts';
import { Skyline } from './skyline/Skyline.tsx';

const SHORTCUTS = [
  { routeName: 'WorldCatalog', icon: BookOpen, labelKey: 'home.catalog' },
  { routeName: 'WorldTotals', icon: ChartColumn, labelKey: 'home.totals' },
  { routeName: 'ImportList', icon: FileInput, labelKey: 'home.importList' },
] as const;

/** The part of World Home above the lists. */
export function WorldOverview({ world }: { world: World }) {
  const { t } = useTranslation('worlds');
  const language = useLanguage();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const percent = useQuery(observeWorldPercent(useStore(), world.id)) ?? 0;

  return (
    <View style={styles.overview}>
      <View style={styles.skyline}>
        <Skyline worldId={world.id} cellSize={isWide ? 6 : 4} />
      </View>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Heading level={1} variant="display" maxFontSizeMultiplier={1.3}>
            {world.name}
          </Heading>
          <Text variant="caption" color="muted">
            {joinDetails(formatPercent(percent), describeWorld(world, language))}
          </Text>
        </View>
      </View>
      <View style={isWide ? styles.wideLinks : styles.links}>
        <View style={isWide && styles.wideLink}>
          <ActivityLink worldId={world.id} />
        </View>
        <View style={[styles.shortcuts, isWide && styles.wideLink]}>
          {SHORTCUTS.map(({ routeName, icon, labelKey }) => (
            <PressableCard
              key={routeName}
              style={styles.shortcut}
              onPress={() => navigation.navigate(routeName, { worldId: world.id })}
            >
              <Icon icon={icon} size={20} color="accent" />
              <Text variant="caption" align="center" style={styles.shortcutLabel}>
                {t(labelKey)}
              </Text>
            </PressableCard>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
  skyline: { marginHorizontal: -spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  links: { gap: spacing.sm },
  wideLinks: { flexDirection: 'row', gap: spacing.sm },
  wideLink: { flex: 1 },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  shortcut: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    padding: spacing.sm,
  },
  shortcutLabel: { fontWeight: '600' },
});
