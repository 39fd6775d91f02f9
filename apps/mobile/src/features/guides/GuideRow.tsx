import type { Guide } from '@village-planner/catalog/guides';
import { StyleSheet } from 'react-native';
import { useItemName } from '../../data/catalog/items.ts';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import { Row, type RowPosition } from '../../ui/index.ts';
import { GuideThumbnail } from './GuideThumbnail.tsx';

const THUMBNAIL_SIZE = 52;

interface GuideRowProps {
  guide: Guide;
  position: RowPosition;
  onOpenGuide: (guide: Guide) => void;
}

export function GuideRow({ guide, position, onOpenGuide }: GuideRowProps) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const itemName = useItemName(guide.itemIds[0]);
  return (
    <Row
      title={guide.title[language]}
      subtitle={joinDetails(itemName, t('stepCount', { count: guide.steps.length }))}
      leading={<GuideThumbnail guide={guide} size={THUMBNAIL_SIZE} />}
      position={position}
      hasChevron
      onPress={() => onOpenGuide(guide)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1 } });
