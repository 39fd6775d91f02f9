import { createTakeOps } from '@village-planner/domain';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeSpareAmounts } from '../../data/store/queries/storage.ts';
import { isTask, type Line } from '../filter/arrange-lines.ts';

/** How many spare items Take would move to `line`. */
export function useTakeAmount(line: Line): number {
  const spareAmounts = useQuery(observeSpareAmounts, line.worldId);
  if (!spareAmounts || isTask(line)) return 0;
  return createTakeOps([line], spareAmounts)[0]?.args.amount ?? 0;
}
