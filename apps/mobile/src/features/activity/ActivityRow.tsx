import { StyleSheet, View } from 'react-native';
import type { FeedGroup } from '../../data/store/queries/activity.ts';
import { joinDetails, useFormatters, useTranslation } from '../../i18n/index.ts';
import { Row, spacing, Text, useWindowMetrics, type RowPosition } from '../../ui/index.ts';
import { MemberBadge } from '../members/MemberBadge.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { EventIcon } from './EventIcon.tsx';
import { formatGroupTime } from './feed-rows.ts';
import { isRestorable, RestoreButton } from './RestoreButton.tsx';
import { useActivityText } from './use-activity-text.ts';

/** In text-scaled points. In a narrower window, Restore stands under the text. */
const MIN_SHARED_LINE_WIDTH = 360;

interface ActivityRowProps {
  group: FeedGroup;
  now: number;
  isNew?: boolean;
  /** For a narrow section without day headings: no icon or list, and a relative time. */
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
  const restoreButton = !isBulk && isRestorable(event, list) && (
    <RestoreButton event={event} subject={subject} />
  );
  const { width, fontScale } = useWindowMetrics();
  const isButtonStacked =
    !!restoreButton && (isCompact || width / fontScale < MIN_SHARED_LINE_WIDTH);

  function getPressHandler() {
    if (isBulk) return () => onOpenChange(group);
    // A control must not contain another.
    if (isButtonStacked || list?.deleted !== false) return undefined;
    return () => navigation.navigate('ListDetail', { worldId, listId: list.id });
  }

  return (
    <Row
      testID={isCompact ? 'recent-activity-row' : 'activity-row'}
      position={position}
      leading={<MemberBadge worldId={worldId} memberId={memberId} size={isCompact ? 26 : 30} />}
      title={action}
      subtitle={
        <>
          <Text variant="caption" color="muted">
            {isNew && (
              <Text variant="label" color="accent">
                {t('isNew')}
                {' · '}
              </Text>
            )}
            {joinDetails(
              memberName,
              !isCompact && location,
              !isBulk && event.type === 'taskDone' && t('taskDone'),
              !isBulk && event.restored && t('wasRestored'),
              formatGroupTime(group, now, formatters, { hasDayHeading: !isCompact }),
            )}
          </Text>
          {isButtonStacked && <View style={styles.stackedButton}>{restoreButton}</View>}
        </>
      }
      hasChevron={isBulk}
      trailing={!isBulk && !isCompact && !restoreButton && <EventIcon event={event} />}
      action={!isButtonStacked && restoreButton}
      onPress={getPressHandler()}
    />
  );
}

const styles = StyleSheet.create({
  stackedButton: { alignItems: 'flex-start', marginLeft: -spacing.sm, marginVertical: -spacing.sm },
});
