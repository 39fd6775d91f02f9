import { isItemInScope, type CatalogItem } from '@village-planner/catalog/items';
import type { RecipeBook } from '@village-planner/catalog/recipes';
import { StyleSheet, View } from 'react-native';
import type { ResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { describePackAndGame } from '../../features/catalog/describe-pack.ts';
import { ResourceSlot } from '../../features/items/ResourceSlot.tsx';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import { Heading, spacing, Text, useWindowMetrics } from '../../ui/index.ts';

const SLOT_SIZE = 88;
const MAX_SHORT_NAME_LENGTH = 14;
/** The mean width of a bold letter, as a share of the font size. */
const LETTER_WIDTH_RATIO = 0.58;

/** Shrinks the heading until its longest word fits in `width`, so that no word is broken. */
function getHeadingStyle(name: string, width: number) {
  const longestWordLength = Math.max(...name.split(' ').map((word) => word.length));
  const fittingSize = Math.floor(width / (longestWordLength * LETTER_WIDTH_RATIO));
  const preferredSize = name.length > MAX_SHORT_NAME_LENGTH ? 24 : 30;
  const fontSize = Math.max(16, Math.min(preferredSize, fittingSize));
  return { fontSize, lineHeight: fontSize + 6 };
}

interface ResourceSummaryProps {
  book: RecipeBook;
  labels: ResourceLabels;
  resourceId: string;
  /** An item or a substance. Undefined for a custom item or an unknown id. */
  item: CatalogItem | undefined;
}

export function ResourceSummary({ book, labels, resourceId, item }: ResourceSummaryProps) {
  const { t } = useTranslation('itemDetail');
  const language = useLanguage();
  const headingWidth = useWindowMetrics().width - SLOT_SIZE - spacing.md - 2 * spacing.lg;
  const name = labels.getResourceName(resourceId);
  const gameName = labels.findResourceGameName(resourceId);

  function describeResource(): string {
    if (!item) return '';
    const isInVersion = isItemInScope(item, { gameVersion: book.gameVersion });
    const gameVersion = isInVersion ? book.gameVersion : (item.gameVersions.at(-1) ?? '');
    const source = describePackAndGame(item.packId, gameVersion, language);
    const substance = book.getSubstance(resourceId);
    if (substance) return joinDetails(t(`kinds.${substance.kind}`), source);
    const size = item.stackSize;
    return joinDetails(source, size === 1 ? t('notStackable') : t('stackSize', { size }));
  }

  return (
    <View style={styles.summary}>
      <ResourceSlot book={book} resourceId={resourceId} size={SLOT_SIZE} />
      <View style={styles.texts}>
        <Heading
          level={1}
          variant="display"
          maxFontSizeMultiplier={1.3}
          style={getHeadingStyle(name, headingWidth)}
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
});
