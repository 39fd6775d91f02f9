import type { LineAmounts } from '@village-planner/domain';
import { View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import { createStyles, radii, sizes, spacing, Text, Touchable } from '../../ui/index.ts';

const DIGIT_WIDTH = 9.5;

interface AmountButtonProps extends LineAmounts {
  itemName: string;
  onPress: () => void;
}

/** Shows have/target and opens the amount sheet. */
export function AmountButton({ have, target, itemName, onPress }: AmountButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation('logging');
  const { formatNumber } = useFormatters();
  const haveText = formatNumber(Math.min(have, target));
  const targetText = formatNumber(target);
  // Sized for a complete line, so that logging never makes the name beside it wrap.
  const minWidth = targetText.length * 2 * DIGIT_WIDTH + spacing.xl;
  return (
    <Touchable
      testID="line-amount"
      aria-label={t('enterAmount', { fraction: `${haveText}/${targetText}`, item: itemName })}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, { minWidth }]}>
        <Text isTabular color="muted" align="center" maxFontSizeMultiplier={1.5}>
          <Text isTabular style={styles.have}>
            {haveText}
          </Text>
          /{targetText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: radii.md },
  pill: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.sunken,
  },
  have: { fontWeight: '700' },
}));
