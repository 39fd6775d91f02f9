import type { ChatRow } from '@village-planner/catalog/material-lists';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Button, Card, LoadingState, SectionLabel, Text } from '../../ui/index.ts';
import { CopyForChatSheet } from '../export/CopyForChatSheet.tsx';
import { SectionLink } from '../members/SectionLink.tsx';
import { JobList } from './JobList.tsx';
import { useMemberJobs, type MemberJob } from './use-member-jobs.ts';

const FIRST_PAGE_SIZE = 12;

/** The jobs under the name of their list. */
function createChatRows(memberJobs: readonly MemberJob[], villageName: string): ChatRow[] {
  return [...new Set(memberJobs.map(({ list }) => list))].flatMap((list) => [
    { heading: list?.name ?? villageName },
    ...memberJobs
      .filter((memberJob) => memberJob.list === list)
      .map(({ job: { itemId }, name, note, shareAmount }) =>
        itemId === null ? { task: name, note } : { itemId, amount: shareAmount, note },
      ),
  ]);
}

interface MemberJobsProps {
  worldId: string;
  memberId: string;
  memberName: string;
}

/** The jobs section of a member's page. */
export function MemberJobs({ worldId, memberId, memberName }: MemberJobsProps) {
  const { t } = useTranslation('group');
  const memberJobs = useMemberJobs(worldId, memberId);
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  const [isCopying, setIsCopying] = useState(false);
  if (!memberJobs) return <LoadingState />;
  return (
    <>
      <SectionLabel
        trailing={
          memberJobs.length > 0 && (
            <SectionLink label={t('chat.title')} onPress={() => setIsCopying(true)} />
          )
        }
      >
        {t('jobs.title')}
      </SectionLabel>
      <JobList
        memberJobs={memberJobs.slice(0, rowCount)}
        emptyState={
          <Card>
            <Text color="muted">{t('jobs.none')}</Text>
          </Card>
        }
      />
      {memberJobs.length > rowCount && (
        <Button
          variant="plain"
          label={t('jobs.showMore')}
          onPress={() => setRowCount(rowCount * 3)}
        />
      )}
      {isCopying && (
        <CopyForChatSheet
          title={t('jobs.ofMember', { name: memberName })}
          rows={createChatRows(memberJobs, t('jobs.village'))}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
