import { parseTarget } from '@village-planner/domain/validation';
import { useState, type ReactNode } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, ItemSlot, Sheet, useSubmit } from '../../ui/index.ts';
import { AmountField } from '../log/AmountField.tsx';

interface CollectSheetProps {
  title: string;
  subtitle: string;
  itemId: string;
  stackSize: number;
  /** Resolves with whether the amount was saved. */
  onCollect: (amount: number) => Promise<boolean>;
  onClose: () => void;
  /** Shown below the amount. */
  children?: ReactNode;
}

/** Takes only a collected amount, for where a total would be ambiguous. */
export function CollectSheet({
  itemId,
  stackSize,
  onCollect,
  onClose,
  children,
  ...titles
}: CollectSheetProps) {
  const { t } = useTranslation(['group', 'common']);
  const { getAmountErrorMessage } = useInputErrors();
  const [text, setText] = useState('');
  const parsed = parseTarget(text, stackSize);
  const { submit, hasSubmitted } = useSubmit(() => parsed.ok && onCollect(parsed.value), onClose);
  return (
    <Sheet
      {...titles}
      leading={<ItemSlot itemId={itemId} />}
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
      {children}
    </Sheet>
  );
}
