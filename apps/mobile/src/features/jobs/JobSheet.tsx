import { parseTarget } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Chip,
  ItemSlot,
  LabeledChips,
  SegmentedControl,
  Sheet,
  Text,
  useSubmit,
} from '../../ui/index.ts';
import { AmountField } from '../log/AmountField.tsx';
import { useMemberIds } from '../members/use-current-members.ts';
import { useMemberNames } from '../members/use-member-names.ts';
import { getMemberShare, getUnclaimedAmount, isWholeJob, type OpenJob } from './job-shares.ts';
import type { JobTarget } from './job-subjects.ts';
import { JobHolders } from './JobHolders.tsx';
import { useJobActions } from './use-job-actions.ts';
import { useShortAmountText } from './use-short-amount-text.ts';

interface JobSheetProps {
  worldId: string;
  targets: readonly JobTarget[];
  onSaved?: () => void;
  onClose: () => void;
}

/** Claims `targets`, asks a member for them or releases them. A single item can be split. */
export function JobSheet({ worldId, targets, onSaved, onClose }: JobSheetProps) {
  const { t } = useTranslation('group');
  const { getAmountErrorMessage } = useInputErrors();
  const formatAmount = useShortAmountText();
  const catalog = useItemCatalog();
  const selfMemberId = useSelfMemberId(worldId);
  const memberIds = useMemberIds(worldId);
  const getMemberName = useMemberNames(worldId);
  const subjects = targets.map(({ subject }) => subject);
  const { jobs, assignJobs, releaseJobs, describeTakeover } = useJobActions(worldId, subjects);
  const [memberId, setMemberId] = useState(selfMemberId);
  const [extent, setExtent] = useState<'all' | 'part'>('all');
  const [text, setText] = useState('');

  const target = targets.length === 1 ? targets[0] : undefined;
  const name = target?.name ?? t('jobs.jobCount', { count: targets.length });
  const itemId = target?.subject.itemId ?? null;
  const neededAmount = target?.neededAmount ?? 0;
  const stackSize = catalog?.getStackSize(itemId ?? '') ?? 1;
  const parsed = parseTarget(text, stackSize);
  const isTooMuch = parsed.ok && parsed.value > neededAmount;

  function saveJobs() {
    if (extent === 'all') return assignJobs({ memberId, amount: null }, name);
    if (!parsed.ok || isTooMuch) return false;
    const amount = parsed.value;
    return assignJobs({ memberId, amount }, `${formatAmount(amount, stackSize)} ${name}`);
  }

  const { submit, hasSubmitted } = useSubmit(saveJobs, () => {
    onClose();
    onSaved?.();
  });

  function getErrorMessage(): string | undefined {
    if (isTooMuch) return t('jobs.tooMuch', { amount: neededAmount });
    return !parsed.ok && hasSubmitted ? getAmountErrorMessage(parsed.reason) : undefined;
  }

  function getSubmitLabel(): string {
    if (memberId !== selfMemberId) return t('jobs.ask', { name: getMemberName(memberId) });
    return t(target ? 'jobs.claim' : 'jobs.claimMany');
  }

  function describeJobs(memberJobs: OpenJob[]): string | undefined {
    if (!target) return t('jobs.jobCount', { count: memberJobs.length });
    if (itemId === null || !memberJobs[0]) return undefined;
    return formatAmount(getMemberShare(memberJobs[0].memberId, jobs, neededAmount), stackSize);
  }

  const unclaimedText = formatAmount(getUnclaimedAmount(jobs, neededAmount), stackSize);
  const hasOtherParts = jobs.some((job) => !isWholeJob(job) && job.memberId !== memberId);
  const takeoverText = extent === 'all' && describeTakeover({ memberId, amount: null });
  return (
    <Sheet
      title={name}
      subtitle={itemId === null ? undefined : t('jobs.unclaimedAmount', { amount: unclaimedText })}
      leading={itemId !== null && <ItemSlot itemId={itemId} />}
      footer={<Button label={getSubmitLabel()} onPress={submit} />}
      onClose={onClose}
    >
      <JobHolders
        worldId={worldId}
        jobs={jobs}
        describeJobs={describeJobs}
        onRelease={(memberJobs) =>
          void releaseJobs(
            memberJobs,
            target?.name ?? t('jobs.jobCount', { count: memberJobs.length }),
          )
        }
      />
      <LabeledChips label={t('jobs.who')}>
        {memberIds.map((id) => (
          <Chip
            key={id}
            label={getMemberName(id)}
            isSelected={id === memberId}
            onPress={() => setMemberId(id)}
          />
        ))}
      </LabeledChips>
      {itemId !== null && neededAmount > 1 && (
        <SegmentedControl
          label={t('jobs.extent.label')}
          options={[
            { value: 'all', label: t(hasOtherParts ? 'jobs.extent.rest' : 'jobs.extent.all') },
            { value: 'part', label: t('jobs.extent.part') },
          ]}
          value={extent}
          onChange={setExtent}
        />
      )}
      {extent === 'part' && (
        <AmountField
          label={t('jobs.amount')}
          error={getErrorMessage()}
          text={text}
          stackSize={stackSize}
          onChangeText={setText}
          onSubmit={submit}
        />
      )}
      {takeoverText ? (
        <Text variant="caption" color="muted">
          {takeoverText}
        </Text>
      ) : null}
    </Sheet>
  );
}
