import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeIsGroup } from './is-group.ts';

/** Whether the world is shared, and so shows jobs, members and news. */
export function useIsGroup(worldId: string): boolean {
  return useQuery(observeIsGroup, worldId) ?? false;
}
