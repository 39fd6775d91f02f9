import { getGuideParts, type Guide, type GuidePart } from '@village-planner/catalog/guides';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useItemName } from '../../data/catalog/items.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, ItemSlot, Row, RowGroup, SectionLabel, spacing, Text } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { AddItemsSheet } from '../request/AddItemsSheet.tsx';

function PartRow({ part: { itemId, amount }, worldId }: { part: GuidePart; worldId?: string }) {
  const { t } = useTranslation('guides');
  const navigation = useAppNavigation();
  const itemName = useItemName(itemId);
  return (
    <Row
      title={itemName}
      leading={<ItemSlot itemId={itemId} />}
      trailing={<Text variant="number">{t('partCount', { amount })}</Text>}
      hasChevron
      onPress={() => navigation.push('ItemDetail', { itemId, worldId })}
    />
  );
}

export function GuideParts({ guide, worldId }: { guide: Guide; worldId?: string }) {
  const { t } = useTranslation('guides');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const parts = getGuideParts(guide);
  return (
    <View style={styles.section}>
      <SectionLabel>{t('parts')}</SectionLabel>
      <RowGroup>
        {parts.map((part) => (
          <PartRow key={part.itemId} part={part} worldId={worldId} />
        ))}
      </RowGroup>
      <Button
        variant="tinted"
        icon={ListPlus}
        label={t('addParts')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.addButton}
      />
      {isSheetOpen && (
        <AddItemsSheet items={parts} worldId={worldId} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  addButton: { marginTop: spacing.md },
});
