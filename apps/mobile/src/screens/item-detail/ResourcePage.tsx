import { findSubstanceEntry } from '@village-planner/catalog/search';
import type { SourceBook } from '@village-planner/catalog/sources';
import type { World } from '@village-planner/domain';
import { ItemGuideLinks } from '../../features/guides/ItemGuideLinks.tsx';
import { RecipeBrowser, type RecipeBrowserProps } from '../../features/recipes/RecipeBrowser.tsx';
import { ItemSources } from '../../features/sources/ItemSources.tsx';
import { ItemWorldTotals } from '../../features/plan/ItemWorldTotals.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Button, EmptyState, LoadingState, ScreenScrollView } from '../../ui/index.ts';
import { ResourceSummary } from './ResourceSummary.tsx';
import { VersionSwitch } from './VersionSwitch.tsx';

interface ResourcePageProps extends Omit<RecipeBrowserProps, 'worldId' | 'header' | 'footer'> {
  sourceBook: SourceBook | undefined;
  world: World | undefined;
}

/** The page of an item, a fluid, a chemical or a form of energy. */
export function ResourcePage({ sourceBook, world, ...browserProps }: ResourcePageProps) {
  const { t } = useTranslation('itemDetail');
  const { book, items, labels, links, resourceId } = browserProps;
  const { gameVersion } = book;
  const item = items.findItem(resourceId) ?? findSubstanceEntry(resourceId);
  const availability = book.getSubstance(resourceId)
    ? 'available'
    : items.getAvailability(resourceId, { gameVersion, enabledPacks: world?.enabledPacks });
  const showAllAction = {
    label: t('versions.showAll'),
    onPress: () => links.openWithAllPacks(gameVersion),
  };
  const summary = (
    <>
      <ResourceSummary book={book} labels={labels} resourceId={resourceId} item={item} />
      {world && <ItemWorldTotals worldId={world.id} itemId={resourceId} />}
    </>
  );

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
  const sources = sourceBook && (
    <ItemSources itemId={resourceId} items={items} sourceBook={sourceBook} />
  );
  // The usual way to get the item comes first.
  const isGathered = !book.defaults.findRecipe(resourceId);
  if (isGathered && !sources) return <LoadingState />;
  return (
    <RecipeBrowser
      {...browserProps}
      worldId={world?.id}
      header={
        <>
          {summary}
          {item && !world && (
            <VersionSwitch
              gameVersions={item.gameVersions}
              value={gameVersion}
              onChange={links.selectGameVersion}
            />
          )}
          {isGathered && sources}
        </>
      }
      footer={
        <>
          {!isGathered && sources}
          <ItemGuideLinks itemId={resourceId} worldId={world?.id} />
          {item && world && <Button variant="plain" {...showAllAction} />}
        </>
      }
    />
  );
}
