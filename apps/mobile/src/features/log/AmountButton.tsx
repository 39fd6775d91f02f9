import type { LineAmounts } from '@village-planner/domain';
import type { ViewProps } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useWindowMetrics,
} from '../../ui/index.ts';

const DIGIT_WIDTH = 9.5;
const MAX_FONT_SCALE = 1.5;
/** Past this share of the window's width, the target goes on a second line to leave room for the name. */
const MAX_WIDTH_RATIO = 0.34;
/** A table's cell has room for two numbers of this many characters on one line. */
const MAX_DENSE_NUMBER_LENGTH = 6;

interface AmountButtonProps extends LineAmounts, Pick<ViewProps, 'style'> {
  itemName: string;
  /** Fills a table's cell. */
  isDense?: boolean;
  onPress: () => void;
}

/** Shows have/target and opens the amount sheet. */
export function AmountButton({
  have,
  target,
  itemName,
  isDense,
  onPress,
  style,
}: AmountButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  const { width, fontScale } = useWindowMetrics();
  const haveText = formatNumber(Math.min(have, target));
  const targetText = formatNumber(target);
  // Sized for a complete line, so that logging never makes the name beside it wrap.
  const numberWidth = targetText.length * DIGIT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const isStacked = isDense
    ? targetText.length > MAX_DENSE_NUMBER_LENGTH
    : 2 * numberWidth + spacing.xl > width * MAX_WIDTH_RATIO;
  const minWidth = (isStacked ? 1 : 2) * numberWidth + spacing.xl;
  const numberStyle = isDense ? styles.denseNumber : styles.number;
  const pillStyle = isDense ? styles.densePill : { minWidth };
  return (
    <Touchable
      testID="line-amount"
      aria-label={t('enterAmount', { fraction: `${haveText}/${targetText}`, item: itemName })}
      onPress={onPress}
      style={[styles.touchTarget, isDense && styles.denseTarget, style]}
    >
      <Text
        isTabular
        color="muted"
        align={isStacked && !isDense ? 'right' : 'center'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[numberStyle, styles.pill, pillStyle, isStacked && styles.stackedPill]}
      >
        <Text isTabular style={[numberStyle, styles.have]}>
          {haveText}
        </Text>
        {`${isStacked ? '\n' : ''}/${targetText}`}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
  },
  pill: {
    paddingVertical: 6,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
  },
  denseTarget: { flex: 1, minHeight: sizes.tableControl, borderRadius: radii.sm },
  densePill: { paddingVertical: 5, paddingHorizontal: spacing.xxs },
  denseNumber: { fontSize: 14, lineHeight: 15 },
  stackedPill: { paddingVertical: 0 },
  number: { lineHeight: 19 },
  have: { fontWeight: '700' },
}));
