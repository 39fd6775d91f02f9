import type { FeedGroup } from '../../data/store/queries/activity.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { Row, Text, type RowPosition } from '../../ui/index.ts';
import { MemberBadge } from '../members/MemberBadge.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { EventIcon } from './EventIcon.tsx';
import { formatGroupTime } from './feed-rows.ts';
import { isRestorable, RestoreButton } from './RestoreButton.tsx';
import { useActivityText } from './use-activity-text.ts';

interface ActivityRowProps {
  group: FeedGroup;
  now: number;
  isNew?: boolean;
  /** For a narrow section without day headings: no icon, and a relative time. */
  isCompact?: boolean;
  position?: RowPosition;
  onOpenChange: (group: FeedGroup) => void;
}

export function ActivityRow({
  group,
  now,
  isNew = false,
  isCompact = false,
  position,
  onOpenChange,
}: ActivityRowProps) {
  const { t } = useTranslation('activity');
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const { action, subject, location, list, memberName } = useActivityText(group);
  const { event } = group;
  const { worldId, memberId } = event;
  const isBulk = group.bulkCounts !== null;
  const canRestore = !isBulk && isRestorable(event, list);

  function getPressHandler() {
    if (isBulk) return () => onOpenChange(group);
    if (list?.deleted !== false) return undefined;
    return () => navigation.navigate('ListDetail', { worldId, listId: list.id });
  }

  return (
    <Row
      testID={isCompact ? 'recent-activity-row' : 'activity-row'}
      position={position}
      leading={<MemberBadge worldId={worldId} memberId={memberId} size={isCompact ? 26 : 30} />}
      title={action}
      subtitle={
        <Text variant="caption" color="muted">
          {isNew && (
            <Text variant="label" color="accent">
              {t('isNew')}
              {' · '}
            </Text>
          )}
          {joinDetails(
            memberName,
            location,
            !isBulk && event.type === 'taskDone' && t('taskDone'),
            !isBulk && event.restored && t('wasRestored'),
            formatGroupTime(group, now, formatters, { hasDayHeading: !isCompact }),
          )}
        </Text>
      }
      hasChevron={isBulk}
      trailing={!isBulk && !isCompact && !canRestore && <EventIcon event={event} />}
      action={canRestore && <RestoreButton event={event} subject={subject} />}
      onPress={getPressHandler()}
    />
  );
}
