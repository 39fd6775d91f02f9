import { getPercent, type ListTotals } from '@village-planner/domain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observePreviewItemIds } from '../../data/store/queries/lines.ts';
import type { ListSummary } from '../../data/store/queries/lists.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  IconButton,
  ItemSlot,
  PressableCard,
  ProgressBar,
  spacing,
  Text,
  useWindowMetrics,
} from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';

/** Below this window width, in text-scaled points, the name needs the previews' room. */
const MIN_WIDTH_FOR_PREVIEWS = 370;

function ItemPreviews({ listId }: { listId: string }) {
  const styles = useStyles();
  const itemIds = useQuery(observePreviewItemIds, listId);
  return (
    <View style={styles.previews}>
      {itemIds?.map((itemId) => (
        <ItemSlot key={itemId} itemId={itemId} size={28} />
      ))}
    </View>
  );
}

function TotalsCaption({ totals }: { totals: ListTotals }) {
  const { t } = useTranslation('worlds');
  const lines = { done: totals.completeMaterialCount, count: totals.materialCount };
  const tasks = { done: totals.doneTaskCount, count: totals.taskCount };

  function getCaption() {
    if (lines.count > 0 && tasks.count > 0) {
      return joinDetails(t('list.lines', lines), t('list.tasks', tasks));
    }
    if (lines.count > 0) return t('list.linesDone', lines);
    return tasks.count > 0 ? t('list.tasksDone', tasks) : t('list.empty');
  }

  return (
    <Text variant="caption" color="muted">
      {getCaption()}
    </Text>
  );
}

interface ListCardProps extends ListSummary {
  isSelected?: boolean;
  /** Omitted in the side pane, where the card has neither a menu nor item previews. */
  onOpenMenu?: () => void;
}

export function ListCard({ list, totals, isSelected = false, onOpenMenu }: ListCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const { formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowMetrics();
  const percent = getPercent(totals);
  const hasPreviews =
    onOpenMenu && totals.materialCount > 0 && width / fontScale >= MIN_WIDTH_FOR_PREVIEWS;

  return (
    <View style={styles.container}>
      <PressableCard
        testID="list-card"
        aria-current={isSelected ? 'page' : undefined}
        style={[styles.card, isSelected && styles.selectedCard]}
        onPress={() =>
          navigation.navigate('ListDetail', { worldId: list.worldId, listId: list.id })
        }
        onLongPress={onOpenMenu}
      >
        <View style={[styles.summary, onOpenMenu && styles.summaryBesideMenu]}>
          <View style={styles.texts}>
            <Text variant="headline">{list.name}</Text>
            <TotalsCaption totals={totals} />
          </View>
          {hasPreviews && <ItemPreviews listId={list.id} />}
          <Text variant="number" color="accent">
            {formatPercent(percent)}
          </Text>
        </View>
        <ProgressBar fraction={percent / 100} />
      </PressableCard>
      {onOpenMenu && (
        <IconButton
          icon={EllipsisVertical}
          color="muted"
          label={t('list.options', { name: list.name })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1 },
  card: { flexGrow: 1 },
  selectedCard: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summaryBesideMenu: { paddingRight: spacing.xl + spacing.xs },
  texts: { flex: 1 },
  previews: { flexDirection: 'row', gap: spacing.xxs },
  // Level with the summary, whatever its height.
  menuButton: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: spacing.xl,
    height: 'auto',
  },
}));
