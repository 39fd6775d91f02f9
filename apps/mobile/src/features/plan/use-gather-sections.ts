import { PLACE_IDS } from '@village-planner/catalog/sources';
import { useTranslation } from '../../i18n/index.ts';
import type { JobFilter } from '../jobs/job-filter.ts';
import { getMaterialSubject } from '../jobs/job-subjects.ts';
import { useJobMatcher } from '../jobs/use-job-matcher.ts';
import type { RowSection } from './amount-items.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { GATHER_ROW_TYPES, type PlanRow } from './plan-rows.ts';
import { useMaterialSources } from './use-material-sources.ts';

/** The rows that match `jobFilter`, and those of `keptItemIds`. */
export function useJobRows(
  rows: readonly PlanRow[],
  jobFilter: JobFilter,
  keptItemIds: readonly string[],
): readonly PlanRow[] {
  const { materials } = usePlan();
  const matchesJob = useJobMatcher(usePlanScreen().world.id, jobFilter);
  if (jobFilter === null) return rows;
  const amountById = new Map(materials.map(({ resourceId, amount }) => [resourceId, amount]));
  return rows.filter(
    ({ resourceId }) =>
      keptItemIds.includes(resourceId) ||
      matchesJob(getMaterialSubject(resourceId), amountById.get(resourceId) ?? 0),
  );
}

export function useGatherSections(rows: readonly PlanRow[], isByPlace: boolean): RowSection[] {
  const { t } = useTranslation('plan');
  const { getPlace, getPlaceName } = useMaterialSources();
  const headings = [
    ...PLACE_IDS.map((key) => ({ key, title: getPlaceName(key) })),
    ...GATHER_ROW_TYPES.map((key) => ({
      key,
      title: key === 'material' ? undefined : t(`sections.${key}`),
    })),
  ];
  const sectionKeys = rows.map(({ type, resourceId }) =>
    isByPlace && type !== 'substance' ? getPlace(resourceId) : type,
  );
  return headings.map((heading) => ({
    ...heading,
    rows: rows.filter((_, index) => sectionKeys[index] === heading.key),
  }));
}
