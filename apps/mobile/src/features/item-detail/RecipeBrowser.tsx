import type { ItemCatalog } from '@village-planner/catalog/items';
import {
  isItemId,
  type Ingredient,
  type Recipe,
  type RecipeBook,
} from '@village-planner/catalog/recipes';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ResourceLabels } from '../../catalog/use-resource-labels.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useHasPainted } from '../../platform/after-paint.ts';
import {
  Chip,
  ChipRow,
  EmptyState,
  getRowPosition,
  ScreenList,
  SegmentedControl,
  spacing,
} from '../../ui/index.ts';
import { AddIngredientsSheet } from './AddIngredientsSheet.tsx';
import { AlternativesSheet } from './AlternativesSheet.tsx';
import { listProcesses, listRecipeEntries, listUsageEntries, type Entry } from './entries.ts';
import type { RecipeView } from './recipe-view.ts';
import { DynamicRecipeCard, RecipeCard } from './RecipeCard.tsx';
import { UsageRow } from './UsageRow.tsx';

type Tab = 'recipes' | 'uses';

const ESTIMATED_ENTRY_HEIGHTS = { recipes: 400, uses: 61 };

/** Shorter lists are quicker to scroll than to filter. */
const MIN_FILTERED_COUNTS = { recipes: 4, uses: 12 };

interface RecipeBrowserProps {
  book: RecipeBook;
  items: ItemCatalog;
  labels: ResourceLabels;
  resourceId: string;
  worldId: string | undefined;
  header: ReactNode;
  footer: ReactNode;
  onOpenResource: (resourceId: string) => void;
}

/** The recipes that make a resource and those that use it, as one virtualized list. */
export function RecipeBrowser({
  book,
  items,
  labels,
  resourceId,
  worldId,
  header,
  footer,
  onOpenResource,
}: RecipeBrowserProps) {
  const { t } = useTranslation('itemDetail');
  const [tab, setTab] = useState<Tab>('recipes');
  const [pickedProcessId, setPickedProcessId] = useState<string>();
  const [shownIngredient, setShownIngredient] = useState<Ingredient>();
  const [recipeToAdd, setRecipeToAdd] = useState<Recipe>();

  const recipeEntries = listRecipeEntries(book, resourceId);
  // The first frame ends at the first recipe's diagram. Its details follow, and then the rest.
  const hasDetails = useHasPainted();
  const isFullyRendered = useHasPainted(hasDetails);
  const usageEntries = isFullyRendered ? listUsageEntries(book, resourceId) : [];
  const tabEntries = tab === 'recipes' ? recipeEntries : usageEntries;
  const processes = tabEntries.length < MIN_FILTERED_COUNTS[tab] ? [] : listProcesses(tabEntries);
  const processId = processes.find(({ id }) => id === pickedProcessId)?.id;
  const entries = tabEntries.filter(({ recipe }) => !processId || recipe.process.id === processId);

  // A list's header is drawn at once, and its items only after they have been measured.
  const firstRecipeEntry = tab === 'recipes' ? entries[0] : undefined;
  const listEntries = isFullyRendered ? entries.filter((entry) => entry !== firstRecipeEntry) : [];

  function selectTab(nextTab: Tab) {
    setTab(nextTab);
    setPickedProcessId(undefined);
  }

  const view: RecipeView = {
    book,
    items,
    labels,
    pageResourceId: resourceId,
    openResource: (id) => (id === resourceId ? selectTab('recipes') : onOpenResource(id)),
    showAlternatives: setShownIngredient,
    addIngredients: isItemId(resourceId) ? setRecipeToAdd : undefined,
  };

  function renderEntry({ item: entry, index }: { item: Entry; index: number }) {
    switch (entry.kind) {
      case 'recipe':
        return <RecipeCard view={view} recipe={entry.recipe} hasDetails={hasDetails} />;
      case 'dynamic':
        return <DynamicRecipeCard view={view} recipe={entry.recipe} />;
      case 'use':
        return (
          <UsageRow view={view} entry={entry} position={getRowPosition(index, entries.length)} />
        );
    }
  }

  return (
    <>
      <ScreenList
        data={listEntries}
        extraData={renderEntry}
        keyExtractor={(entry) => `${entry.kind} ${entry.recipe.id}`}
        getItemType={(entry) => entry.kind}
        estimatedItemSize={ESTIMATED_ENTRY_HEIGHTS[tab]}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View>
            <View style={styles.header}>
              {header}
              <SegmentedControl
                label={t('tabs.label')}
                options={[
                  { value: 'recipes', label: t('tabs.recipes', { total: recipeEntries.length }) },
                  {
                    value: 'uses',
                    label: t(isFullyRendered ? 'tabs.uses' : 'tabs.usesPending', {
                      total: usageEntries.length,
                    }),
                  },
                ]}
                value={tab}
                onChange={selectTab}
              />
              {processes.length > 1 && (
                <ChipRow key={tab} label={t('filter.label')}>
                  <Chip
                    label={t('filter.all')}
                    isSelected={!processId}
                    onPress={() => setPickedProcessId(undefined)}
                  />
                  {processes.map((process) => (
                    <Chip
                      key={process.id}
                      label={labels.translateName(process)}
                      isSelected={process.id === processId}
                      onPress={() => setPickedProcessId(process.id)}
                    />
                  ))}
                </ChipRow>
              )}
            </View>
            {firstRecipeEntry && renderEntry({ item: firstRecipeEntry, index: 0 })}
          </View>
        }
        ListEmptyComponent={
          entries.length > 0 ? null : (
            <EmptyState
              icon={Pickaxe}
              title={t(`empty.${tab}.title`)}
              message={t(`empty.${tab}.message`)}
            />
          )
        }
        ListFooterComponent={<View>{isFullyRendered && footer}</View>}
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
