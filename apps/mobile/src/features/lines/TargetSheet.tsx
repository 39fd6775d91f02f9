import type { MaterialLine } from '@village-planner/domain';
import { parseTarget } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, ItemSlot, Sheet, useSubmit } from '../../ui/index.ts';
import { AmountField } from '../log/AmountField.tsx';
import { useListContext } from './list-context.ts';

interface TargetSheetProps {
  line: MaterialLine;
  name: string;
  onClose: () => void;
}

export function TargetSheet({ line, name, onClose }: TargetSheetProps) {
  const { t } = useTranslation(['lists', 'common']);
  const { getAmountErrorMessage } = useInputErrors();
  const { catalog, actions } = useListContext();
  const [text, setText] = useState(String(line.target));
  const stackSize = catalog.getStackSize(line.itemId);
  const parsed = parseTarget(text, stackSize);
  const { submit, hasSubmitted } = useSubmit(
    () => parsed.ok && actions.setTarget(line, name, parsed.value),
    onClose,
  );
  return (
    <Sheet
      title={t('line.editTarget')}
      subtitle={name}
      leading={<ItemSlot itemId={line.itemId} />}
      footer={<Button label={t('common:save')} onPress={submit} />}
      onClose={onClose}
    >
      <AmountField
        label={t('line.target')}
        error={hasSubmitted && !parsed.ok ? getAmountErrorMessage(parsed.reason) : undefined}
        text={text}
        stackSize={stackSize}
        onChangeText={setText}
        onSubmit={submit}
      />
    </Sheet>
  );
}
