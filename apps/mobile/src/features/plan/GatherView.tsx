import { getGatherAmounts } from '@village-planner/catalog/planner';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState, type ReactNode } from 'react';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { defineWorldSetting } from '../../data/store/queries/world-settings.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Chip, LoadingState, useHasTables } from '../../ui/index.ts';
import type { JobFilter } from '../jobs/job-filter.ts';
import { JobFilterChips } from '../jobs/JobFilterChips.tsx';
import { reportWriteFailure } from '../save/use-dispatch.ts';
import { AmountList } from './AmountList.tsx';
import { GatherChatSheet } from './GatherChatSheet.tsx';
import { SectionHeading, TripHeading } from './GatherHeadings.tsx';
import { GatherRow } from './GatherRow.tsx';
import { usePlanScreen } from './plan-context.ts';
import { HabitsChip, PlanChips } from './PlanChips.tsx';
import { PlanEmptyState } from './PlanEmptyState.tsx';
import { useGatherSections, useJobRows } from './use-gather-sections.ts';
import { useLogMaterial } from './use-log-material.ts';
import { useMaterialSources } from './use-material-sources.ts';
import { usePlanRows } from './use-plan-rows.ts';

/** Null until the player chooses. */
const byPlaceSetting = defineWorldSetting<boolean | null>('gatherByPlace', null);

interface GatherViewProps {
  title: string;
  /** Omitted for the whole village. */
  listId?: string;
  filterText: string;
  firstChip?: ReactNode;
}

export function GatherView({ title, listId, filterText, firstChip }: GatherViewProps) {
  const { t } = useTranslation(['plan', 'group']);
  const store = useStore();
  const { scope } = usePlanScreen();
  const { worldId } = scope;
  const hasTables = useHasTables();
  const logMaterial = useLogMaterial(scope);
  const { isLoaded, getSourceText } = useMaterialSources();
  const storedIsByPlace = useQuery(byPlaceSetting.observeValue, { worldId, listId });
  const [jobFilter, setJobFilter] = useState<JobFilter>(null);
  // An entry can fill a job. Its row stays until the filter changes.
  const [loggedItemIds, setLoggedItemIds] = useState<readonly string[]>([]);
  const [isCopying, setIsCopying] = useState(false);

  const isByPlace = storedIsByPlace ?? (listId === undefined && !hasTables);
  const rows = useJobRows(usePlanRows('gather', filterText), jobFilter, loggedItemIds);
  const sections = useGatherSections(rows, isByPlace);
  if (!isLoaded || storedIsByPlace === undefined) return <LoadingState />;

  const logEntry: typeof logMaterial = (itemId, itemName, entry) => {
    if (jobFilter !== null && !loggedItemIds.includes(itemId))
      setLoggedItemIds([...loggedItemIds, itemId]);
    return logMaterial(itemId, itemName, entry);
  };
  const changeJobFilter = (nextFilter: JobFilter) => {
    setJobFilter(nextFilter);
    setLoggedItemIds([]);
  };
  const toggleByPlace = () =>
    void byPlaceSetting.saveValue(store, { worldId, listId }, !isByPlace).catch(reportWriteFailure);

  return (
    <>
      <PlanChips>
        {firstChip}
        <Chip
          role="checkbox"
          icon={MapPin}
          label={t('byPlace')}
          isSelected={isByPlace}
          onPress={toggleByPlace}
        />
        <JobFilterChips worldId={worldId} value={jobFilter} onChange={changeJobFilter} />
        <HabitsChip />
        <Chip
          role="button"
          icon={MessageSquare}
          label={t('group:chat.title')}
          onPress={() => setIsCopying(true)}
        />
      </PlanChips>
      {rows.length === 0 ? (
        <PlanEmptyState reason={filterText === '' && jobFilter === null ? 'gather' : 'noMatch'} />
      ) : (
        <AmountList
          label={t('village.views.gather')}
          sections={sections}
          scrollResetKey={[filterText, jobFilter, isByPlace].join()}
          getAmounts={getGatherAmounts}
          renderRow={(row, state) => (
            <GatherRow {...state} row={row} getSourceText={getSourceText} onLog={logEntry} />
          )}
          renderHeading={(heading, sectionRows) =>
            isByPlace && sectionRows[0]?.type !== 'substance' ? (
              <TripHeading title={heading} rows={sectionRows} />
            ) : (
              <SectionHeading title={heading} />
            )
          }
        />
      )}
      {isCopying && (
        <GatherChatSheet
          title={title}
          sections={sections}
          jobFilter={jobFilter}
          filterText={filterText}
          onClose={() => setIsCopying(false)}
        />
      )}
    </>
  );
}
