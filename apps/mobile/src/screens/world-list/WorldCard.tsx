import type { World } from '@village-planner/domain';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorldPercent } from '../../data/store/queries/lists.ts';
import { EvictionBadge } from '../../features/eviction/EvictionNotice.tsx';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { NewsMark } from '../../features/news/NewsMark.tsx';
import { CopyBadge } from '../../features/sync-status/CopyBadge.tsx';
import { describeWorld } from '../../features/worlds/describe-world.ts';
import { Skyline } from '../../features/worlds/skyline/Skyline.tsx';
import { useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Badge,
  createStyles,
  ItemSlot,
  PressableCard,
  ProgressBar,
  spacing,
  Text,
} from '../../ui/index.ts';

export function WorldCard({ world }: { world: World }) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const language = useLanguage();
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const percent = useQuery(observeWorldPercent, world.id) ?? 0;

  return (
    <PressableCard
      testID="world-card"
      style={styles.card}
      onPress={() => navigation.navigate('WorldHome', { worldId: world.id })}
    >
      <Skyline worldId={world.id} cellSize={4} />
      <View style={styles.body}>
        <View style={styles.summary}>
          <ItemSlot itemId={world.icon} />
          <View style={styles.texts}>
            <Text variant="headline">{world.name}</Text>
            <Text variant="caption" color="muted">
              {describeWorld(world, language)}
            </Text>
          </View>
          <Text variant="number" color="accent">
            {formatPercent(percent)}
          </Text>
        </View>
        <ProgressBar fraction={percent / 100} />
      </View>
      <View style={styles.badges}>
        <NewsMark worldId={world.id} />
        {world.shared && <Badge icon={Users} label={t('shared')} style={styles.sharedBadge} />}
        <CopyBadge worldId={world.id} style={styles.sharedBadge} />
        <EvictionBadge world={world} />
      </View>
    </PressableCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  body: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badges: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  sharedBadge: { backgroundColor: colors.card },
}));
