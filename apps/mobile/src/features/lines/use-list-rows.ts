import type { ItemCatalog, Language } from '@village-planner/catalog/items';
import { splitContentWords } from '@village-planner/catalog/search';
import { useMemo } from 'react';
import { combineLatest } from 'rxjs';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeJobs } from '../../data/store/queries/jobs.ts';
import { observeMaterialLines, observeTaskLines } from '../../data/store/queries/lines.ts';
import type { LiveQuery } from '../../data/store/queries/live-query.ts';
import type { Store } from '../../data/store/store.ts';
import { useLanguage } from '../../i18n/index.ts';
import {
  createLineArranger,
  isTask,
  type ArrangerOptions,
  type Line,
  type LineFilters,
} from '../filter/arrange-lines.ts';

/** Cached, because each keystroke in the filter reads the text of every line. */
function createSearchTextReader(catalog: ItemCatalog, language: Language) {
  const textsByLine = new WeakMap<Line, string>();
  const languages: Language[] = language === 'en' ? ['en', 'es'] : ['es', 'en'];
  return (line: Line): string => {
    let text = textsByLine.get(line);
    if (text === undefined) {
      const titles = isTask(line)
        ? [line.title]
        : languages.map((code) => catalog.getName(line.itemId, code));
      // A tab sorts before a space, so "Stone" comes before "Stone Bricks".
      text = [...titles, line.note].map((part) => splitContentWords(part).join(' ')).join('\t');
      textsByLine.set(line, text);
    }
    return text;
  };
}

function createRowQuery(
  observeLines: LiveQuery<[listId: string], Line[]>,
  options: ArrangerOptions,
) {
  const arrangeLines = createLineArranger(options);
  return (store: Store, worldId: string, listId: string) =>
    combineLatest([observeLines(store, listId), observeJobs(store, worldId)], arrangeLines);
}

/** The rows of a list, each undefined while it loads. Logging an amount changes neither. */
export function useListRows(
  worldId: string,
  listId: string,
  catalog: ItemCatalog,
  filters: LineFilters,
) {
  const language = useLanguage();
  const selfMemberId = useSelfMemberId(worldId);
  const getSearchText = useMemo(
    () => createSearchTextReader(catalog, language),
    [catalog, language],
  );
  const queries = useMemo(() => {
    const options = { filters, selfMemberId, getSearchText };
    return {
      materials: createRowQuery(observeMaterialLines, options),
      tasks: createRowQuery(observeTaskLines, options),
    };
  }, [filters, selfMemberId, getSearchText]);
  return {
    materialRows: useQuery(queries.materials, worldId, listId),
    taskRows: useQuery(queries.tasks, worldId, listId),
  };
}
