import { createGuideSearch, GUIDE_TOPICS, type Guide } from '@village-planner/catalog/guides';
import type { ItemCatalog } from '@village-planner/catalog/items';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  EmptyState,
  getRowPosition,
  GridRow,
  ScreenList,
  ScreenScrollView,
  SectionLabel,
  splitIntoRows,
  useColumnCount,
  type RowPosition,
} from '../../ui/index.ts';
import { BeginnerPath } from './BeginnerPath.tsx';
import { GuideRow } from './GuideRow.tsx';

type ListEntry =
  | { type: 'heading'; key: string; title: string }
  | { type: 'guides'; key: string; guides: Guide[]; position: RowPosition };

const ESTIMATED_ROW_HEIGHT = 69;

function createSection(title: string, guides: readonly Guide[], columnCount: number): ListEntry[] {
  const rows = splitIntoRows(guides, columnCount).map((rowGuides, index): ListEntry => ({
    type: 'guides',
    key: rowGuides.map((guide) => guide.id).join(),
    guides: rowGuides,
    position: columnCount > 1 ? 'only' : getRowPosition(index, guides.length),
  }));
  return [{ type: 'heading', key: title, title }, ...rows];
}

interface GuideListProps {
  items: ItemCatalog;
  query: string;
  onClearQuery: () => void;
  onOpenGuide: (guide: Guide) => void;
}

/** The guides that match `query` or, without one, the beginner path and every topic. */
export function GuideList({ items, query, onClearQuery, onOpenGuide }: GuideListProps) {
  const { t } = useTranslation('guides');
  const language = useLanguage();
  const columnCount = useColumnCount();
  const searchGuides = useMemo(() => createGuideSearch(items, language), [items, language]);
  const matches = query === '' ? undefined : searchGuides(query);

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (entry.type === 'heading') return <SectionLabel>{entry.title}</SectionLabel>;
    const cells = entry.guides.map((guide) => (
      <GuideRow key={guide.id} guide={guide} position={entry.position} onOpenGuide={onOpenGuide} />
    ));
    return columnCount > 1 ? <GridRow columnCount={columnCount}>{cells}</GridRow> : cells;
  }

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
    ? createSection(t('resultCount', { count: matches.length }), matches, columnCount)
    : GUIDE_TOPICS.flatMap((topic) =>
        createSection(topic.title[language], topic.guides, columnCount),
      );
  return (
    <ScreenList
      // A new query starts at the top.
      key={query}
      data={entries}
      extraData={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      recycleItems
      ListHeaderComponent={matches ? null : <BeginnerPath onOpenGuide={onOpenGuide} />}
      renderItem={renderEntry}
    />
  );
}
