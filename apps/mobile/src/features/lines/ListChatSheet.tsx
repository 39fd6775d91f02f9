import type { ChatRow } from '@village-planner/catalog/material-lists';
import { useLiveMaterialLines, useLiveTasks } from '../../data/store/hooks/use-live-lines.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMembers } from '../../data/store/queries/worlds.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { CopyForChatSheet } from '../export/CopyForChatSheet.tsx';
import { getLineRemaining, isTask } from '../filter/arrange-lines.ts';
import type { ListEntry } from '../filter/list-entries.ts';
import { UNCLAIMED_FILTER, type JobFilter } from '../jobs/job-filter.ts';
import { useListContext } from './list-context.ts';
import { useHeadingTexts } from './use-heading-texts.ts';

export interface ChatRequest {
  title: string;
  onClose: () => void;
}

interface ListChatSheetProps extends ChatRequest {
  entries: readonly ListEntry[];
  jobFilter: JobFilter;
  searchText: string;
}

/** Copies what is left of the lines on screen. */
export function ListChatSheet({ entries, jobFilter, searchText, ...props }: ListChatSheetProps) {
  const { world, listId } = useListContext();
  const { t } = useTranslation('group');
  const member = useQuery(observeMembers, world.id)?.find(({ userId }) => userId === jobFilter);
  const filterName = jobFilter === UNCLAIMED_FILTER ? t('jobs.unclaimed') : member?.displayName;
  const { getHeadingName } = useHeadingTexts();
  const materials = useLiveMaterialLines(listId) ?? [];
  const tasks = useLiveTasks(listId) ?? [];
  const linesById = new Map([...tasks, ...materials].map((line) => [line.id, line]));
  const rows = entries.flatMap((entry): ChatRow[] => {
    if (entry.type === 'heading') return [{ heading: getHeadingName(entry) }];
    const line = linesById.get(entry.id);
    if (!line || getLineRemaining(line) === 0) return [];
    return isTask(line)
      ? [{ task: line.title, note: line.note }]
      : [{ itemId: line.itemId, amount: getLineRemaining(line), note: line.note }];
  });
  return (
    <CopyForChatSheet {...props} details={joinDetails(filterName, searchText.trim())} rows={rows} />
  );
}
