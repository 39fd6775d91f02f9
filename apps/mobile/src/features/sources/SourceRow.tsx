import type { ItemCatalog } from '@village-planner/catalog/items';
import Ban from 'lucide-react-native/icons/ban';
import Brush from 'lucide-react-native/icons/brush';
import Fish from 'lucide-react-native/icons/fish';
import Handshake from 'lucide-react-native/icons/handshake';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PackageOpen from 'lucide-react-native/icons/package-open';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Sprout from 'lucide-react-native/icons/sprout';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Badge, Icon, ItemSlot, Row, spacing, Text } from '../../ui/index.ts';
import { OreChart } from './OreChart.tsx';
import { requiresTool, type SourceGroup, type SourceText } from './source-text.ts';

const KIND_ICONS = {
  ore: Pickaxe,
  block: Pickaxe,
  crop: Sprout,
  mob: PawPrint,
  trade: Handshake,
  barter: Handshake,
  fishing: Fish,
  archaeology: Brush,
  chest: PackageOpen,
  other: Lightbulb,
  unobtainable: Ban,
};

interface SourceRowProps {
  group: SourceGroup;
  items: ItemCatalog;
  sourceText: SourceText;
}

export function SourceRow({ group, items, sourceText }: SourceRowProps) {
  const { t } = useTranslation('sources');
  const language = useLanguage();
  const [source] = group;
  const { kind, from, harvestTool, bonus, isOccasional } = source;
  // A mob can share its id with its meat.
  const blockItem = from === undefined || kind === 'mob' ? undefined : items.findItem(from);
  const toolText = sourceText.formatTool(source);
  const badgeLabels = [
    toolText,
    harvestTool && t(`tools.${harvestTool}`),
    bonus && t(`bonuses.${bonus}`),
    isOccasional && t('occasional'),
  ].filter((label) => label !== undefined);
  const bestHeightText = sourceText.formatBestHeight(source);

  return (
    <Row
      testID="item-source"
      style={styles.row}
      title={sourceText.getTitle(source)}
      leading={
        <ItemSlot itemId={blockItem?.id} size={36}>
          <Icon icon={KIND_ICONS[kind]} />
        </ItemSlot>
      }
      subtitle={
        <>
          {sourceText
            .listDetails(group, (itemId) => items.getName(itemId, language))
            .map((line) => (
              <Text key={line} variant="caption" color="muted">
                {line}
              </Text>
            ))}
          {badgeLabels.length > 0 && (
            <View style={styles.badges}>
              {badgeLabels.map((label) => (
                <Badge
                  key={label}
                  label={label}
                  tone={label === toolText && requiresTool(source) ? 'accent' : 'neutral'}
                />
              ))}
            </View>
          )}
          {bestHeightText !== undefined && (
            <OreChart source={source} bestHeightText={bestHeightText} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
