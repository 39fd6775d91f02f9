import { parseTarget } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, ItemSlot, Sheet, useSubmit } from '../../ui/index.ts';
import { AmountField } from '../log/AmountField.tsx';
import type { MemberJob } from './use-member-jobs.ts';

interface JobAmountSheetProps {
  memberJob: MemberJob;
  /** Resolves with whether the amount was saved. */
  onCollect: (amount: number) => Promise<boolean>;
  onClose: () => void;
}

/** Takes only a collected amount: a total would count what other members hold. */
export function JobAmountSheet({ memberJob, onCollect, onClose }: JobAmountSheetProps) {
  const { t } = useTranslation(['group', 'common']);
  const { getAmountErrorMessage } = useInputErrors();
  const { job, name, shareAmount, stackSize } = memberJob;
  const [text, setText] = useState('');
  const parsed = parseTarget(text, stackSize);
  const { submit, hasSubmitted } = useSubmit(() => parsed.ok && onCollect(parsed.value), onClose);
  return (
    <Sheet
      title={name}
      subtitle={t('jobs.toBring', { amount: shareAmount })}
      leading={<ItemSlot itemId={job.itemId} />}
      footer={<Button label={t('common:save')} onPress={submit} />}
      onClose={onClose}
    >
      <AmountField
        label={t('jobs.collectedAmount')}
        error={!parsed.ok && hasSubmitted ? getAmountErrorMessage(parsed.reason) : undefined}
        text={text}
        stackSize={stackSize}
        onChangeText={setText}
        onSubmit={submit}
      />
    </Sheet>
  );
}
