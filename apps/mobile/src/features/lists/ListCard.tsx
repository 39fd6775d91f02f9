import { getPercent, isListFinished, type List } from '@village-planner/domain';
import Archive from 'lucide-react-native/icons/archive';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observePreviewItemIds } from '../../data/store/queries/lines.ts';
import type { ListSummary } from '../../data/store/queries/lists.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  Button,
  createStyles,
  IconButton,
  ItemSlot,
  radii,
  spacing,
  Text,
  useWindowMetrics,
} from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { PlanProgressText } from '../plan/PlanProgressText.tsx';
import { usePlanProgress } from '../plan/use-plan-progress.ts';
import { ProgressCard } from './ProgressCard.tsx';
import { useListActions } from './use-list-actions.ts';

/** Below this window width, in text-scaled points, the name needs the previews' room. */
const MIN_WIDTH_FOR_PREVIEWS = 350;

function ItemPreviews({ listId }: { listId: string }) {
  const styles = useStyles();
  const itemIds = useQuery(observePreviewItemIds, listId);
  return (
    <View style={styles.previews}>
      {itemIds?.map((itemId) => (
        <ItemSlot key={itemId} itemId={itemId} size={22} />
      ))}
    </View>
  );
}

function Caption({ children }: { children: string }) {
  return (
    <Text variant="caption" color="muted">
      {children}
    </Text>
  );
}

function ArchiveButton({ list }: { list: List }) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const { archiveList } = useListActions(list);
  return (
    <Button
      variant="tinted"
      size="compact"
      icon={Archive}
      label={t('list.archive')}
      aria-label={t('list.archiveList', { name: list.name })}
      onPress={() => void archiveList()}
      style={styles.archiveButton}
    />
  );
}

interface ListCardProps extends ListSummary {
  isSelected: boolean;
  /** Omitted in the side pane, where the card has no buttons and no item previews. */
  onOpenMenu?: () => void;
}

export function ListCard({ list, totals, isSelected, onOpenMenu }: ListCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowMetrics();
  const progress = usePlanProgress(list.worldId, list.id);
  const { materialCount, completeMaterialCount, taskCount, doneTaskCount } = totals;
  const hasPreviews =
    onOpenMenu && materialCount > 0 && width / fontScale >= MIN_WIDTH_FOR_PREVIEWS;

  const materialsCaption =
    progress && completeMaterialCount < materialCount ? (
      <PlanProgressText progress={progress} isBrief={!onOpenMenu} />
    ) : (
      <Caption>
        {t('list.linesDone', { done: completeMaterialCount, count: materialCount })}
      </Caption>
    );

  return (
    <View style={styles.container}>
      <ProgressCard
        testID="list-card"
        title={list.name}
        icons={hasPreviews && <ItemPreviews listId={list.id} />}
        percent={getPercent(totals)}
        gatheredFraction={progress?.gatheredFraction}
        isSelected={isSelected}
        hasMenuButton={onOpenMenu !== undefined}
        onPress={() =>
          navigation.navigate(
            'ListDetail',
            { worldId: list.worldId, listId: list.id },
            { pop: true },
          )
        }
        onLongPress={onOpenMenu}
      >
        {materialCount > 0 && materialsCaption}
        {taskCount > 0 && (
          <Caption>{t('list.tasksDone', { done: doneTaskCount, count: taskCount })}</Caption>
        )}
        {materialCount + taskCount === 0 && <Caption>{t('list.empty')}</Caption>}
      </ProgressCard>
      {onOpenMenu && (
        <IconButton
          icon={EllipsisVertical}
          color="muted"
          label={t('list.options', { name: list.name })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
      {onOpenMenu && isListFinished(list) && !list.archived && <ArchiveButton list={list} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flexGrow: 1, borderRadius: radii.lg, backgroundColor: colors.card },
  previews: { flexDirection: 'row', gap: spacing.xxs, height: 22 },
  menuButton: { position: 'absolute', top: spacing.sm, right: 0 },
  archiveButton: { marginHorizontal: spacing.md, marginBottom: spacing.md },
}));
