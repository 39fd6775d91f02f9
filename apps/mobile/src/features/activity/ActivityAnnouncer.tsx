import { useIsFocused } from '@react-navigation/native';
import { compareActivityEvents, type ActivityEvent } from '@village-planner/domain';
import { useEffect, useState } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeLatestEvent, type EventFilter } from '../../data/store/queries/activity-events.ts';
import { createEventGroup } from '../../data/store/queries/activity.ts';
import { joinDetails } from '../../i18n/index.ts';
import { announceMessage } from '../../ui/index.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { useActivityText } from './use-activity-text.ts';

function EventAnnouncement({ event, memberName }: { event: ActivityEvent; memberName: string }) {
  const { action } = useActivityText(createEventGroup(event));
  const message = joinDetails(memberName, action);
  useEffect(() => announceMessage(message), [message]);
  return null;
}

/** Returns the newest event since the first load. An undo, which reveals an older one, is ignored. */
function useNewEvent(filter: EventFilter): ActivityEvent | undefined {
  const latestEvent = useQuery(observeLatestEvent, filter);
  const [newest, setNewest] = useState<{ event: ActivityEvent | undefined; isNew: boolean }>();

  if (!newest) {
    if (latestEvent !== undefined) setNewest({ event: latestEvent ?? undefined, isNew: false });
  } else if (
    latestEvent &&
    (!newest.event || compareActivityEvents(latestEvent, newest.event) < 0)
  ) {
    setNewest({ event: latestEvent, isNew: true });
  }
  return newest?.isNew ? newest.event : undefined;
}

interface ActivityAnnouncerProps {
  worldId: string;
  /** Omitted for the whole world. */
  listId?: string;
}

function FriendEventListener({ worldId, listId }: ActivityAnnouncerProps) {
  const selfMemberId = useSelfMemberId(worldId);
  // Subscribed before any event arrives, so that the name has loaded by then.
  const getMemberName = useMemberNames(worldId);
  const event = useNewEvent({ worldId, listId });
  if (!event || event.memberId === selfMemberId) return null;
  return (
    <EventAnnouncement key={event.id} event={event} memberName={getMemberName(event.memberId)} />
  );
}

/** Tells a screen reader what friends log while the screen is focused. */
export function ActivityAnnouncer(props: ActivityAnnouncerProps) {
  return useIsFocused() && <FriendEventListener {...props} />;
}
