import type { World } from '@village-planner/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileInput from 'lucide-react-native/icons/file-input';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorldPercent } from '../../data/store/queries/lists.ts';
import { ActivityLink } from '../../features/activity/ActivityLink.tsx';
import { EvictionNotice } from '../../features/eviction/EvictionNotice.tsx';
import { MemberStrip } from '../../features/members/MemberStrip.tsx';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { SyncStatusText } from '../../features/sync-status/SyncStatusText.tsx';
import { describeWorld } from '../../features/worlds/describe-world.ts';
import { Skyline } from '../../features/worlds/skyline/Skyline.tsx';
import { joinDetails, useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  Heading,
  Icon,
  radii,
  RowGroup,
  spacing,
  Text,
  Touchable,
  useIsWide,
  type IconComponent,
  useWindowMetrics,
} from '../../ui/index.ts';

const MAX_FONT_SCALE_IN_ONE_ROW = 1.3;

interface ShortcutProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, label, onPress }: ShortcutProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { fontScale } = useWindowMetrics();
  return (
    <Touchable
      style={[styles.shortcut, fontScale > MAX_FONT_SCALE_IN_ONE_ROW && styles.halfWidth]}
      onPress={onPress}
    >
      <Icon icon={icon} size={20} color="accent" />
      <Text variant={isWide ? 'label' : 'micro'} align="center" style={styles.shortcutLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

interface WorldOverviewProps {
  world: World;
  onQuickRequest: () => void;
}

/** The part of World Home above the lists. */
export function WorldOverview({ world, onQuickRequest }: WorldOverviewProps) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const language = useLanguage();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const percent = useQuery(observeWorldPercent, world.id) ?? 0;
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
          <SyncStatusText worldId={world.id} />
        </View>
        <MemberStrip worldId={world.id} />
      </View>
      <EvictionNotice world={world} />
      <RowGroup>
        <View style={isWide && styles.columns}>
          <View style={isWide && styles.column}>
            <ActivityLink worldId={world.id} />
          </View>
          <View style={[styles.shortcuts, isWide ? styles.shortcutsBeside : styles.shortcutsBelow]}>
            <Shortcut icon={ListPlus} label={t('home.quickRequest')} onPress={onQuickRequest} />
            <Shortcut
              icon={FileInput}
              label={t('home.importList')}
              onPress={() => navigation.navigate('ImportList', params)}
            />
            <Shortcut
              icon={ChartColumn}
              label={t('home.totals')}
              onPress={() => navigation.navigate('Village', params)}
            />
            <Shortcut
              icon={BookOpen}
              label={t('home.catalog')}
              onPress={() => navigation.navigate('WorldCatalog', params)}
            />
          </View>
        </View>
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overview: { gap: spacing.md, paddingBottom: spacing.md },
  skyline: { marginHorizontal: -spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', borderColor: colors.sunken },
  shortcutsBelow: { borderTopWidth: 1 },
  shortcutsBeside: { flex: 1, borderLeftWidth: 1 },
  shortcut: {
    width: '25%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: 9,
    borderRadius: radii.lg,
  },
  shortcutLabel: { alignSelf: 'stretch' },
  halfWidth: { width: '50%' },
}));
