import { View } from 'react-native';
import { useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import { ItemSlot, Row, SectionLabel, Text } from '../../ui/index.ts';
import type { HaulContext } from './use-haul-context.ts';

const MAX_ROW_COUNT = 8;

interface NeededItemsProps {
  context: HaulContext;
  onPick: (itemId: string) => void;
}

/** What the world lacks most, for a haul that is still empty. */
export function NeededItems({ context: { catalog, missingAmounts }, onPick }: NeededItemsProps) {
  const { t } = useTranslation('storage');
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  return (
    <View>
      <Text variant="caption" color="muted">
        {t('haul.help')}
      </Text>
      {missingAmounts.size > 0 && <SectionLabel>{t('haul.needed')}</SectionLabel>}
      {[...missingAmounts].slice(0, MAX_ROW_COUNT).map(([itemId, amount]) => (
        <Row
          key={itemId}
          title={catalog.getName(itemId, language)}
          leading={<ItemSlot itemId={itemId} size={36} />}
          trailing={
            <Text variant="cell" color="muted" maxFontSizeMultiplier={1.3}>
              {formatNumber(amount)}
            </Text>
          }
          onPress={() => onPick(itemId)}
        />
      ))}
    </View>
  );
}
