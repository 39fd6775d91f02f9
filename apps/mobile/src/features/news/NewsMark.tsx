import Bell from 'lucide-react-native/icons/bell';
import type { StyleProp, ViewStyle } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Badge } from '../../ui/index.ts';
import { useIsGroup } from '../members/use-is-group.ts';
import { observeHasNews } from './news-queries.ts';

interface NewsMarkProps {
  worldId: string;
  style?: StyleProp<ViewStyle>;
}

function NewsBadge({ worldId, style }: NewsMarkProps) {
  const { t } = useTranslation('group');
  const hasNews = useQuery(observeHasNews, worldId);
  return hasNews && <Badge tone="warning" icon={Bell} label={t('news.mark')} style={style} />;
}

/** Marks a world's card while friends have changed something that the player has not seen. */
export function NewsMark(props: NewsMarkProps) {
  return useIsGroup(props.worldId) && <NewsBadge {...props} />;
}
