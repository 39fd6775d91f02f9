import type { List } from '@village-planner/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { createMoveOps } from '../../data/commands/list-order.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { useTranslation } from '../../i18n/index.ts';
import { ActionMenu, announceMessage } from '../../ui/index.ts';
import { useDispatch } from '../save/use-dispatch.ts';

interface ListCardMenuProps {
  list: List;
  onRename: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function ListCardMenu({ list, onRename, onDelete, onClose }: ListCardMenuProps) {
  const { t } = useTranslation('worlds');
  const dispatch = useDispatch();
  const lists = useQuery(observeLists, list.worldId) ?? [];
  const sectionLists = lists.filter(({ kind }) => kind === list.kind);
  const index = sectionLists.findIndex(({ id }) => id === list.id);

  async function moveList(toIndex: number) {
    if (await dispatch(list.worldId, createMoveOps(sectionLists, index, toIndex))) {
      announceMessage(t('list.moved', { name: list.name, position: toIndex + 1 }));
    }
  }

  return (
    <ActionMenu
      title={list.name}
      onClose={onClose}
      actions={[
        { icon: Pencil, label: t('list.rename'), onPress: onRename },
        index > 1 && {
          icon: ArrowUpToLine,
          label: t('list.moveToTop'),
          onPress: () => void moveList(0),
        },
        index > 0 && {
          icon: ArrowUp,
          label: t('list.moveUp'),
          onPress: () => void moveList(index - 1),
        },
        index < sectionLists.length - 1 && {
          icon: ArrowDown,
          label: t('list.moveDown'),
          onPress: () => void moveList(index + 1),
        },
        { icon: Trash, label: t('list.delete'), isDestructive: true, onPress: onDelete },
      ]}
    />
  );
}
