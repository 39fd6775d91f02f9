import type { ItemCatalog, Language } from '@village-planner/catalog/items';
import { splitContentWords } from '@village-planner/catalog/search';
import { useMemo } from 'react';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { observeMaterialLines, observeTaskLines } from '../../data/store/queries/lines.ts';
import { deriveQuery } from '../../data/store/queries/live-query.ts';
import { useLanguage } from '../../i18n/index.ts';
import {
  createLineArranger,
  isTask,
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

/** The rows of a list, each undefined while it loads. Logging an amount changes neither. */
export function useListRows(
  worldId: string,
  listId: string,
  catalog: ItemCatalog,
  filters: LineFilters,
) {
  const store = useStore();
  const language = useLanguage();
  const selfMemberId = useSelfMemberId(worldId);
  const getSearchText = useMemo(
    () => createSearchTextReader(catalog, language),
    [catalog, language],
  );
  const queries = useMemo(() => {
    const options = { filters, selfMemberId, getSearchText };
    return {
      materials: deriveQuery([observeMaterialLines(store, listId)], createLineArranger(options)),
      tasks: deriveQuery([observeTaskLines(store, listId)], createLineArranger(options)),
    };
  }, [store, listId, filters, selfMemberId, getSearchText]);
  return { materialRows: useQuery(queries.materials), taskRows: useQuery(queries.tasks) };
}
