import type { MaterialLine } from '@village-planner/domain';
import { observeMaterialLines } from '../../store/queries/lines.ts';
import { useQuery, useStore } from '../../store/use-query.ts';

/** The list's material lines in its own order, without removed ones. Undefined while loading. */
export function useListLines(listId: string): MaterialLine[] | undefined {
  const linesById = useQuery(observeMaterialLines(useStore(), listId));
  return (
    linesById &&
    [...linesById.values()]
      .filter((line) => !line.removed)
      .sort((left, right) => left.order - right.order)
  );
}
