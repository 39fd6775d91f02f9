import { isCustomItemId } from '@village-planner/catalog/items';
import { getHaveAfterEntry } from '@village-planner/domain';
import { parseAmount, parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import { CustomIconSheet } from '../../features/items/IconSheets.tsx';
import { AmountField } from '../../features/log/AmountField.tsx';
import {
  STORAGE_MODES,
  type StorageEntry,
  type StorageMode,
} from '../../features/storage/storage-ops.ts';
import { joinDetails, useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, ItemSlot, SegmentedControl, Sheet, TextField, useSubmit } from '../../ui/index.ts';
import type { StorageRow } from './storage-rows.ts';

interface StorageItemSheetProps {
  worldId: string;
  row: StorageRow;
  /** Resolves with whether the entry was saved. The sheet stays open if it was not. */
  onSave: (row: StorageRow, entry: StorageEntry) => Promise<boolean>;
  onClose: () => void;
}

/** Takes an amount, a note or both. */
export function StorageItemSheet({ worldId, row, onSave, onClose }: StorageItemSheetProps) {
  const { t } = useTranslation(['storage', 'logging', 'common', 'worlds']);
  const { getAmountErrorMessage, getTextErrorMessage } = useInputErrors();
  const [mode, setMode] = useState<StorageMode>('collected');
  const [amountText, setAmountText] = useState('');
  // Undefined until edited, so that saving an amount never overwrites a friend's new note.
  const [noteText, setNoteText] = useState<string>();
  const [isIconSheetOpen, setIsIconSheetOpen] = useState(false);
  const amount = parseAmount(amountText, row.stackSize);
  const note = parseText('note', noteText ?? row.note);
  const isNoteOnly = amountText.trim() === '' && noteText !== undefined;
  const amountError = amount.ok || isNoteOnly ? undefined : amount.reason;

  const { submit, hasSubmitted } = useSubmit(() => {
    if (amountError || !note.ok) return false;
    return onSave(row, { mode, amount: amount.ok ? amount.value : undefined, note: note.value });
  }, onClose);

  function formatHint(): string {
    if (!amount.ok) return t(`logging:sheet.hints.${mode}`);
    const have = getHaveAfterEntry({ have: row.have, target: 0 }, { mode, amount: amount.value });
    return `${t('logging:sheet.after')}: ${t('held', { amount: have })}`;
  }

  const isErrorVisible = amountError && (hasSubmitted || amountError === 'negative');
  return (
    <Sheet
      title={row.name}
      subtitle={joinDetails(
        t('held', { amount: row.have }),
        row.surplus > 0 && t('surplus', { amount: row.surplus }),
      )}
      leading={<ItemSlot itemId={row.itemId} />}
      hasUnsavedChanges={noteText !== undefined && noteText !== row.note}
      footer={<Button label={t('common:save')} onPress={submit} />}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('logging:sheet.mode')}
        options={STORAGE_MODES.map((value) => ({
          value,
          label: t(`logging:sheet.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <AmountField
        label={t('logging:sheet.amount')}
        hint={formatHint()}
        error={isErrorVisible ? getAmountErrorMessage(amountError) : undefined}
        text={amountText}
        stackSize={row.stackSize}
        onChangeText={setAmountText}
        onSubmit={submit}
      />
      <TextField
        label={t('columns.note')}
        placeholder={t('sheet.notePlaceholder')}
        error={note.ok ? null : getTextErrorMessage('note', note.reason)}
        enterKeyHint="done"
        value={noteText ?? row.note}
        onChangeText={setNoteText}
        onSubmitEditing={submit}
      />
      {isCustomItemId(row.itemId) && (
        <Button
          variant="plain"
          size="compact"
          label={t('worlds:customIcon.title')}
          onPress={() => setIsIconSheetOpen(true)}
        />
      )}
      {isIconSheetOpen && (
        <CustomIconSheet
          worldId={worldId}
          itemId={row.itemId}
          onClose={() => setIsIconSheetOpen(false)}
        />
      )}
    </Sheet>
  );
}
