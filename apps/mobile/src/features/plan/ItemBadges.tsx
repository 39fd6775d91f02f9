import { getMaterialSubject } from '../jobs/job-subjects.ts';
import { JobBadges } from '../jobs/JobBadges.tsx';
import { usePlanScreen } from './plan-context.ts';

/** The members with a job on the item, as a raw material or on one of its planned lines. */
export function ItemBadges({ itemId }: { itemId: string }) {
  const { world } = usePlanScreen();
  return <JobBadges worldId={world.id} subject={getMaterialSubject(itemId)} size={21} />;
}
