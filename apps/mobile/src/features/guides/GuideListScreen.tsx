import {
  createGuideSearch,
  GUIDE_TOPICS,
  GUIDES,
  type Guide,
} from '@village-planner/catalog/guides';
import type { ItemCatalog } from '@village-planner/catalog/items';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useItemCatalog } from '../../catalog/items.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/index.ts';
import {
  EmptyState,
  getRowPosition,
  Header,
  LoadingState,
  Screen,
  ScreenList,
  ScreenScrollView,
  SearchField,
  SectionLabel,
  Toolbar,
  type RowPosition,
} from '../../ui/index.ts';
import { BeginnerPath } from './BeginnerPath.tsx';
import { GuideRow } from './GuideRow.tsx';

type ListEntry =
  | { type: 'heading'; key: string; title: string }
  | { type: 'guide'; key: string; guide: Guide; position: RowPosition };

const ESTIMATED_ROW_HEIGHT = 69;

function createSection(title: string, guides: readonly Guide[]): ListEntry[] {
  const rows = guides.map((guide, index): ListEntry => ({
    type: 'guide',
    key: guide.id,
    guide,
    position: getRowPosition(index, guides.length),
  }));
  return [{ type: 'heading', key: title, title }, ...rows];
}

export function GuideListScreen({ navigation, route }: ScreenProps<'GuideList'>) {
  const { t } = useTranslation('guides');
  const items = useItemCatalog();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  function openGuide(guide: Guide) {
    navigation.navigate('GuideReader', { guideId: guide.id, worldId: route.params?.worldId });
  }

  return (
    <Screen>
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

interface GuideListProps {
  items: ItemCatalog;
  query: string;
  onClearQuery: () => void;
  onOpenGuide: (guide: Guide) => void;
}

function GuideList({ items, query, onClearQuery, onOpenGuide }: GuideListProps) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const searchGuides = useMemo(() => createGuideSearch(items, language), [items, language]);
  const matches = query === '' ? undefined : searchGuides(query);

  if (matches?.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={SearchX}
          title={t('noMatches.title')}
          message={t('noMatches.message')}
          action={{ label: t('showAll'), onPress: onClearQuery }}
        />
      </ScreenScrollView>
    );
  }

  const entries = matches
    ? createSection(t('resultCount', { count: matches.length }), matches)
    : GUIDE_TOPICS.flatMap((topic) => createSection(topic.title[language], topic.guides));
  return (
    <ScreenList
      // A new query starts at the top.
      key={query}
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      ListHeaderComponent={matches ? null : <BeginnerPath onOpenGuide={onOpenGuide} />}
      renderItem={({ item: entry }) =>
        entry.type === 'heading' ? (
          <SectionLabel>{entry.title}</SectionLabel>
        ) : (
          <GuideRow guide={entry.guide} position={entry.position} onOpenGuide={onOpenGuide} />
        )
      }
    />
  );
}
