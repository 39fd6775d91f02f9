import { StyleSheet, View } from 'react-native';
import { useFormatters, useInputErrors, useTranslation } from '../../i18n/index.ts';
import { sizes, spacing, Text, TextField, useWindowMetrics } from '../../ui/index.ts';
import { QUANTITY_INPUT_PROPS } from '../items/quantity-input-props.ts';
import type { SplitShare } from './haul-split.ts';

const CHARACTER_WIDTH = 11.5;
const MIN_CHARACTER_COUNT = 4;
const MAX_CHARACTER_COUNT = 10;
const MAX_FONT_SCALE = 1.3;

interface ShareRowProps {
  share: SplitShare;
  itemName: string;
  /** The name of the list, or of Storage. */
  destination: string;
  caption: string | undefined;
  onChangeText: (text: string) => void;
  onSubmit: (() => void) | undefined;
}

export function ShareRow({
  share,
  itemName,
  destination,
  caption,
  onChangeText,
  onSubmit,
}: ShareRowProps) {
  const { t } = useTranslation('storage');
  const { formatNumber } = useFormatters();
  const { getAmountErrorMessage } = useInputErrors();
  const { fontScale } = useWindowMetrics();
  const text = share.text ?? formatNumber(share.amount);
  const characterCount = Math.min(Math.max(text.length, MIN_CHARACTER_COUNT), MAX_CHARACTER_COUNT);
  const width = characterCount * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) + spacing.xl;
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text style={styles.text}>{destination}</Text>
        {share.error ? (
          <Text role="alert" variant="caption" color="danger" style={styles.text}>
            {getAmountErrorMessage(share.error)}
          </Text>
        ) : (
          <Text variant="caption" color="muted" style={styles.text}>
            {caption}
          </Text>
        )}
      </View>
      <TextField
        {...QUANTITY_INPUT_PROPS}
        isLabelHidden
        selectTextOnFocus
        label={t('haul.share', { item: itemName, destination })}
        aria-invalid={share.error !== undefined}
        enterKeyHint="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        style={{ width }}
        inputStyle={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  text: { flexShrink: 1 },
  input: { minHeight: sizes.touchTarget, fontWeight: '600', textAlign: 'right' },
});
