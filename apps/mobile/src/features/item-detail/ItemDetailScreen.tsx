import { resolveItemId } from '@village-planner/catalog/items';
import { useItemCatalog } from '../../catalog/items.ts';
import { useRecipeBook } from '../../catalog/recipes.ts';
import { useResourceLabels } from '../../catalog/use-resource-labels.ts';
import { useTranslation } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/index.ts';
import { useWorld } from '../../store/hooks.ts';
import {
  Button,
  EmptyState,
  Header,
  LoadingState,
  Screen,
  ScreenScrollView,
} from '../../ui/index.ts';
import { FavoriteButton } from '../catalog/index.ts';
import { ItemGuideLinks } from '../guides/index.ts';
import { ItemWorldTotals } from '../totals/index.ts';
import { listResourceVersions } from './game-versions.ts';
import { RecipeBrowser } from './RecipeBrowser.tsx';
import { ResourceSummary } from './ResourceSummary.tsx';
import { VersionSwitch } from './VersionSwitch.tsx';

/** The page of an item, a fluid, a chemical or a form of energy. */
export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>) {
  const { t } = useTranslation('itemDetail');
  const resourceId = resolveItemId(route.params.itemId);
  const items = useItemCatalog();
  const world = useWorld(route.params.worldId);
  const item = items?.findItem(resourceId);

  const gameVersions = listResourceVersions(resourceId, item);
  const requestedVersion = gameVersions.find((version) => version === route.params.gameVersion);
  const gameVersion = world?.gameVersion ?? requestedVersion ?? gameVersions.at(-1) ?? '';
  const scope = { gameVersion, enabledPacks: world?.enabledPacks };
  const book = useRecipeBook(items && world !== undefined ? scope : undefined);
  const labels = useResourceLabels(book);

  const openResource = (itemId: string) =>
    navigation.push('ItemDetail', world ? { itemId, worldId: world.id } : { itemId, gameVersion });
  const showAllAction = {
    label: t('versions.showAll'),
    onPress: () => navigation.push('ItemDetail', { itemId: resourceId, gameVersion }),
  };

  function renderContent() {
    if (!items || !book) return <LoadingState />;
    const summary = (
      <>
        <ResourceSummary book={book} labels={labels} resourceId={resourceId} item={item} />
        {world && <ItemWorldTotals worldId={world.id} itemId={resourceId} />}
      </>
    );
    const availability = book.getSubstance(resourceId)
      ? 'available'
      : items.getAvailability(resourceId, scope);
    if (availability !== 'available') {
      return (
        <ScreenScrollView>
          {summary}
          <EmptyState
            title={t(`empty.${availability}.title`)}
            message={t(`empty.${availability}.message`)}
            action={item && showAllAction}
          />
        </ScreenScrollView>
      );
    }
    return (
      <RecipeBrowser
        key={resourceId}
        book={book}
        items={items}
        labels={labels}
        resourceId={resourceId}
        worldId={world?.id}
        onOpenResource={openResource}
        header={
          <>
            {summary}
            {item && !world && (
              <VersionSwitch
                gameVersions={gameVersions}
                value={gameVersion}
                onChange={(version) => navigation.setParams({ gameVersion: version })}
              />
            )}
          </>
        }
        footer={
          <>
            <ItemGuideLinks itemId={resourceId} worldId={world?.id} />
            {item && world && <Button variant="plain" {...showAllAction} />}
          </>
        }
      />
    );
  }

  return (
    <Screen>
      <Header
        variant="bare"
        title={labels.getResourceName(resourceId)}
        actions={item && <FavoriteButton itemId={item.id} />}
      />
      {renderContent()}
    </Screen>
  );
}
