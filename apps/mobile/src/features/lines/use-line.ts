import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLine, observeTaskLine } from '../../data/store/queries/lines.ts';
import type { Line } from '../filter/arrange-lines.ts';

/** A material line or a task. Undefined while loading, and null if it is missing or removed. */
export function useLine(lineId: string): Line | null | undefined {
  const material = useQuery(observeMaterialLine, lineId);
  const task = useQuery(observeTaskLine, lineId);
  const line = material ?? task;
  if (line) return line.removed ? null : line;
  return material === null && task === null ? null : undefined;
}
