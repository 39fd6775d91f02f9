import type { ItemCatalog } from '@village-planner/catalog/items';
import { findCustomItemId, type HaulEntry } from '@village-planner/catalog/material-lists';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, IconButton, Row, Text } from '../../ui/index.ts';

const MAX_SUGGESTION_COUNT = 3;

interface UnknownEntryCardProps {
  entry: HaulEntry;
  entryText: string;
  catalog: ItemCatalog;
  onPick: (itemId: string) => void;
  onRemove: () => void;
}

/** An entry that names no single item. The haul cannot be saved while it has one. */
export function UnknownEntryCard({
  entry,
  entryText,
  catalog,
  onPick,
  onRemove,
}: UnknownEntryCardProps) {
  const { t } = useTranslation('storage');
  const language = useLanguage();
  const customItemId = findCustomItemId(entry);
  const nameProblem = entry.suggestedIds.length > 0 ? 'inexactName' : 'unknownName';
  return (
    <View testID="haul-unknown-entry">
      <Row
        title={entryText}
        subtitle={
          <Text variant="label" color="warning">
            {t(`haul.problems.${entry.name === '' ? 'noName' : nameProblem}`)}
          </Text>
        }
        action={
          <IconButton icon={X} label={t('haul.remove', { item: entryText })} onPress={onRemove} />
        }
      />
      <ChipRow isWrapping label={entryText}>
        {entry.suggestedIds.slice(0, MAX_SUGGESTION_COUNT).map((itemId) => (
          <Chip
            key={itemId}
            role="button"
            label={catalog.getName(itemId, language)}
            onPress={() => onPick(itemId)}
          />
        ))}
        {customItemId !== undefined && (
          <Chip
            role="button"
            icon={PackagePlus}
            label={t('haul.keepAsCustom')}
            onPress={() => onPick(customItemId)}
          />
        )}
      </ChipRow>
    </View>
  );
}
