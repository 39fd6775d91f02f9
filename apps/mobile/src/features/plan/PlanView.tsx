import { useList } from '../../data/store/hooks/use-rows.ts';
import { CraftView } from './CraftView.tsx';
import { GatherView } from './GatherView.tsx';
import { PlanProvider } from './PlanProvider.tsx';

interface PlanViewProps {
  worldId: string;
  listId: string;
  view: 'gather' | 'craft';
  filterText: string;
}

/** The Gather or Craft view of one list. */
export function PlanView({ worldId, listId, view, filterText }: PlanViewProps) {
  const title = useList(listId)?.name ?? '';
  return (
    <PlanProvider scope={{ worldId, listIds: [listId] }}>
      {view === 'gather' ? (
        <GatherView title={title} listId={listId} filterText={filterText} />
      ) : (
        <CraftView filterText={filterText} />
      )}
    </PlanProvider>
  );
}
