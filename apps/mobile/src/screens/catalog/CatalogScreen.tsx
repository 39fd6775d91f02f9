import type { LegendListRef } from '@legendapp/list/react-native';
import { getDisplayName, PACKS } from '@village-planner/catalog/items';
import type { World } from '@village-planner/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { usePrefetchedRecipes } from '../../data/catalog/recipes.ts';
import { useItemSearch } from '../../data/catalog/search.ts';
import { ItemList } from '../../features/catalog/ItemList.tsx';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Header,
  LoadingState,
  Screen,
  ScreenScrollView,
  SearchField,
  Toolbar,
} from '../../ui/index.ts';

const GUIDES_PACK_ID = 'create';

interface ResultsProps {
  query: string;
  packId?: string;
  world?: World;
  onClearFilters: () => void;
}

function Results({ query, packId, world, onClearFilters }: ResultsProps) {
  const { t } = useTranslation('catalog');
  const listRef = useRef<LegendListRef>(null);
  const items = useItemSearch(
    query,
    {
      gameVersion: world?.gameVersion,
      enabledPacks: packId ? [packId] : world?.enabledPacks,
    },
    { includesSubstances: true },
  );

  usePrefetchedRecipes(world ?? { gameVersion: items?.[0]?.gameVersions.at(-1) });

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, packId]);

  if (!items) return <LoadingState />;
  if (items.length > 0) return <ItemList ref={listRef} items={items} world={world} />;
  return (
    <ScreenScrollView>
      <EmptyState
        icon={SearchX}
        title={t('noMatch.title')}
        message={world ? t('noMatch.worldMessage') : t('noMatch.message')}
        action={{ label: t('noMatch.clear'), onPress: onClearFilters }}
      />
    </ScreenScrollView>
  );
}

function Catalog({ world }: { world?: World }) {
  const { t } = useTranslation(['catalog', 'common']);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [chosenPackId, setChosenPackId] = useState<string>();
  const packs = PACKS.filter(({ id }) => !world || world.enabledPacks.includes(id));
  // A friend can turn the chosen pack off while this screen is open.
  const packId = packs.find(({ id }) => id === chosenPackId)?.id;

  function clearFilters() {
    setQuery('');
    setChosenPackId(undefined);
  }

  return (
    <Screen isFullWidth>
      <Header
        variant={world ? 'stack' : 'large'}
        title={t('common:tabs.catalog')}
        subtitle={world && joinDetails(world.name, world.gameVersion)}
        actions={
          packs.some(({ id }) => id === GUIDES_PACK_ID) && (
            <Button
              variant="plain"
              size="compact"
              label={t('guides')}
              onPress={() => navigation.navigate('GuideList', world && { worldId: world.id })}
            />
          )
        }
      />
      <Toolbar>
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        {packs.length > 1 && (
          <ChipRow label={t('packFilter')}>
            <Chip
              label={t('allPacks')}
              isSelected={!packId}
              onPress={() => setChosenPackId(undefined)}
            />
            {packs.map((pack) => (
              <Chip
                key={pack.id}
                label={getDisplayName(pack, language)}
                isSelected={pack.id === packId}
                onPress={() => setChosenPackId(pack.id)}
              />
            ))}
          </ChipRow>
        )}
      </Toolbar>
      <Results query={deferredQuery} packId={packId} world={world} onClearFilters={clearFilters} />
    </Screen>
  );
}

export function CatalogScreen() {
  return <Catalog />;
}

export function WorldCatalogScreen({ route }: ScreenProps<'WorldCatalog'>) {
  return (
    <WorldGate worldId={route.params.worldId}>{(world) => <Catalog world={world} />}</WorldGate>
  );
}
