import type { ItemCatalog } from '@village-planner/catalog/items';
import type { SourceBook } from '@village-planner/catalog/sources';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Button, RowGroup, SectionLabel, spacing, Text } from '../../ui/index.ts';
import { groupSources } from './source-text.ts';
import { SourceRow } from './SourceRow.tsx';
import { useSourceLabels } from './use-source-labels.ts';

const COLLAPSED_ROW_COUNT = 2;

interface ItemSourcesProps {
  itemId: string;
  items: ItemCatalog;
  sourceBook: SourceBook;
}

/** The "Where to find it" section. Renders nothing for an item without a known source. */
export function ItemSources({ itemId, items, sourceBook }: ItemSourcesProps) {
  const { t } = useTranslation('sources');
  const { sourceText } = useSourceLabels(sourceBook);
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = groupSources(sourceBook.getSources(itemId));
  if (!sourceText || groups.length === 0) return null;

  // The button takes the room of a row, so it never stands in for a single one.
  const isCollapsed = !isExpanded && groups.length > COLLAPSED_ROW_COUNT + 1;
  const shownGroups = isCollapsed ? groups.slice(0, COLLAPSED_ROW_COUNT) : groups;
  return (
    <View style={styles.section}>
      <SectionLabel>{t('title')}</SectionLabel>
      <RowGroup>
        {shownGroups.map((group, index) => (
          <SourceRow key={index} group={group} items={items} sourceText={sourceText} />
        ))}
        {isCollapsed && (
          <Button
            variant="plain"
            size="compact"
            label={t('showMore', { total: groups.length - shownGroups.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
      {shownGroups.some(([source]) => source.isModelLabelled) && (
        <Text variant="caption" color="muted" style={styles.footnote}>
          {t('modelLabelled')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm },
  footnote: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
