import type { World } from '@village-planner/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileInput from 'lucide-react-native/icons/file-input';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { StyleSheet, View } from 'react-native';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { useAppNavigation } from '../../navigation/index.ts';
import { observeWorldPercent } from '../../store/queries/worlds.ts';
import { useQuery, useStore } from '../../store/use-query.ts';
import {
  Heading,
  Icon,
  PressableCard,
  spacing,
  Text,
  useIsWide,
  type IconComponent,
} from '../../ui/index.ts';
import { ActivityLink } from '../activity/index.ts';
import { describeWorld } from './describe-world.ts';
import { Skyline } from './skyline/Skyline.tsx';

interface ShortcutProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps) {
  const isWide = useIsWide();
  return (
    <PressableCard style={[styles.shortcut, !isWide && styles.halfWidth]} onPress={onPress}>
      <Icon icon={icon} size={20} color="accent" />
      <Text variant="label" style={styles.shortcutLabel}>
        {label}
      </Text>
    </PressableCard>
  );
}

interface WorldOverviewProps {
  world: World;
  onQuickRequest: () => void;
}

/** The part of World Home above the lists. */
export function WorldOverview({ world, onQuickRequest }: WorldOverviewProps) {
  const { t } = useTranslation('worlds');
  const language = useLanguage();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const percent = useQuery(observeWorldPercent(useStore(), world.id)) ?? 0;
  const params = { worldId: world.id };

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
      <View style={styles.links}>
        <View style={isWide ? styles.wideActivityLink : styles.fullWidth}>
          <ActivityLink worldId={world.id} />
        </View>
        <Shortcut icon={ListPlus} label={t('home.quickRequest')} onPress={onQuickRequest} />
        <Shortcut
          icon={FileInput}
          label={t('home.importList')}
          onPress={() => navigation.navigate('ImportList', params)}
        />
        <Shortcut
          icon={ChartColumn}
          label={t('home.totals')}
          onPress={() => navigation.navigate('WorldTotals', params)}
        />
        <Shortcut
          icon={BookOpen}
          label={t('home.catalog')}
          onPress={() => navigation.navigate('WorldCatalog', params)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
  skyline: { marginHorizontal: -spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  fullWidth: { width: '100%' },
  halfWidth: { minWidth: '48%' },
  wideActivityLink: { flexGrow: 4, flexBasis: 180 },
  shortcut: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  shortcutLabel: { flexShrink: 1 },
});
