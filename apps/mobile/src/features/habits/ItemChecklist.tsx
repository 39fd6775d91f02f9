import { useItemName } from '../../data/catalog/items.ts';
import { CheckboxRow, ItemSlot, SheetList } from '../../ui/index.ts';

interface SelectionProps {
  checkedIds: ReadonlySet<string>;
  onChange: (itemId: string, itemName: string, isChecked: boolean) => Promise<boolean>;
}

function ItemCheckboxRow({ itemId, checkedIds, onChange }: SelectionProps & { itemId: string }) {
  const name = useItemName(itemId);
  return (
    <CheckboxRow
      title={name}
      leading={<ItemSlot itemId={itemId} />}
      isChecked={checkedIds.has(itemId)}
      onChange={(isChecked) => void onChange(itemId, name, isChecked)}
    />
  );
}

export function ItemChecklist({
  itemIds,
  checkedIds,
  onChange,
}: SelectionProps & { itemIds: readonly string[] }) {
  return (
    <SheetList<string>
      recycleItems
      data={itemIds}
      extraData={checkedIds}
      keyExtractor={(itemId) => itemId}
      estimatedItemSize={60}
      renderItem={({ item: itemId }) => (
        <ItemCheckboxRow itemId={itemId} checkedIds={checkedIds} onChange={onChange} />
      )}
    />
  );
}
