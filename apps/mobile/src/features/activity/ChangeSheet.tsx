import { canRestoreEvent, type ActivityEvent } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeChangeEvents } from '../../data/store/queries/activity-events.ts';
import { createEventGroup, type FeedGroup } from '../../data/store/queries/activity.ts';
import { joinDetails, useFormatters, useNow, useTranslation } from '../../i18n/index.ts';
import { Button, LoadingState, Row, Sheet, SheetList } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { EventIcon } from './EventIcon.tsx';
import { isRestorable, RestoreButton } from './RestoreButton.tsx';
import { useActivityText } from './use-activity-text.ts';

const ESTIMATED_ROW_HEIGHT = 56;

function ChangeEventRow({ event }: { event: ActivityEvent }) {
  const { t } = useTranslation('activity');
  const { action, subject, location, list } = useActivityText(createEventGroup(event));
  return (
    <Row
      testID="change-row"
      // Lets a keyboard scroll a list that has no control.
      tabIndex={0}
      leading={<EventIcon event={event} />}
      title={action}
      subtitle={joinDetails(location, event.restored && t('wasRestored')) || undefined}
      action={isRestorable(event, list) && <RestoreButton event={event} subject={subject} />}
    />
  );
}

interface ChangeSheetProps {
  group: FeedGroup;
  /** Shows only this list's part of the change. */
  listId?: string;
  onClose: () => void;
}

/** The events of a haul or another bulk change. */
export function ChangeSheet({ group, listId, onClose }: ChangeSheetProps) {
  const { t } = useTranslation('activity');
  const { formatDay, formatTime } = useFormatters();
  const now = useNow();
  const { worldId, changeId, createdAt } = group.event;
  const { action, memberName, list } = useActivityText(group);
  const saveChange = useSaveChange(worldId);
  const events = useQuery(observeChangeEvents, changeId ?? '', listId ?? null);
  const restorableEvents = list?.deleted === false ? (events?.filter(canRestoreEvent) ?? []) : [];

  function restoreAll(): void {
    onClose();
    void saveChange({
      ops: restorableEvents.map(({ id }) => ({ kind: 'restore', args: { eventId: id } })),
      description: t('restoredMany', { amount: restorableEvents.length }),
    });
  }

  return (
    <Sheet
      variant="tall"
      title={action}
      subtitle={joinDetails(memberName, formatDay(createdAt, now), formatTime(createdAt))}
      footer={
        restorableEvents.length > 1 && (
          <Button
            variant="tinted"
            label={t('restoreAll', { amount: restorableEvents.length })}
            onPress={restoreAll}
          />
        )
      }
      onClose={onClose}
    >
      {events ? (
        <SheetList
          data={events}
          keyExtractor={({ id }) => id}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          renderItem={({ item }) => <ChangeEventRow event={item} />}
        />
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
}
