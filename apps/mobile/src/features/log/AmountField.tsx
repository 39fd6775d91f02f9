import { STACKS_PER_SHULKER_BOX } from '@village-planner/domain';
import { parseAmount } from '@village-planner/domain/validation';
import { StyleSheet, View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import { Button, spacing, Text, TextField } from '../../ui/index.ts';
import { QUANTITY_INPUT_PROPS } from '../items/quantity-input-props.ts';

interface AmountFieldProps {
  label: string;
  text: string;
  stackSize: number;
  hint?: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** A large number field that also reads, and counts up, in stacks and shulker boxes. */
export function AmountField({
  text,
  stackSize,
  onChangeText,
  onSubmit,
  ...fieldProps
}: AmountFieldProps) {
  const { t } = useTranslation('logging');
  const { formatNumber, formatStacks } = useFormatters();
  const parsed = parseAmount(text.trim() || '0', stackSize);
  const hasUnitOrSum = /[a-z+]/i.test(text);
  const increments = [
    { label: t('sheet.addStack'), amount: stackSize },
    { label: t('sheet.addShulkerBox'), amount: stackSize * STACKS_PER_SHULKER_BOX },
  ];
  return (
    <>
      <TextField
        {...fieldProps}
        {...QUANTITY_INPUT_PROPS}
        autoFocus
        selectTextOnFocus
        size="large"
        enterKeyHint="done"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        trailing={
          <Text
            variant="caption"
            color="muted"
            align="right"
            maxFontSizeMultiplier={1.4}
            style={styles.stacks}
          >
            {parsed.ok &&
              (hasUnitOrSum
                ? `= ${formatNumber(parsed.value)}`
                : formatStacks(parsed.value, stackSize))}
          </Text>
        }
      />
      <View style={styles.increments}>
        {increments.map(({ label, amount }) => (
          <Button
            key={label}
            isRepeatable
            variant="tinted"
            size="compact"
            label={label}
            disabled={!parsed.ok}
            onPress={() => parsed.ok && onChangeText(String(parsed.value + amount))}
            style={styles.increment}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stacks: { maxWidth: '38%' },
  increments: { flexDirection: 'row', gap: spacing.sm },
  increment: { flex: 1 },
});
