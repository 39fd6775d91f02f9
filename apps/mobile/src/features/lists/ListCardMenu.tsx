import type { List } from '@village-planner/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { createMoveOps } from '../../data/commands/list-order.ts';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useList } from '../../data/store/hooks/use-rows.ts';
import { observeLists } from '../../data/store/queries/lists.ts';
import { useTranslation } from '../../i18n/index.ts';
import { announceMessage, Row, RowGroup, Sheet } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { ListMenuRows } from './ListMenuRows.tsx';
import { DeleteListDialog, RenameListSheet } from './ListSheets.tsx';

function MoveRows({ list, onClose }: { list: List; onClose: () => void }) {
  const { t } = useTranslation('worlds');
  const saveChange = useSaveChange(list.worldId);
  const lists = useQuery(observeLists, list.worldId) ?? [];
  const sectionLists = lists.filter(({ kind, archived }) => kind === list.kind && !archived);
  const index = sectionLists.findIndex(({ id }) => id === list.id);

  async function moveList(toIndex: number) {
    onClose();
    const ops = createMoveOps(sectionLists, index, toIndex);
    const description = t('list.moved', { name: list.name, position: toIndex + 1 });
    if (await saveChange({ ops, description }, { isQuiet: true })) announceMessage(description);
  }

  return (
    <>
      {index > 1 && (
        <Row icon={ArrowUpToLine} title={t('list.moveToTop')} onPress={() => void moveList(0)} />
      )}
      {index > 0 && (
        <Row icon={ArrowUp} title={t('list.moveUp')} onPress={() => void moveList(index - 1)} />
      )}
      {index < sectionLists.length - 1 && (
        <Row icon={ArrowDown} title={t('list.moveDown')} onPress={() => void moveList(index + 1)} />
      )}
    </>
  );
}

/** A card's menu, and the dialogs that replace it. */
export function ListCardMenu({ listId, onClose }: { listId: string; onClose: () => void }) {
  const { t } = useTranslation('worlds');
  const list = useList(listId);
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  if (!list) return null;
  if (dialog === 'rename') return <RenameListSheet list={list} onClose={onClose} />;
  if (dialog === 'delete') return <DeleteListDialog list={list} onClose={onClose} />;

  return (
    <Sheet title={list.name} onClose={onClose}>
      <RowGroup>
        <Row icon={Pencil} title={t('list.rename')} onPress={() => setDialog('rename')} />
        {!list.archived && <MoveRows list={list} onClose={onClose} />}
        <ListMenuRows list={list} onClose={onClose} />
        <Row
          isDestructive
          icon={Trash}
          title={t('list.delete')}
          onPress={() => setDialog('delete')}
        />
      </RowGroup>
    </Sheet>
  );
}
