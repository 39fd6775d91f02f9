import { isSelf, type ActivityEvent } from '@village-planner/domain';
import { View } from 'react-native';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeList } from '../../data/store/queries/lists.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Row, RowGroup, SectionLabel } from '../../ui/index.ts';
import { describeCounts } from '../activity/describe-activity.ts';
import { getSubjectKey } from '../jobs/job-subjects.ts';
import { observeOpenJobs } from '../jobs/open-jobs.ts';
import { useShortAmountText } from '../jobs/use-short-amount-text.ts';
import { MemberBadge } from '../members/MemberBadge.tsx';
import { SectionLink } from '../members/SectionLink.tsx';
import { useIsGroup } from '../members/use-is-group.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { describeNews } from './describe-news.ts';
import type { MemberNews } from './news-queries.ts';
import { useVisitNews } from './use-news.ts';

function NewsRow({ worldId, news }: { worldId: string; news: MemberNews }) {
  const { t } = useTranslation('group');
  const { t: translateActivity } = useTranslation('activity');
  const language = useLanguage();
  const formatAmount = useShortAmountText();
  const navigation = useAppNavigation();
  const catalog = useItemCatalog();
  const { memberId, listIds } = news;
  const name = useMemberNames(worldId)(memberId);
  const list = useQuery(observeList, listIds[0] ?? '');

  function formatItem(itemId: string, amount: number): string {
    if (!catalog) return '…';
    const itemName = catalog.getName(itemId, language);
    return amount > 0
      ? `${formatAmount(amount, catalog.getStackSize(itemId))} ${itemName}`
      : itemName;
  }

  const { title, details } = describeNews(news, {
    t,
    name,
    listName: list?.name ?? '',
    formatItem,
    formatCounts: (counts) => describeCounts(counts, translateActivity),
  });
  return (
    <Row
      testID="news-row"
      leading={<MemberBadge worldId={worldId} memberId={memberId} />}
      title={title}
      subtitle={details.filter(Boolean).join('\n') || undefined}
      onPress={() => navigation.navigate('Member', { worldId, memberId })}
    />
  );
}

function NewsSection({ worldId }: { worldId: string }) {
  const { t } = useTranslation('group');
  const navigation = useAppNavigation();
  const selfMemberId = useSelfMemberId(worldId);
  const allNews = useVisitNews(worldId);
  const jobs = useQuery(observeOpenJobs, worldId);
  if (allNews.length === 0 || !jobs) return null;

  const ownJobs = jobs.filter(({ memberId }) => isSelf(memberId, selfMemberId));
  const assignmentTimes = new Map(ownJobs.map((job) => [getSubjectKey(job), job.assignedAt]));
  const isStillAsked = (request: ActivityEvent) =>
    assignmentTimes.get(getSubjectKey(request)) === request.createdAt;
  const sortedNews = allNews
    .map((news) => ({ ...news, requests: news.requests.filter(isStillAsked) }))
    .sort((left, right) => right.requests.length - left.requests.length);
  return (
    <View>
      <SectionLabel
        trailing={
          <SectionLink
            label={t('member.allActivity')}
            onPress={() => navigation.navigate('Activity', { worldId })}
          />
        }
      >
        {t('news.title')}
      </SectionLabel>
      <RowGroup>
        {sortedNews.map((news) => (
          <NewsRow key={news.memberId} worldId={worldId} news={news} />
        ))}
      </RowGroup>
    </View>
  );
}

/** A row for each member who changed something since the player's last visit. */
export function SinceYouWereHere({ worldId }: { worldId: string }) {
  return useIsGroup(worldId) && <NewsSection worldId={worldId} />;
}
