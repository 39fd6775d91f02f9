import type { ItemCatalog } from '@village-planner/catalog/items';
import {
  isItemId,
  type Ingredient,
  type Recipe,
  type RecipeBook,
} from '@village-planner/catalog/recipes';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { useTranslation } from '../../i18n/index.ts';
import { getRowPosition, Notice, ScreenList, SegmentedControl, spacing } from '../../ui/index.ts';
import { AddIngredientsSheet } from './AddIngredientsSheet.tsx';
import { AlternativesSheet } from './AlternativesSheet.tsx';
import {
  getEntryKey,
  listRecipeEntries,
  listUsageEntries,
  listVariantEntries,
  type Entry,
  type Tab,
} from './entries.ts';
import { OtherRecipePacks } from './OtherRecipePacks.tsx';
import type { RecipeView } from './recipe-view.ts';
import { DynamicRecipeCard, RecipeCard } from './RecipeCard.tsx';
import { ResourceRow } from './ResourceRow.tsx';
import { UsageRow } from './UsageRow.tsx';
import { useEntryFilters } from './use-entry-filters.tsx';
import type { ResourceLinks } from './use-resource-links.ts';

const ESTIMATED_ENTRY_HEIGHTS = { variants: 61, recipes: 400, uses: 61 };
/** A card is costly to mount, and nobody flings through cards. */
const CARD_DRAW_DISTANCE = 50;

export interface RecipeBrowserProps {
  book: RecipeBook;
  items: ItemCatalog;
  labels: ResourceLabels;
  links: ResourceLinks;
  resourceId: string;
  /** The recipe that the player followed to this page. */
  recipeId: string | undefined;
  worldId: string | undefined;
  header: ReactNode;
  footer: ReactNode;
}

/** A resource's variants, the recipes that make it and those that use it, as one virtualized list. */
export function RecipeBrowser({
  book,
  items,
  labels,
  links,
  resourceId,
  recipeId,
  worldId,
  header,
  footer,
}: RecipeBrowserProps) {
  const { t } = useTranslation('itemDetail');
  const [pickedTab, setPickedTab] = useState<Tab | undefined>(recipeId ? 'recipes' : undefined);
  const [firstRecipeId, setFirstRecipeId] = useState(recipeId);
  const [shownIngredient, setShownIngredient] = useState<Ingredient>();
  const [recipeToAdd, setRecipeToAdd] = useState<Recipe>();

  const entriesByTab = useMemo(
    () => ({
      variants: listVariantEntries(book, items, resourceId),
      recipes: listRecipeEntries(book, resourceId, firstRecipeId),
      uses: listUsageEntries(book, resourceId),
    }),
    [book, items, resourceId, firstRecipeId],
  );
  const totals = {
    variants: entriesByTab.variants.length,
    // A dynamic recipe is not counted, since most only repair or decorate the item.
    recipes: book.getRecipesByOutput(resourceId).length,
    uses: entriesByTab.uses.length,
  };
  const tabs: [Tab, ...Tab[]] =
    totals.variants > 0 ? ['variants', 'recipes', 'uses'] : ['recipes', 'uses'];
  const tab = tabs.find((candidate) => candidate === pickedTab) ?? tabs[0];

  function openResource(id: string, followedRecipeId?: string) {
    if (id !== resourceId) {
      links.openResource(id, followedRecipeId);
      return;
    }
    setPickedTab('recipes');
    if (followedRecipeId) setFirstRecipeId(followedRecipeId);
  }

  const view: RecipeView = {
    book,
    items,
    labels,
    pageResourceId: resourceId,
    openResource,
    showAlternatives: setShownIngredient,
    addIngredients: isItemId(resourceId) ? setRecipeToAdd : undefined,
  };

  const { entries, controls } = useEntryFilters(view, tab, entriesByTab[tab]);

  function findNoticeKey() {
    if (tab === 'variants' || totals[tab] > 0) return entries.length === 0 ? 'filtered' : undefined;
    if (totals.variants > 0) return 'byVariant';
    return entries.length > 0 ? 'onlyDynamic' : tab;
  }

  function renderEntry({ item: entry, index }: { item: Entry; index: number }) {
    const position = getRowPosition(index, entries.length);
    switch (entry.kind) {
      case 'recipe':
        return <RecipeCard view={view} recipe={entry.recipe} />;
      case 'dynamic':
        return <DynamicRecipeCard view={view} recipe={entry.recipe} />;
      case 'use':
        return <UsageRow view={view} entry={entry} position={position} />;
      case 'variant':
        return (
          <ResourceRow
            hasChevron
            view={view}
            resourceId={entry.itemId}
            position={position}
            onPress={() => openResource(entry.itemId)}
          />
        );
    }
  }

  const noticeKey = findNoticeKey();
  // A world's own recipes are all that its players need.
  const showsOtherPacks = tab === 'recipes' && (!worldId || totals.recipes === 0);
  return (
    <>
      <ScreenList
        showImmediately
        {...(tab === 'recipes' && { drawDistance: CARD_DRAW_DISTANCE })}
        data={entries}
        extraData={renderEntry}
        keyExtractor={getEntryKey}
        getItemType={(entry) => entry.kind}
        estimatedItemSize={ESTIMATED_ENTRY_HEIGHTS[tab]}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SegmentedControl
              label={t('tabs.label')}
              options={tabs.map((value) => ({
                value,
                label: t(`tabs.${value}`, { total: totals[value] }),
              }))}
              value={tab}
              onChange={setPickedTab}
            />
            {controls}
            {noticeKey && (
              <Notice
                title={t(`empty.${noticeKey}.title`)}
                message={t(`empty.${noticeKey}.message`)}
              />
            )}
          </View>
        }
        ListFooterComponent={
          <View>
            {showsOtherPacks && (
              <OtherRecipePacks book={book} itemId={resourceId} onOpen={links.openWithAllPacks} />
            )}
            {footer}
          </View>
        }
      />
      {shownIngredient && (
        <AlternativesSheet
          view={view}
          memberIds={shownIngredient.members}
          onSelect={view.openResource}
          onClose={() => setShownIngredient(undefined)}
        />
      )}
      {recipeToAdd && (
        <AddIngredientsSheet
          view={view}
          recipe={recipeToAdd}
          itemId={resourceId}
          worldId={worldId}
          onClose={() => setRecipeToAdd(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });
