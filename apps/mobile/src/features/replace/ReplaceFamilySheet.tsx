import {
  findCounterpart,
  findFamily,
  listSiblingFamilies,
  type Family,
} from '@village-planner/catalog/families';
import type { ItemCatalog } from '@village-planner/catalog/items';
import type { World } from '@village-planner/domain';
import { useState } from 'react';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  CheckboxRow,
  Chip,
  ItemSlot,
  LabeledChips,
  Notice,
  RowGroup,
  Sheet,
  SheetScrollView,
  useSubmit,
} from '../../ui/index.ts';
import { useReplacements, type Replacement } from './use-replacements.ts';

interface ReplaceFamilySheetProps {
  world: World;
  listId: string;
  catalog: ItemCatalog;
  onClose: () => void;
}

export function ReplaceFamilySheet({ world, listId, catalog, onClose }: ReplaceFamilySheetProps) {
  const { t } = useTranslation('lists');
  const language = useLanguage();
  const { lines, describeReplacement, applyReplacements } = useReplacements(
    world.id,
    listId,
    catalog,
  );
  const [pickedFamily, setPickedFamily] = useState<Family>();
  const [newFamily, setNewFamily] = useState<Family>();
  const [skippedLineIds, setSkippedLineIds] = useState<string[]>([]);

  const hasItem = (itemId: string) => catalog.getAvailability(itemId, world) === 'available';
  const lineFamilies = lines.map(({ itemId }) => findFamily(itemId, hasItem));
  const oldFamilies = [...new Set(lineFamilies)].filter((family) => family !== undefined);
  const oldFamily = pickedFamily ?? oldFamilies[0];
  const familyLines = lines.filter((_, index) => oldFamily && lineFamilies[index] === oldFamily);

  const listReplacements = (family: Family | undefined) =>
    familyLines.flatMap((line): Replacement[] => {
      const newItemId =
        oldFamily && family && findCounterpart(line.itemId, oldFamily, family, hasItem);
      return newItemId ? [{ line, newItemId }] : [];
    });
  const newFamilies = (oldFamily ? listSiblingFamilies(oldFamily) : []).filter(
    (family) => listReplacements(family).length > 0,
  );
  const replacements = listReplacements(newFamily);
  const unmatchedNames = familyLines
    .filter((line) => !replacements.some((replacement) => replacement.line === line))
    .map(({ itemId }) => catalog.getName(itemId, language));
  const selected = replacements.filter(({ line }) => !skippedLineIds.includes(line.id));
  const { submit } = useSubmit(() => applyReplacements(selected), onClose);

  function pickOldFamily(family: Family) {
    setPickedFamily(family);
    setNewFamily(undefined);
  }

  const submitLabel =
    selected.length > 0 ? t('replace.submit', { count: selected.length }) : t('replace.from');
  return (
    <Sheet
      variant="tall"
      title={t('menu.replaceFamily')}
      footer={<Button label={submitLabel} disabled={selected.length === 0} onPress={submit} />}
      onClose={onClose}
    >
      {oldFamily === undefined ? (
        <Notice message={t('replace.noFamily')} />
      ) : (
        <SheetScrollView>
          <LabeledChips label={t('replace.from')}>
            {oldFamilies.map((family) => (
              <Chip
                key={family}
                label={t(`families.${family}`)}
                isSelected={family === oldFamily}
                onPress={() => pickOldFamily(family)}
              />
            ))}
          </LabeledChips>
          <LabeledChips label={t('replace.to')}>
            {newFamilies.map((family) => (
              <Chip
                key={family}
                label={t(`families.${family}`)}
                isSelected={family === newFamily}
                onPress={() => setNewFamily(family)}
              />
            ))}
          </LabeledChips>
          <RowGroup>
            {replacements.map((replacement) => {
              const { line, newItemId } = replacement;
              return (
                <CheckboxRow
                  key={line.id}
                  title={catalog.getName(newItemId, language)}
                  subtitle={describeReplacement(replacement)}
                  leading={<ItemSlot itemId={newItemId} />}
                  isChecked={!skippedLineIds.includes(line.id)}
                  onChange={(isChecked) =>
                    setSkippedLineIds(
                      isChecked
                        ? skippedLineIds.filter((id) => id !== line.id)
                        : [...skippedLineIds, line.id],
                    )
                  }
                />
              );
            })}
          </RowGroup>
          {newFamily && unmatchedNames.length > 0 && (
            <Notice message={t('replace.unmatched', { items: unmatchedNames.join(', ') })} />
          )}
        </SheetScrollView>
      )}
    </Sheet>
  );
}
