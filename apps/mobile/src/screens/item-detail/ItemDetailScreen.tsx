import { GAME_VERSIONS, getCatalogVersion, resolveItemId } from '@village-planner/catalog/items';
import { findSubstanceEntry } from '@village-planner/catalog/search';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useRecipeBook } from '../../data/catalog/recipes.ts';
import { useSourceBook } from '../../data/catalog/sources.ts';
import { useResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { FavoriteButton } from '../../features/catalog/FavoriteButton.tsx';
import type { ScreenProps, StackParamList } from '../../features/navigation/index.ts';
import { useResourceLinks } from '../../features/recipes/use-resource-links.ts';
import { Header, LoadingState, Screen } from '../../ui/index.ts';
import { ResourcePage } from './ResourcePage.tsx';

function ItemDetail(params: StackParamList['ItemDetail']) {
  const resourceId = resolveItemId(params.itemId);
  const items = useItemCatalog();
  const world = useWorld(params.worldId);
  const item = items?.findItem(resourceId);

  const gameVersions = (item ?? findSubstanceEntry(resourceId))?.gameVersions ?? GAME_VERSIONS;
  const requestedVersion = gameVersions.find(
    (version) => version === getCatalogVersion(params.gameVersion ?? ''),
  );
  const gameVersion = world?.gameVersion ?? requestedVersion ?? gameVersions.at(-1) ?? '';
  const scope =
    items && world !== undefined ? { gameVersion, enabledPacks: world?.enabledPacks } : undefined;
  const book = useRecipeBook(scope);
  const sourceBook = useSourceBook(scope);
  const labels = useResourceLabels(book);
  const links = useResourceLinks(resourceId, world?.id, gameVersion);

  return (
    <Screen>
      <Header
        variant="bare"
        title={labels.getResourceName(resourceId)}
        actions={item && <FavoriteButton itemId={item.id} />}
      />
      {items && book ? (
        <ResourcePage
          book={book}
          items={items}
          labels={labels}
          links={links}
          recipeId={params.recipeId}
          resourceId={resourceId}
          sourceBook={sourceBook}
          world={world ?? undefined}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  // A link can change the item of an open screen, which must discard its tab and sheets.
  return <ItemDetail key={route.params.itemId} {...route.params} />;
}
