import type { ItemCatalog } from '@village-planner/catalog/items';
import type { MaterialLine, OpInput } from '@village-planner/domain';
import { useLiveMaterialLines } from '../../data/store/hooks/use-live-lines.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';

export interface Replacement {
  line: MaterialLine;
  newItemId: string;
}

export function useReplacements(worldId: string, listId: string, catalog: ItemCatalog) {
  const { t } = useTranslation('lists');
  const language = useLanguage();
  const lines = useLiveMaterialLines(listId) ?? [];
  const saveChange = useSaveChange(worldId);

  function describeReplacement({ line, newItemId }: Replacement): string {
    const mergedLine = lines.find(({ itemId }) => itemId === newItemId);
    return [
      t('replace.replaces', { amount: line.target, item: catalog.getName(line.itemId, language) }),
      mergedLine && t('replace.merges', { target: mergedLine.target + line.target }),
      line.have > 0 && t('replace.dropsProgress', { count: line.have }),
    ]
      .filter(Boolean)
      .join('\n');
  }

  function applyReplacements(replacements: readonly Replacement[]): Promise<boolean> {
    const ops = replacements.map(({ line, newItemId }): OpInput => ({
      kind: 'line.replace',
      args: { listId, itemId: line.itemId, newItemId },
    }));
    const description = t('replace.done', { count: ops.length });
    return saveChange({ ops, description }, { changeKind: 'swap' });
  }

  return { lines, describeReplacement, applyReplacements };
}
