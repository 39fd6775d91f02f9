import { CREATE_VERSION, GUIDES, type Guide } from '@village-planner/catalog/guides';
import { useDeferredValue, useState } from 'react';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { GuideList } from '../../features/guides/GuideList.tsx';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Header, LoadingState, Screen, SearchField, Toolbar } from '../../ui/index.ts';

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
      <Header
        title={t('title')}
        subtitle={t('subtitle', { count: GUIDES.length, version: CREATE_VERSION })}
      />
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
