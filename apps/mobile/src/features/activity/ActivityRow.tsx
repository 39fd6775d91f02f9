import type { ActivityEvent } from '@village-planner/domain';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeList } from '../../data/store/queries/lists.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  getRowPosition,
  Icon,
  ItemSlot,
  MemberAvatar,
  radii,
  Row,
  SectionLabel,
  sizes,
} from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { isSameDay, type FeedRow } from './feed-rows.ts';
import { useActivityText } from './use-activity-text.ts';

function EventIcon({ event }: { event: ActivityEvent }) {
  const styles = useStyles();
  if (event.type !== 'completed' && event.type !== 'taskDone') {
    return <ItemSlot itemId={event.itemId} />;
  }
  return (
    <View style={styles.goalTile}>
      <Icon icon={event.type === 'completed' ? Trophy : SquareCheck} color="accent" />
    </View>
  );
}

export function ActivityRow({ group, indexInDay, dayRowCount, now }: FeedRow & { now: number }) {
  const { t } = useTranslation('activity');
  const { formatDay, formatRelativeTime, formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const { action, memberName, avatar } = useActivityText(group);
  const { event, listIds } = group;
  const { worldId, listId, createdAt } = event;
  const list = useQuery(observeList, listId ?? '');

  return (
    <>
      {indexInDay === 0 && <SectionLabel>{formatDay(createdAt, now)}</SectionLabel>}
      <Row
        testID="activity-row"
        position={getRowPosition(indexInDay, dayRowCount)}
        leading={
          <View aria-hidden>
            <MemberAvatar {...avatar} />
          </View>
        }
        title={action}
        subtitle={joinDetails(
          memberName,
          listIds.length > 1 ? t('listCount', { count: listIds.length }) : list?.name,
          event.type === 'taskDone' && t('taskDone'),
          event.isStock && t('stock'),
          isSameDay(createdAt, now) ? formatRelativeTime(createdAt, now) : formatTime(createdAt),
        )}
        trailing={<EventIcon event={event} />}
        onPress={listId ? () => navigation.navigate('ListDetail', { worldId, listId }) : undefined}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  goalTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.accentTint,
  },
}));
