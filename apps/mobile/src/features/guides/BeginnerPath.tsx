import { BEGINNER_GUIDES, type Guide } from '@village-planner/catalog/guides';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormatters, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Badge,
  PressableCard,
  SectionLabel,
  spacing,
  Text,
  useWindowMetrics,
} from '../../ui/index.ts';
import { GuideThumbnail } from './GuideThumbnail.tsx';

const CARD_WIDTH = 136;
const THUMBNAIL_SIZE = 76;

export function BeginnerPath({ onOpenGuide }: { onOpenGuide: (guide: Guide) => void }) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const { formatNumber } = useFormatters();
  const { fontScale } = useWindowMetrics();
  return (
    <View>
      <SectionLabel>{t('startHere')}</SectionLabel>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {BEGINNER_GUIDES.map((guide, index) => (
          <PressableCard
            key={guide.id}
            onPress={() => onOpenGuide(guide)}
            style={[styles.card, { width: CARD_WIDTH * Math.max(1, fontScale) }]}
          >
            <View style={styles.cardTop}>
              <GuideThumbnail guide={guide} size={THUMBNAIL_SIZE} />
              <Badge tone="accent" label={formatNumber(index + 1)} />
            </View>
            <Text variant="label">{guide.title[language]}</Text>
          </PressableCard>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  cards: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { flexGrow: 1, outlineOffset: -2 },
  cardTop: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
});
