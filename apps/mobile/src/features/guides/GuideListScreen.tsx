import { GUIDES, type Guide } from '@village-planner/catalog/guides';
import { useDeferredValue, useState } from 'react';
import { useItemCatalog } from '../../catalog/items.ts';
import { useTranslation } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/index.ts';
import { Header, LoadingState, Screen, SearchField, Toolbar } from '../../ui/index.ts';
import { GuideList } from './GuideList.tsx';

export function GuideListScreen({ navigation, route }: ScreenProps<'GuideList'>) {
  const { t } = useTranslation('guides');
  const items = useItemCatalog();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  function openGuide(guide: Guide) {
    navigation.navigate('GuideReader', { guideId: guide.id, worldId: route.params?.worldId });
  }

  return (
    <Screen isFullWidth>
      <Header title={t('title')} subtitle={t('subtitle', { count: GUIDES.length })} />
      <Toolbar>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      </Toolbar>
      {items ? (
        <GuideList
          items={items}
          query={deferredQuery}
          onClearQuery={() => setQuery('')}
          onOpenGuide={openGuide}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
