import { isCustomItemId } from '@village-planner/catalog/items';
import {
  countItems,
  findCustomItemId,
  formatQuantity,
  parseQuantity,
  type ImportRow,
  type MatchContext,
} from '@village-planner/catalog/material-lists';
import { useState } from 'react';
import { View } from 'react-native';
import { useItemSearch } from '../../data/catalog/search.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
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
import { getModName } from './mod-name.ts';
import { useQuantityErrorMessage } from './use-quantity-error.ts';

interface RowEditorSheetProps {
  row: ImportRow;
  matchContext: MatchContext;
  onChange: (row: ImportRow) => void;
  onClose: () => void;
}

export function RowEditorSheet({
  row,
  matchContext: { catalog, scope },
  onChange,
  onClose,
}: RowEditorSheetProps) {
  const { t } = useTranslation(['transfer', 'common']);
  const styles = useStyles();
  const language = useLanguage();
  const getQuantityErrorMessage = useQuantityErrorMessage();
  const [amountText, setAmountText] = useState(formatQuantity(row.quantity));
  const [query, setQuery] = useState(row.name);
  const [itemId, setItemId] = useState(row.itemId);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const resultIds = useItemSearch(query, scope)?.map((item) => item.id) ?? [];
  const customItemId = findCustomItemId(row);
  const optionIds = [...new Set([row.itemId ?? customItemId, ...resultIds])].filter(
    (id) => typeof id === 'string',
  );
  const quantity = parseQuantity(amountText);
  const target = countItems(quantity, catalog.getStackSize(itemId ?? ''));

  function applyChanges(changes: Partial<ImportRow>): void {
    onChange({ ...row, ...changes });
    onClose();
  }

  function saveRow(): void {
    setHasSubmitted(true);
    if (itemId !== null && typeof target === 'number') applyChanges({ itemId, quantity });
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
        label={t('editor.amount')}
        placeholder={t('editor.amountPlaceholder')}
        value={amountText}
        error={hasSubmitted && typeof target === 'string' ? getQuantityErrorMessage(target) : null}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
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
