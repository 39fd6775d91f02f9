import { createRowFilter } from '@village-planner/catalog/search';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, ChipRow, SearchField } from '../../ui/index.ts';
import { listEntryResourceIds, listProcesses, type Entry, type Tab } from './entries.ts';
import type { RecipeView } from './recipe-view.ts';

/** Shorter lists are quicker to scroll than to filter. */
const MIN_PROCESS_FILTER_COUNTS = { variants: Infinity, recipes: 4, uses: 12 };
const MIN_TEXT_FILTER_COUNT = 16;

const NO_FILTERS = { text: '', processId: '' };

/** Narrows a tab's entries by station and by name. Changing the tab clears both filters. */
export function useEntryFilters(
  { book, items, labels }: RecipeView,
  tab: Tab,
  tabEntries: readonly Entry[],
) {
  const { t } = useTranslation('itemDetail');
  const [filters, setFilters] = useState({ tab, ...NO_FILTERS });
  if (filters.tab !== tab) setFilters({ tab, ...NO_FILTERS });

  const hasTextFilter = tabEntries.length >= MIN_TEXT_FILTER_COUNT;
  const processes =
    tabEntries.length < MIN_PROCESS_FILTER_COUNTS[tab] ? [] : listProcesses(tabEntries);
  const processId = processes.find(({ id }) => id === filters.processId)?.id;
  const text = hasTextFilter ? filters.text : '';
  const matchesName = createRowFilter(text);

  const matchesProcess = (entry: Entry) =>
    entry.kind !== 'variant' && entry.recipe.process.id === processId;
  const matchesText = (entry: Entry) =>
    listEntryResourceIds(entry).some((id) =>
      matchesName(book.getSubstance(id) ?? items.findItem(id)),
    );
  const entries = tabEntries.filter(
    (entry) => (!processId || matchesProcess(entry)) && (!text || matchesText(entry)),
  );

  const controls = (
    <>
      {hasTextFilter && (
        <SearchField
          label={t('filter.text')}
          value={text}
          onChangeText={(nextText) => setFilters({ ...filters, text: nextText })}
        />
      )}
      {processes.length > 1 && (
        <ChipRow key={tab} label={t('filter.label')}>
          <Chip
            label={t('filter.all')}
            isSelected={!processId}
            onPress={() => setFilters({ ...filters, processId: '' })}
          />
          {processes.map((process) => (
            <Chip
              key={process.id}
              label={labels.translateName(process)}
              isSelected={process.id === processId}
              onPress={() => setFilters({ ...filters, processId: process.id })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  return { entries, controls };
}
