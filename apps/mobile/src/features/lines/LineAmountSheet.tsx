import type { MaterialLine } from '@village-planner/domain';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from '../../i18n/index.ts';
import { Button, useSubmit } from '../../ui/index.ts';
import { AmountSheet } from '../log/AmountSheet.tsx';
import { useListContext } from './list-context.ts';
import { useTakeAmount } from './use-take-amount.ts';

interface LineAmountSheetProps {
  line: MaterialLine;
  name: string;
  onClose: () => void;
}

export function LineAmountSheet({ line, name, onClose }: LineAmountSheetProps) {
  const { t } = useTranslation('lists');
  const { catalog, actions } = useListContext();
  const takeAmount = useTakeAmount(line);
  const take = useSubmit(() => actions.takeSpareItems(line.itemId, name), onClose);
  return (
    <AmountSheet
      itemId={line.itemId}
      itemName={name}
      stackSize={catalog.getStackSize(line.itemId)}
      have={line.have}
      target={line.target}
      onLog={(entry) => actions.logAmount(line.itemId, name, entry)}
      onClose={onClose}
    >
      {takeAmount > 0 && (
        <Button
          variant="outline"
          size="compact"
          icon={PackageOpen}
          label={t('line.take', { amount: takeAmount })}
          onPress={take.submit}
        />
      )}
    </AmountSheet>
  );
}
