import {
  findEqualCustomItemId,
  isCustomItemId,
  type ItemCatalog,
} from '@village-planner/catalog/items';
import type { World } from '@village-planner/domain';
import { parseTarget } from '@village-planner/domain/validation';
import { useRef, useState } from 'react';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, SearchField, Sheet, useSubmit, type TextFieldHandle } from '../../ui/index.ts';
import { IconPickerSheet } from '../items/IconSheets.tsx';
import { ItemChoiceList } from '../items/ItemChoiceList.tsx';
import { useItemChoices } from '../items/use-item-choices.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { AddItemsSheet } from './AddItemsSheet.tsx';
import { RequestedItemRow, type DraftItem } from './RequestedItemRow.tsx';
import { createAddOps, type ItemRequest } from './use-list-picker.ts';
import { useSuggestedItems } from './use-suggested-items.ts';

/** Null if any quantity is invalid. */
function parseDraft(
  draft: readonly DraftItem[],
  catalog: ItemCatalog | undefined,
): ItemRequest[] | null {
  const items = draft.flatMap(({ itemId, quantityText, iconItemId }) => {
    const parsed = parseTarget(quantityText, catalog?.getStackSize(itemId));
    return parsed.ok ? [{ itemId, amount: parsed.value, iconItemId }] : [];
  });
  return items.length === draft.length ? items : null;
}

interface QuickRequestSheetProps {
  world: World;
  /** Omitted: the player picks a list, or names a new one, at the end. */
  listId?: string;
  onClose: () => void;
}

export function QuickRequestSheet({ world, listId, onClose }: QuickRequestSheetProps) {
  const { t } = useTranslation('lists');
  const saveChange = useSaveChange(world.id);
  const searchRef = useRef<TextFieldHandle>(null);
  const [query, setQuery] = useState('');
  const [draft, setDraft] = useState<DraftItem[]>([]);
  const [pickedItemId, setPickedItemId] = useState<string | null>(null);
  const [isPickingList, setIsPickingList] = useState(false);
  const [iconTargetId, setIconTargetId] = useState<string>();
  const choices = useItemChoices(query, world);
  const suggestions = useSuggestedItems(world);
  const isSearching = query.trim() !== '';
  const items = parseDraft(draft, useItemCatalog());

  const { submit, hasSubmitted } = useSubmit(() => {
    setQuery('');
    if (items && listId) {
      const description = t('request.added', { count: items.length });
      return saveChange(
        { ops: createAddOps(listId, items), description },
        { changeKind: 'request' },
      );
    }
    setIsPickingList(items !== null);
    return false;
  }, onClose);

  function updateDraftItem(itemId: string, changes: Partial<DraftItem>) {
    setDraft(draft.map((other) => (other.itemId === itemId ? { ...other, ...changes } : other)));
  }

  function pickItem(choiceId: string) {
    const draftIds = draft.map((other) => other.itemId);
    const itemId = findEqualCustomItemId(choiceId, draftIds) ?? choiceId;
    const draftItem = draft.find((other) => other.itemId === itemId) ?? {
      itemId,
      quantityText: '1',
    };
    setDraft([...draft.filter((other) => other !== draftItem), draftItem]);
    setPickedItemId(itemId);
    setQuery('');
  }

  function pickBestMatch() {
    const itemId = choices?.[0];
    if (!isSearching || !itemId) return;
    // Enter never turns a mistyped name into a custom item.
    if (choices.length > 1 || !isCustomItemId(itemId)) pickItem(itemId);
  }

  const renderDraftItem = ({ itemId, quantityText, iconItemId }: DraftItem) => (
    <RequestedItemRow
      key={itemId}
      itemId={itemId}
      quantityText={quantityText}
      autoFocus={itemId === pickedItemId}
      isErrorVisible={hasSubmitted}
      iconItemId={iconItemId}
      onChangeQuantity={(text) => updateDraftItem(itemId, { quantityText: text })}
      onChooseIcon={() => setIconTargetId(itemId)}
      onSubmitQuantity={() => searchRef.current?.focus()}
      onRemove={() => setDraft(draft.filter((other) => other.itemId !== itemId))}
    />
  );

  const submitLabel =
    draft.length > 0 ? t('request.submit', { count: draft.length }) : t('request.chooseItems');
  return (
    <Sheet
      variant="tall"
      title={t('request.title')}
      hasUnsavedChanges={draft.length > 0}
      footer={<Button label={submitLabel} disabled={draft.length === 0} onPress={submit} />}
      onClose={onClose}
    >
      <SearchField
        ref={searchRef}
        autoFocus
        label={t('request.search')}
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          setPickedItemId(null);
        }}
        submitBehavior="submit"
        // react-native-web does not implement submitBehavior.
        blurOnSubmit={false}
        onSubmitEditing={query === '' && draft.length > 0 ? submit : pickBestMatch}
      />
      <ItemChoiceList
        itemIds={isSearching ? choices : suggestions?.itemIds}
        headingsByItemId={isSearching ? undefined : suggestions?.headingsByItemId}
        onPick={pickItem}
      >
        {/* Newest first, so that the quantity being typed stays above the keyboard. */}
        {!isSearching && [...draft].reverse().map(renderDraftItem)}
      </ItemChoiceList>
      {iconTargetId && (
        <IconPickerSheet
          itemId={iconTargetId}
          onPick={(iconItemId) => {
            updateDraftItem(iconTargetId, { iconItemId });
            setIconTargetId(undefined);
          }}
          onClose={() => setIconTargetId(undefined)}
        />
      )}
      {isPickingList && items && (
        <AddItemsSheet
          items={items}
          worldId={world.id}
          onAdded={onClose}
          onClose={() => setIsPickingList(false)}
        />
      )}
    </Sheet>
  );
}
