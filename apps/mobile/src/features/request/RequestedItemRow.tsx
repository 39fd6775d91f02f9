import { isCustomItemId } from '@village-planner/catalog/items';
import { parseTarget } from '@village-planner/domain/validation';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useItemCatalog, useItemName } from '../../data/catalog/items.ts';
import { useFormatters, useInputErrors, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  createStyles,
  IconButton,
  ItemSlot,
  sizes,
  spacing,
  Text,
  TextField,
  useWindowMetrics,
} from '../../ui/index.ts';
import { QUANTITY_INPUT_PROPS } from '../items/quantity-input-props.ts';

/** Holds the longest word of a name. The quantity wraps below a name that would be narrower. */
const MIN_NAME_WIDTH = 120;

export interface DraftItem {
  itemId: string;
  quantityText: string;
  /** The item whose icon the player chose for a custom item. */
  iconItemId?: string;
}

interface RequestedItemRowProps extends DraftItem {
  autoFocus: boolean;
  /** An error shows only after a failed submit, because "1," is on the way to "1,000". */
  isErrorVisible: boolean;
  onChangeQuantity: (text: string) => void;
  onSubmitQuantity: () => void;
  onChooseIcon: () => void;
  onRemove: () => void;
}

export function RequestedItemRow({
  itemId,
  quantityText,
  iconItemId,
  autoFocus,
  isErrorVisible,
  onChangeQuantity,
  onSubmitQuantity,
  onChooseIcon,
  onRemove,
}: RequestedItemRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['lists', 'worlds']);
  const { formatStacks } = useFormatters();
  const { getAmountErrorMessage } = useInputErrors();
  const { fontScale } = useWindowMetrics();
  const stackSize = useItemCatalog()?.getStackSize(itemId);
  const name = useItemName(itemId);
  const parsed = parseTarget(quantityText, stackSize);
  const stacksText = parsed.ok && stackSize !== undefined && formatStacks(parsed.value, stackSize);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <ItemSlot itemId={iconItemId ?? itemId} />
        <View style={styles.fields}>
          <View style={[styles.texts, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
            <Text variant="headline">{name}</Text>
            {stacksText ? (
              <Text variant="caption" color="muted">
                {stacksText}
              </Text>
            ) : null}
          </View>
          <TextField
            {...QUANTITY_INPUT_PROPS}
            isLabelHidden
            selectTextOnFocus
            autoFocus={autoFocus}
            label={t('request.quantity', { item: name })}
            maxFontSizeMultiplier={1.2}
            enterKeyHint="next"
            value={quantityText}
            onChangeText={onChangeQuantity}
            submitBehavior="submit"
            onSubmitEditing={onSubmitQuantity}
            style={styles.quantity}
            inputStyle={styles.quantityInput}
          />
        </View>
        <IconButton
          icon={X}
          color="muted"
          label={t('request.remove', { item: name })}
          onPress={onRemove}
        />
      </View>
      {isErrorVisible && !parsed.ok && (
        <Text role="alert" variant="label" color="danger">
          {getAmountErrorMessage(parsed.reason)}
        </Text>
      )}
      {isCustomItemId(itemId) && (
        <Button
          variant="plain"
          size="compact"
          label={t('worlds:customIcon.title')}
          aria-label={t('worlds:customIcon.chooseFor', { item: name })}
          onPress={onChooseIcon}
          style={styles.iconButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.sunken,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  fields: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  quantity: { width: 112 },
  quantityInput: { fontWeight: '700', textAlign: 'right' },
  iconButton: { alignSelf: 'flex-start', marginLeft: sizes.touchTarget + spacing.xs },
}));
