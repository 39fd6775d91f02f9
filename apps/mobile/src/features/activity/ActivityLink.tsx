import Activity from 'lucide-react-native/icons/activity';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeActivityFeed, type FeedGroup } from '../../data/store/queries/activity.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Row, Text } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useActivityText } from './use-activity-text.ts';

function LatestActivity({ group }: { group: FeedGroup }) {
  const { memberName, action } = useActivityText(group);
  return (
    <Text variant="caption" color="muted">
      {joinDetails(memberName, action)}
    </Text>
  );
}

/** A row that previews a world's latest activity and opens its feed. */
export function ActivityLink({ worldId }: { worldId: string }) {
  const { t } = useTranslation('activity');
  const navigation = useAppNavigation();
  const latestGroup = useQuery(observeActivityFeed, { worldId }, 1)?.groups[0];
  return (
    <Row
      hasChevron
      icon={Activity}
      title={t('title')}
      subtitle={latestGroup ? <LatestActivity group={latestGroup} /> : t('linkHint')}
      onPress={() => navigation.navigate('Activity', { worldId })}
    />
  );
}
