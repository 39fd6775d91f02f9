import type { ItemCatalog } from '@village-planner/catalog/items';
import type { MaterialLine, World } from '@village-planner/domain';
import { useState } from 'react';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { ConfirmDialog, SearchField, Sheet } from '../../ui/index.ts';
import { ItemChoiceList } from '../items/ItemChoiceList.tsx';
import { useItemChoices } from '../items/use-item-choices.ts';
import { useReplacements } from './use-replacements.ts';

interface ReplaceItemSheetProps {
  world: World;
  catalog: ItemCatalog;
  line: MaterialLine;
  name: string;
  onClose: () => void;
}

/** `LineSheet` closes this sheet once the replacement has removed the line. */
export function ReplaceItemSheet({ world, catalog, line, name, onClose }: ReplaceItemSheetProps) {
  const { t } = useTranslation('lists');
  const language = useLanguage();
  const { describeReplacement, applyReplacements } = useReplacements(
    world.id,
    line.listId,
    catalog,
  );
  const [query, setQuery] = useState('');
  const [newItemId, setNewItemId] = useState<string | null>(null);
  const choices = useItemChoices(query, world)?.filter((itemId) => itemId !== line.itemId);
  return (
    <Sheet variant="tall" title={t('replace.pickTitle', { item: name })} onClose={onClose}>
      <SearchField autoFocus label={t('request.search')} value={query} onChangeText={setQuery} />
      <ItemChoiceList itemIds={choices} onPick={setNewItemId} />
      {newItemId && (
        <ConfirmDialog
          title={catalog.getName(newItemId, language)}
          message={describeReplacement({ line, newItemId })}
          confirmLabel={t('replace.submit', { count: 1 })}
          onConfirm={() => void applyReplacements([{ line, newItemId }])}
          onClose={() => setNewItemId(null)}
        />
      )}
    </Sheet>
  );
}
