import { isCustomItemId, type ItemCatalog } from '@village-planner/catalog/items';
import type { World } from '@village-planner/domain';
import { parseTarget } from '@village-planner/domain/validation';
import { useRef, useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import {
  Button,
  SearchField,
  SectionLabel,
  Sheet,
  useSubmit,
  type TextFieldHandle,
} from '../../ui/index.ts';
import { ItemChoiceList } from '../items/ItemChoiceList.tsx';
import { useItemChoices } from '../items/use-item-choices.ts';
import { useDispatch } from '../save/use-dispatch.ts';
import { AddItemsSheet } from './AddItemsSheet.tsx';
import { RequestedItemRow } from './RequestedItemRow.tsx';
import { createAddOps, type ItemRequest } from './use-list-picker.ts';
import { useItemCatalog } from '../../data/catalog/items.ts';

interface DraftItem {
  itemId: string;
  quantityText: string;
}

/** Null if any quantity is invalid. */
function parseDraft(
  draft: readonly DraftItem[],
  catalog: ItemCatalog | undefined,
): ItemRequest[] | null {
  const items = draft.flatMap(({ itemId, quantityText }) => {
    const parsed = parseTarget(quantityText, catalog?.getStackSize(itemId));
    return parsed.ok ? [{ itemId, amount: parsed.value }] : [];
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
  const dispatch = useDispatch();
  const searchRef = useRef<TextFieldHandle>(null);
  const [query, setQuery] = useState('');
  const [draft, setDraft] = useState<DraftItem[]>([]);
  const [pickedItemId, setPickedItemId] = useState<string | null>(null);
  const [isPickingList, setIsPickingList] = useState(false);
  const choices = useItemChoices(query, world);
  const items = parseDraft(draft, useItemCatalog());

  const { submit, hasSubmitted } = useSubmit(() => {
    setQuery('');
    if (items && listId) return dispatch(world.id, createAddOps(listId, items));
    setIsPickingList(items !== null);
    return false;
  }, onClose);

  function pickItem(itemId: string) {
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
    if (query.trim() !== '' && itemId && !isCustomItemId(itemId)) pickItem(itemId);
  }

  const renderDraftItem = ({ itemId, quantityText }: DraftItem) => (
    <RequestedItemRow
      key={itemId}
      itemId={itemId}
      quantityText={quantityText}
      autoFocus={itemId === pickedItemId}
      isErrorVisible={hasSubmitted}
      onChangeQuantity={(text) =>
        setDraft(
          draft.map((other) => (other.itemId === itemId ? { itemId, quantityText: text } : other)),
        )
      }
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
      <ItemChoiceList itemIds={choices} onPick={pickItem}>
        {query === '' && draft.length > 0 && (
          <>
            {/* Newest first, so that the quantity being typed stays above the keyboard. */}
            {[...draft].reverse().map(renderDraftItem)}
            <SectionLabel>{t('request.suggestions')}</SectionLabel>
          </>
        )}
      </ItemChoiceList>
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
