import type { CatalogItem } from '@village-planner/catalog/items';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import { StyleSheet, View } from 'react-native';
import { ResourceSlot } from '../../catalog/ResourceSlot.tsx';
import type { ResourceLabels } from '../../catalog/use-resource-labels.ts';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import { Heading, spacing, Text } from '../../ui/index.ts';
import { describeItemSource } from '../catalog/index.ts';

/** Longer names use a smaller heading, so that their words fit beside the slot. */
const MAX_LARGE_NAME_LENGTH = 11;

interface ResourceSummaryProps {
  book: RecipeBook;
  labels: ResourceLabels;
  resourceId: string;
  /** Undefined for a substance, a custom item or an unknown id. */
  item: CatalogItem | undefined;
}

export function ResourceSummary({ book, labels, resourceId, item }: ResourceSummaryProps) {
  const { t } = useTranslation('itemDetail');
  const language = useLanguage();
  const name = labels.getResourceName(resourceId);
  const gameName = labels.findResourceGameName(resourceId);

  function describeResource(): string {
    const substance = book.getSubstance(resourceId);
    if (substance) return joinDetails(t(`kinds.${substance.kind}`), book.gameVersion);
    if (!item) return '';

    const gameVersion = item.gameVersions.find((version) => version === book.gameVersion);
    const size = item.stackSize;
    return joinDetails(
      describeItemSource(item, language, gameVersion),
      size === 1 ? t('notStackable') : t('stackSize', { size }),
    );
  }

  return (
    <View style={styles.summary}>
      <ResourceSlot book={book} resourceId={resourceId} size={88} />
      <View style={styles.texts}>
        <Heading
          level={1}
          variant="display"
          maxFontSizeMultiplier={1.3}
          style={name.length > MAX_LARGE_NAME_LENGTH && styles.longName}
        >
          {name}
        </Heading>
        {gameName && <Text color="muted">{gameName}</Text>}
        <Text variant="caption" color="muted">
          {describeResource()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1 },
  longName: { fontSize: 23, lineHeight: 28 },
});
