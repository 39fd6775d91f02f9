import { parseTarget } from '@village-planner/domain/validation';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useItemCatalog, useItemName } from '../../data/catalog/items.ts';
import { useFormatters, useInputErrors, useTranslation } from '../../i18n/index.ts';
import { IconButton, ItemSlot, Row, spacing, Text, TextField } from '../../ui/index.ts';
import { QUANTITY_INPUT_PROPS } from '../items/quantity-input-props.ts';

interface RequestedItemRowProps {
  itemId: string;
  quantityText: string;
  autoFocus: boolean;
  /** An error shows only after a failed submit, because "1," is on the way to "1,000". */
  isErrorVisible: boolean;
  onChangeQuantity: (text: string) => void;
  onSubmitQuantity: () => void;
  onRemove: () => void;
}

export function RequestedItemRow({
  itemId,
  quantityText,
  autoFocus,
  isErrorVisible,
  onChangeQuantity,
  onSubmitQuantity,
  onRemove,
}: RequestedItemRowProps) {
  const { t } = useTranslation('lists');
  const { formatStacks } = useFormatters();
  const { getAmountErrorMessage } = useInputErrors();
  const stackSize = useItemCatalog()?.getStackSize(itemId);
  const name = useItemName(itemId);
  const parsed = parseTarget(quantityText, stackSize);
  return (
    <View>
      <Row
        title={name}
        subtitle={parsed.ok && stackSize !== undefined && formatStacks(parsed.value, stackSize)}
        leading={<ItemSlot itemId={itemId} />}
        trailing={
          <TextField
            {...QUANTITY_INPUT_PROPS}
            isLabelHidden
            selectTextOnFocus
            autoFocus={autoFocus}
            label={t('request.quantity', { item: name })}
            maxFontSizeMultiplier={1.4}
            enterKeyHint="next"
            value={quantityText}
            onChangeText={onChangeQuantity}
            submitBehavior="submit"
            onSubmitEditing={onSubmitQuantity}
            style={styles.quantity}
            inputStyle={styles.quantityInput}
          />
        }
        action={
          <IconButton
            icon={X}
            color="muted"
            label={t('request.remove', { item: name })}
            onPress={onRemove}
          />
        }
      />
      {isErrorVisible && !parsed.ok && (
        <Text role="alert" variant="label" color="danger" style={styles.error}>
          {getAmountErrorMessage(parsed.reason)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { width: '32%', maxWidth: 120 },
  quantityInput: { fontWeight: '700', textAlign: 'right' },
  error: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
