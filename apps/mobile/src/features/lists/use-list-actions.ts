import type { List, OpArgs } from '@village-planner/domain';
import { loadArchiveOps } from '../../data/commands/archive-list.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';

type ListChanges = Omit<OpArgs<'list.update'>, 'listId'>;

/** The undoable edits of a list as a whole. Each resolves with whether it was saved. */
export function useListActions({ id: listId, worldId, name }: List) {
  const { t } = useTranslation('worlds');
  const store = useStore();
  const saveChange = useSaveChange(worldId);

  const updateList = (changes: ListChanges, description: string, isQuiet = false) =>
    saveChange(
      { ops: [{ kind: 'list.update', args: { listId, ...changes } }], description },
      { isQuiet },
    );

  async function loadArchiveChange() {
    const ops = await loadArchiveOps(store, listId);
    const hasSurplus = ops.some(({ kind }) => kind === 'line.storeSurplus');
    return {
      ops,
      description: t(hasSurplus ? 'list.archivedWithSurplus' : 'list.archived', { name }),
    };
  }

  return {
    renameList: (newName: string) =>
      updateList({ name: newName }, t('list.renamed', { name, newName }), true),
    saveDetails: (details: Pick<ListChanges, 'note' | 'coordinates'>) =>
      updateList(details, t('list.detailsSaved', { name })),
    convertToProject: () => updateList({ kind: 'project' }, t('list.converted', { name })),
    archiveList: () => saveChange(loadArchiveChange, { changeKind: 'archive' }),
    unarchiveList: () => updateList({ archived: false }, t('list.unarchived', { name })),
    deleteList: () =>
      saveChange({
        ops: [{ kind: 'list.delete', args: { listId } }],
        description: t('list.deleted', { name }),
      }),
  };
}
