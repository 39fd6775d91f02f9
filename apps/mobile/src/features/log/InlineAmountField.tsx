import type { LogEntry } from '@village-planner/domain';
import { parseAmount } from '@village-planner/domain/validation';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useFormatters, useInputErrors, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  radii,
  showToast,
  sizes,
  spacing,
  SYSTEM_FONT_FAMILY,
  Text,
  useSubmit,
  useTheme,
} from '../../ui/index.ts';
import { QUANTITY_INPUT_PROPS } from '../items/quantity-input-props.ts';

interface InlineAmountFieldProps {
  itemName: string;
  stackSize: number;
  /** Resolves with whether the entry was saved. The field stays open if it was not. */
  onLog: (entry: LogEntry) => Promise<boolean>;
  /** Called after a save, on Escape, and when the empty field is submitted or loses focus. */
  onClose: () => void;
}

/** A table row's field for a collected amount such as "3st+12". It takes focus when it mounts. */
export function InlineAmountField({ itemName, stackSize, onLog, onClose }: InlineAmountFieldProps) {
  const styles = useStyles();
  const { colors, appearance } = useTheme();
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  const { getAmountErrorMessage } = useInputErrors();
  const [text, setText] = useState('');
  const parsed = parseAmount(text, stackSize);
  const { submit, hasSubmitted } = useSubmit(() => {
    if (parsed.ok) return onLog({ mode: 'collected', amount: parsed.value });
    showToast({ tone: 'error', message: getAmountErrorMessage(parsed.reason) });
    return false;
  }, onClose);
  const isInvalid = hasSubmitted && !parsed.ok;
  return (
    <View style={styles.row}>
      <TextInput
        {...QUANTITY_INPUT_PROPS}
        autoFocus
        aria-label={t('collectedAmount', { item: itemName })}
        aria-invalid={isInvalid}
        placeholder="3st+12"
        placeholderTextColor={colors.muted}
        keyboardAppearance={appearance}
        enterKeyHint="done"
        submitBehavior="submit"
        // react-native-web does not implement submitBehavior.
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={text === '' ? onClose : submit}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onClose()}
        onBlur={text === '' ? onClose : undefined}
        style={[styles.input, isInvalid && styles.invalidInput]}
      />
      <Text isTabular variant="label" color="accent">
        {parsed.ok && `+${formatNumber(parsed.value)}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    width: 96,
    minHeight: sizes.tableControl,
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radii.sm,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: SYSTEM_FONT_FAMILY,
    fontSize: 14,
    // The border is the focus ring.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  invalidInput: { borderColor: colors.danger },
}));
