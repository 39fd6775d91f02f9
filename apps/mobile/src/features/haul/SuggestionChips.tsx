import Search from 'lucide-react-native/icons/search';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, useIsWide } from '../../ui/index.ts';

/** A wide window wraps the chips, and each is a stop of the Tab key. */
const MAX_CHIP_COUNTS = { wide: 4, narrow: 12 };

interface SuggestionChipsProps {
  itemIds: readonly string[];
  onPick: (itemId: string) => void;
  /** Adds a leading chip that opens the list of all items. */
  onBrowse: (() => void) | undefined;
}

export function SuggestionChips({ itemIds, onPick, onBrowse }: SuggestionChipsProps) {
  const { t } = useTranslation('storage');
  const language = useLanguage();
  const catalog = useItemCatalog();
  const maxCount = MAX_CHIP_COUNTS[useIsWide() ? 'wide' : 'narrow'];
  return (
    // The key scrolls the row back to a new best suggestion.
    <ChipRow key={itemIds[0]} label={t('haul.suggestions')}>
      {onBrowse && <Chip role="button" icon={Search} label={t('haul.browse')} onPress={onBrowse} />}
      {itemIds.slice(0, maxCount).map((itemId) => (
        <Chip
          key={itemId}
          role="button"
          label={catalog?.getName(itemId, language) ?? ''}
          onPress={() => onPick(itemId)}
        />
      ))}
    </ChipRow>
  );
}
