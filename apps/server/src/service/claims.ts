import type { WorldRepository } from './store.ts';

/** Adds `claimedBy` to each line: the member with the oldest job on it that is not released. */
export async function addClaims<Line extends { id: string }>(
  repository: WorldRepository,
  lines: Line[],
): Promise<(Line & { claimedBy: string | null })[]> {
  if (lines.length === 0) return [];
  const lineIds = lines.map((line) => line.id);
  const jobs = await repository.fetchRowsByField('jobs', 'subjectId', lineIds);
  const jobsByLineId = Map.groupBy(
    jobs.filter((job) => !job.released).sort((left, right) => left.assignedAt - right.assignedAt),
    (job) => job.subjectId,
  );
  return lines.map((line) => ({
    ...line,
    claimedBy: jobsByLineId.get(line.id)?.[0]?.memberId ?? null,
  }));
}
