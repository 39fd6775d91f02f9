import type { HaulEntry } from '@village-planner/catalog/material-lists';
import { createGatherOps, type World } from '@village-planner/domain';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { IS_TOUCH_DEVICE } from '../../platform/pointer';
import {
  Button,
  Sheet,
  SheetScrollView,
  spacing,
  Text,
  TextField,
  useSubmit,
  type TextFieldHandle,
} from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { HaulItemCard } from './HaulItemCard.tsx';
import { HaulPickerSheet } from './HaulPickerSheet.tsx';
import { NeededItems } from './NeededItems.tsx';
import { SuggestionChips } from './SuggestionChips.tsx';
import { UnknownEntryCard } from './UnknownEntryCard.tsx';
import { useHaulContext } from './use-haul-context.ts';
import { MAX_HAUL_LENGTH, useHaulForm, type HaulRow } from './use-haul-form.ts';

function WorldHaulSheet({ world, onClose }: { world: World; onClose: () => void }) {
  const { t } = useTranslation(['storage', 'logging', 'common']);
  const language = useLanguage();
  const saveChange = useSaveChange(world.id);
  const context = useHaulContext(world);
  const form = useHaulForm(context);
  const fieldRef = useRef<TextFieldHandle>(null);
  const [expandedItemId, setExpandedItemId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [refusedText, setRefusedText] = useState<string>();

  const { text, rows } = form;
  const isRefused = refusedText === text;
  const invalidRow = rows.findLast(({ split }) => !split?.isValid);
  const getRowText = ({ entries: [entry] }: HaulRow) => text.slice(entry.start, entry.end);
  // The entry at the end of the text, while its name is incomplete.
  const unfinishedEntry = rows
    .map(({ entries }) => entries[0])
    .find(({ itemId, end }) => itemId === null && /^ *$/.test(text.slice(end)));
  const isInHaul = (itemId: string) => rows.some((row) => row.itemId === itemId);

  function describeHaul(): string {
    const [row] = rows;
    if (rows.length > 1 || !row?.itemId) return t('haul.saved', { amount: rows.length });
    const item = context?.catalog.getName(row.itemId, language) ?? '';
    return t('logging:logged.collected', { item, amount: row.split?.sum ?? 0 });
  }

  const { submit } = useSubmit(() => {
    if (!context) return false;
    if (invalidRow || rows.length === 0) {
      setRefusedText(text);
      setExpandedItemId(invalidRow?.itemId ?? undefined);
      return false;
    }
    const ops = rows.flatMap(({ itemId, split }) => {
      const shares = split?.shares.filter(({ amount }) => amount > 0) ?? [];
      return itemId === null ? [] : createGatherOps(itemId, shares);
    });
    return saveChange({ ops, description: describeHaul() }, { changeKind: 'haul' });
  }, onClose);

  function getErrorMessage(): string | null {
    if (form.isTooLong) return t('common:textErrors.tooLong', { max: MAX_HAUL_LENGTH });
    if (!isRefused) return null;
    if (invalidRow) return t('haul.problems.unresolved', { text: getRowText(invalidRow) });
    return rows.length === 0 ? t('haul.problems.empty') : null;
  }

  function completeName(itemId: string, entry: HaulEntry): void {
    form.pickItem(itemId, entry);
    if (entry.amount === 'empty') setExpandedItemId(itemId);
    if (entry === unfinishedEntry || !IS_TOUCH_DEVICE) fieldRef.current?.focus();
  }

  function addItem(itemId: string): void {
    if (!isInHaul(itemId)) form.pickItem(itemId);
    setExpandedItemId(itemId);
    if (IS_TOUCH_DEVICE) Keyboard.dismiss();
    else fieldRef.current?.focus();
  }

  function handleEnterKey(event: TextInputKeyPressEvent): void {
    const { nativeEvent } = event;
    if (nativeEvent.key !== 'Enter' || ('shiftKey' in nativeEvent && nativeEvent.shiftKey)) return;
    event.preventDefault();
    const suggestedId = unfinishedEntry?.suggestedIds[0];
    if (unfinishedEntry?.name && suggestedId) completeName(suggestedId, unfinishedEntry);
    else submit();
  }

  function renderRow(row: HaulRow) {
    const { itemId, entries } = row;
    const [entry] = entries;
    if (!context || (entry === unfinishedEntry && !isRefused)) return null;
    return itemId === null ? (
      <UnknownEntryCard
        key={entry.start}
        entry={entry}
        entryText={getRowText(row)}
        catalog={context.catalog}
        onPick={(pickedId) => completeName(pickedId, entry)}
        onRemove={() => form.removeItem(row)}
      />
    ) : (
      <HaulItemCard
        key={itemId}
        itemId={itemId}
        row={row}
        form={form}
        context={context}
        isExpanded={itemId === expandedItemId}
        onToggle={() => setExpandedItemId(itemId === expandedItemId ? undefined : itemId)}
        onSubmit={IS_TOUCH_DEVICE ? undefined : submit}
      />
    );
  }

  const neededIds = [...(context?.missingAmounts.keys() ?? [])].filter((id) => !isInHaul(id));
  const knownRows = rows.filter(({ itemId }) => itemId !== null);
  // Open questions first, then the latest item: those are the rows that the keyboard leaves visible.
  const orderedRows = [
    ...rows.filter(({ itemId }) => itemId === null),
    ...[...knownRows].reverse(),
  ];
  const count = knownRows.length;
  return (
    <Sheet
      variant="tall"
      title={t('haul.title')}
      hasUnsavedChanges={text.trim() !== ''}
      footer={
        <Button
          label={count > 0 ? t('haul.submit', { count }) : t('common:save')}
          onPress={submit}
        />
      }
      onClose={onClose}
    >
      <View style={styles.entry}>
        <TextField
          ref={fieldRef}
          multiline
          autoFocus
          isLabelHidden
          label={t('haul.field')}
          placeholder={t('haul.placeholder')}
          error={getErrorMessage()}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          maxFontSizeMultiplier={1.4}
          value={text}
          onChangeText={form.setText}
          onKeyPress={IS_TOUCH_DEVICE ? undefined : handleEnterKey}
          inputStyle={styles.input}
        />
        <SuggestionChips
          itemIds={unfinishedEntry?.suggestedIds ?? neededIds}
          onPick={(itemId) =>
            unfinishedEntry ? completeName(itemId, unfinishedEntry) : addItem(itemId)
          }
          onBrowse={unfinishedEntry?.suggestedIds.length ? undefined : () => setIsPickerOpen(true)}
        />
      </View>
      <SheetScrollView>
        {context && rows.length === 0 ? (
          <NeededItems context={context} onPick={addItem} />
        ) : (
          <View>{orderedRows.map(renderRow)}</View>
        )}

        {!IS_TOUCH_DEVICE && (
          <Text variant="caption" color="muted">
            {t('haul.keyboardHelp')}
          </Text>
        )}
      </SheetScrollView>
      {isPickerOpen && (
        <HaulPickerSheet
          world={world}
          neededIds={neededIds}
          onPick={addItem}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

export function HaulSheet({ worldId, onClose }: { worldId: string; onClose: () => void }) {
  const world = useWorld(worldId);
  return world ? <WorldHaulSheet world={world} onClose={onClose} /> : null;
}

const styles = StyleSheet.create({
  entry: { gap: spacing.xs, marginBottom: -spacing.sm },
  // Fixed, so that a long haul scrolls inside the field and the split stays in view.
  input: { height: 80, minHeight: 0, paddingVertical: spacing.sm },
});
