import { View } from 'react-native';
import { useFormatters, useTranslation } from '../../i18n/index.ts';
import { Text } from '../../ui/index.ts';

export function RemainingAmount({ remaining }: { remaining: number }) {
  const { t } = useTranslation(['totals', 'logging']);
  const { formatNumber } = useFormatters();
  if (remaining === 0) {
    return (
      <Text variant="label" color="accent">
        {t('logging:complete')}
      </Text>
    );
  }
  return (
    <View>
      <Text variant="number" align="right" maxFontSizeMultiplier={1.4}>
        {formatNumber(remaining)}
      </Text>
      <Text variant="caption" color="muted" align="right" maxFontSizeMultiplier={1.4}>
        {t('stillNeeded')}
      </Text>
    </View>
  );
}
