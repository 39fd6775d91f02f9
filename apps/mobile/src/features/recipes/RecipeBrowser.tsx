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
import type { ResourceLabels } from '../../data/catalog/use-resource-labels.ts';
import { useTranslation } from '../../i18n/index.ts';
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
import type { ResourceLinks } from './use-resource-links.ts';

type Tab = 'recipes' | 'uses';

const ESTIMATED_ENTRY_HEIGHTS = { recipes: 400, uses: 61 };

/** Shorter lists are quicker to scroll than to filter. */
const MIN_FILTERED_COUNTS = { recipes: 4, uses: 12 };

export interface RecipeBrowserProps {
  book: RecipeBook;
  items: ItemCatalog;
  labels: ResourceLabels;
  links: ResourceLinks;
  resourceId: string;
  worldId: string | undefined;
  header: ReactNode;
  footer: ReactNode;
}

/** The recipes that make a resource and those that use it, as one virtualized list. */
export function RecipeBrowser({
  book,
  items,
  labels,
  links,
  resourceId,
  worldId,
  header,
  footer,
}: RecipeBrowserProps) {
  const { t } = useTranslation('itemDetail');
  const [tab, setTab] = useState<Tab>('recipes');
  const [pickedProcessId, setPickedProcessId] = useState<string>();
  const [shownIngredient, setShownIngredient] = useState<Ingredient>();
  const [recipeToAdd, setRecipeToAdd] = useState<Recipe>();

  const recipeEntries = listRecipeEntries(book, resourceId);
  const usageEntries = listUsageEntries(book, resourceId);
  const tabEntries = tab === 'recipes' ? recipeEntries : usageEntries;
  const processes = tabEntries.length < MIN_FILTERED_COUNTS[tab] ? [] : listProcesses(tabEntries);
  const processId = processes.find(({ id }) => id === pickedProcessId)?.id;
  const entries = tabEntries.filter(({ recipe }) => !processId || recipe.process.id === processId);

  function selectTab(nextTab: Tab) {
    setTab(nextTab);
    setPickedProcessId(undefined);
  }

  const openResource = (id: string) =>
    id === resourceId ? selectTab('recipes') : links.openResource(id);

  const view: RecipeView = {
    book,
    items,
    labels,
    pageResourceId: resourceId,
    openResource,
    showAlternatives: setShownIngredient,
    addIngredients: isItemId(resourceId) ? setRecipeToAdd : undefined,
  };

  function renderEntry({ item: entry, index }: { item: Entry; index: number }) {
    switch (entry.kind) {
      case 'recipe':
        return <RecipeCard view={view} recipe={entry.recipe} />;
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
        showImmediately
        data={entries}
        extraData={renderEntry}
        keyExtractor={(entry) => `${entry.kind} ${entry.recipe.id}`}
        getItemType={(entry) => entry.kind}
        estimatedItemSize={ESTIMATED_ENTRY_HEIGHTS[tab]}
        renderItem={renderEntry}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SegmentedControl
              label={t('tabs.label')}
              options={[
                { value: 'recipes', label: t('tabs.recipes', { total: recipeEntries.length }) },
                { value: 'uses', label: t('tabs.uses', { total: usageEntries.length }) },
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
        }
        ListEmptyComponent={
          <EmptyState
            icon={Pickaxe}
            title={t(`empty.${tab}.title`)}
            message={t(`empty.${tab}.message`)}
          />
        }
        ListFooterComponent={<View>{footer}</View>}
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
