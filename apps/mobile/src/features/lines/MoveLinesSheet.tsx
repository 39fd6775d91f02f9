import type { List } from '@village-planner/domain';
import { createTransferOps, type SelectedLines } from '../../data/commands/selection-ops.ts';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { observeJobs } from '../../data/store/queries/jobs.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { joinDetails, useTranslation } from '../../i18n/index.ts';
import { Notice, Row, RowGroup, Sheet } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { useListContext } from './list-context.ts';

interface MoveLinesSheetProps {
  selected: SelectedLines;
  onMoved: () => void;
  onClose: () => void;
}

export function MoveLinesSheet({ selected, onMoved, onClose }: MoveLinesSheetProps) {
  const { t } = useTranslation('lists');
  const store = useStore();
  const { world, listId } = useListContext();
  const saveChange = useSaveChange(world.id);
  const jobs = useQuery(observeJobs, world.id) ?? [];
  const { materials } = selected;
  // Ticking the copy of a finished task would credit the player who moved it.
  const tasks = selected.tasks.filter(({ done }) => !done);
  const movedCount = materials.length + tasks.length;
  const doneTaskCount = selected.tasks.length - tasks.length;
  const acceptsLines = ({ kind }: List) =>
    kind === 'project' || (kind === 'tasks' ? materials.length === 0 : tasks.length === 0);
  const lists = useQuery(observeLists, world.id)?.filter(
    (list) => list.id !== listId && !list.archived && acceptsLines(list),
  );

  async function moveLines({ id, name }: List) {
    const ops = createTransferOps({ materials, tasks }, id, jobs, store.createId);
    const description = joinDetails(
      t('selection.moved', { count: movedCount, list: name }),
      doneTaskCount > 0 && t('selection.doneTasksStayed', { count: doneTaskCount }),
    );
    onClose();
    if (await saveChange({ ops, description }, { changeKind: 'move' })) onMoved();
  }

  return (
    <Sheet title={t('selection.moveTitle')} subtitle={t('selection.moveHint')} onClose={onClose}>
      {movedCount > 0 && lists?.length === 0 && <Notice message={t('selection.noOtherList')} />}
      {doneTaskCount > 0 && <Notice message={t('selection.doneTasksStay')} />}
      {movedCount > 0 && (
        <RowGroup>
          {lists?.map((list) => (
            <Row key={list.id} hasChevron title={list.name} onPress={() => void moveLines(list)} />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
