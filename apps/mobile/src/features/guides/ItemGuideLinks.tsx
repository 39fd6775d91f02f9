import { listItemGuideLinks } from '@village-planner/catalog/guides/links';
import BookOpen from 'lucide-react-native/icons/book-open';
import { View } from 'react-native';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { Row, RowGroup, SectionLabel } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';

/** A section of links to the guides about an item. Renders nothing when there are none. */
export function ItemGuideLinks({ itemId, worldId }: { itemId: string; worldId?: string }) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const links = listItemGuideLinks(itemId);
  if (links.length === 0) return null;

  return (
    <View>
      <SectionLabel>{t('title')}</SectionLabel>
      <RowGroup>
        {links.map(({ id, title }) => (
          <Row
            key={id}
            icon={BookOpen}
            title={title[language]}
            hasChevron
            onPress={() => navigation.push('GuideReader', { guideId: id, worldId })}
          />
        ))}
      </RowGroup>
    </View>
  );
}
