import { isCustomItemId } from '@village-planner/catalog/items';
import {
  findCustomItemId,
  formatQuantity,
  suggestItems,
  type ImportRow,
  type MatchContext,
} from '@village-planner/catalog/material-lists';
import { ZERO_QUANTITY } from '@village-planner/domain/quantities';
import { parseTarget } from '@village-planner/domain/validation';
import { useState } from 'react';
import { View } from 'react-native';
import { useItemSearch } from '../../data/catalog/search.ts';
import { useInputErrors, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  createStyles,
  getRowPosition,
  ItemSlot,
  RadioRow,
  SearchField,
  Sheet,
  SheetList,
  spacing,
  Text,
  TextField,
} from '../../ui/index.ts';
import { QUANTITY_INPUT_PROPS } from '../items/quantity-input-props.ts';
import type { RowCorrection } from './import-draft.ts';
import { getModName } from './mod-name.ts';

interface RowEditorSheetProps {
  row: ImportRow;
  matchContext: MatchContext;
  onCorrect: (correction: RowCorrection) => void;
  onClose: () => void;
}

export function RowEditorSheet({ row, matchContext, onCorrect, onClose }: RowEditorSheetProps) {
  const { t } = useTranslation(['transfer', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const { getAmountErrorMessage } = useInputErrors();
  const { catalog, scope } = matchContext;
  const [amountText, setAmountText] = useState(formatQuantity(row.quantity));
  const [query, setQuery] = useState(row.name);
  const [itemId, setItemId] = useState(row.itemId);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const resultIds = useItemSearch(query, scope)?.map((item) => item.id) ?? [];
  const isUnmatchedName = query === row.name && (row.itemId === null || resultIds.length === 0);
  const suggestedIds = isUnmatchedName ? suggestItems(row, language, matchContext) : [];
  const optionIds = [
    ...new Set([row.itemId ?? findCustomItemId(row), ...suggestedIds, ...resultIds]),
  ].filter((id) => typeof id === 'string');
  const target = parseTarget(amountText, catalog.getStackSize(itemId ?? ''));

  function applyChanges(changes: Omit<RowCorrection, 'index'>): void {
    onCorrect({ index: row.index, ...changes });
    onClose();
  }

  function saveRow(): void {
    setHasSubmitted(true);
    if (itemId === null || !target.ok) return;
    applyChanges({
      itemId,
      quantity: { ...ZERO_QUANTITY, items: target.value },
      isAmbiguous: false,
    });
  }

  return (
    <Sheet
      variant="tall"
      title={t('editor.title')}
      subtitle={row.text}
      hasUnsavedChanges={itemId !== row.itemId || amountText !== formatQuantity(row.quantity)}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="outline"
            label={t('row.skip')}
            onPress={() => applyChanges({ isSkipped: true })}
            style={styles.button}
          />
          <Button label={t('common:save')} onPress={saveRow} style={styles.button} />
        </View>
      }
    >
      <TextField
        {...QUANTITY_INPUT_PROPS}
        label={t('editor.amount')}
        placeholder={t('editor.amountPlaceholder')}
        value={amountText}
        error={hasSubmitted && !target.ok ? getAmountErrorMessage(target.reason) : null}
        onChangeText={setAmountText}
        onSubmitEditing={saveRow}
      />
      <SearchField label={t('editor.search')} value={query} onChangeText={setQuery} />
      {hasSubmitted && itemId === null && (
        <Text role="alert" variant="label" color="danger">
          {t('editor.chooseItem')}
        </Text>
      )}
      <SheetList
        data={optionIds}
        extraData={itemId}
        keyExtractor={(id) => id}
        estimatedItemSize={60}
        ListEmptyComponent={<Text color="muted">{t('editor.noResults')}</Text>}
        renderItem={({ item: id, index }) => (
          <RadioRow
            position={getRowPosition(index, optionIds.length)}
            leading={<ItemSlot itemId={id} />}
            title={catalog.getName(id, language)}
            subtitle={isCustomItemId(id) ? t('row.keepAsCustom') : getModName(id)}
            isSelected={id === itemId}
            onPress={() => setItemId(id)}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
}));
