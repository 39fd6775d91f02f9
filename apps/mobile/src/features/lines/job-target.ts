import type { ItemCatalog, Language } from '@village-planner/catalog/items';
import { getLineName, getLineRemaining, type Line } from '../filter/arrange-lines.ts';
import { getLineSubject, type JobTarget } from '../jobs/job-subjects.ts';

export function createJobTarget(line: Line, catalog: ItemCatalog, language: Language): JobTarget {
  return {
    subject: getLineSubject(line),
    name: getLineName(line, catalog, language),
    neededAmount: getLineRemaining(line),
  };
}
