import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { resolveItemId } from '@village-planner/catalog/items';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useRecipeBook } from '../../data/catalog/recipes.ts';
import { useResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { FavoriteButton } from '../../features/catalog/FavoriteButton.tsx';
import {
  usePreloadedItemDetail,
  type ScreenProps,
  type StackParamList,
} from '../../features/navigation/index.ts';
import { useResourceLinks } from '../../features/recipes/use-resource-links.ts';
import { useHasPainted } from '../../platform/after-paint.ts';
import { Header, LoadingState, Screen } from '../../ui/index.ts';
import { listResourceVersions } from './game-versions.ts';
import { ResourcePage } from './ResourcePage.tsx';
import { usePageKey } from './use-page-key.ts';

function ItemDetail(params: StackParamList['ItemDetail']) {
  // A preloaded screen is not focused. It renders the first frame and starts no other work.
  const isFocused = useIsFocused();
  const hasPainted = useHasPainted(isFocused);
  const resourceId = resolveItemId(params.itemId);
  const items = useItemCatalog();
  const world = useWorld(params.worldId);
  const item = items?.findItem(resourceId);

  const gameVersions = listResourceVersions(resourceId, item);
  const requestedVersion = gameVersions.find((version) => version === params.gameVersion);
  const gameVersion = world?.gameVersion ?? requestedVersion ?? gameVersions.at(-1) ?? '';
  const scope = { gameVersion, enabledPacks: world?.enabledPacks };
  const book = useRecipeBook(items && world !== undefined ? scope : undefined, {
    shouldLoad: isFocused,
  });
  const labels = useResourceLabels(book);
  const links = useResourceLinks(resourceId, world?.id, gameVersion);
  usePreloadedItemDetail({ worldId: world?.id, gameVersion });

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
          resourceId={resourceId}
          world={world ?? undefined}
          hasPainted={hasPainted}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  // A jump back in a browser's history can make a shown screen the preloaded one again.
  const isInStack = useNavigationState(({ routes }) => routes.some(({ key }) => key === route.key));
  const pageKey = usePageKey(isInStack ? route.params.itemId : undefined);
  return <ItemDetail key={pageKey} {...route.params} />;
}
