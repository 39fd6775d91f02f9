import { getItemAmounts } from '@village-planner/catalog/planner';
import { ItemSlot, Sheet } from '../../ui/index.ts';
import { AmountSheet } from '../log/AmountSheet.tsx';
import { ItemWorldTotals } from './ItemWorldTotals.tsx';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { useLogItem } from './use-log-item.ts';
import { ViewItemButton } from './ViewItemButton.tsx';

interface ItemSheetProps {
  itemId: string;
  onClose: () => void;
}

export function ItemSheet({ itemId, onClose }: ItemSheetProps) {
  const { world, labels } = usePlanScreen();
  return (
    <Sheet
      title={labels.getResourceName(itemId)}
      leading={<ItemSlot itemId={itemId} />}
      footer={<ViewItemButton resourceId={itemId} />}
      onClose={onClose}
    >
      <ItemWorldTotals worldId={world.id} itemId={itemId} />
    </Sheet>
  );
}

export function ItemAmountSheet({ itemId, onClose }: ItemSheetProps) {
  const { catalog, labels } = usePlanScreen();
  const logEntry = useLogItem(itemId);
  const amounts = getItemAmounts(usePlan(), itemId);
  return (
    <AmountSheet
      {...amounts}
      itemId={itemId}
      itemName={labels.getResourceName(itemId)}
      stackSize={catalog.getStackSize(itemId)}
      onLog={logEntry}
      onClose={onClose}
    />
  );
}
