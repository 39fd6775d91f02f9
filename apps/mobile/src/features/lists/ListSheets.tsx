import type { List, ListKind } from '@village-planner/domain';
import { useState } from 'react';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, ConfirmDialog, SegmentedControl, Sheet, Text, TextField } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useNameForm } from '../save/use-name-form.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { LIST_KINDS } from './list-kinds.ts';
import { useListActions } from './use-list-actions.ts';

interface NewListSheetProps {
  worldId: string;
  initialKind: ListKind;
  onClose: () => void;
}

/** Creates a list and opens it. */
export function NewListSheet({ worldId, initialKind, onClose }: NewListSheetProps) {
  const { t } = useTranslation('worlds');
  const navigation = useAppNavigation();
  const store = useStore();
  const saveChange = useSaveChange(worldId);
  const [kind, setKind] = useState(initialKind);
  const [listId] = useState(() => store.createId());
  const { fieldProps, isEdited, submit } = useNameForm(
    '',
    (name) =>
      saveChange(
        {
          ops: [{ kind: 'list.create', args: { listId, kind, name } }],
          description: t('list.created', { name }),
        },
        { isQuiet: true },
      ),
    () => {
      onClose();
      navigation.navigate('ListDetail', { worldId, listId });
    },
  );

  return (
    <Sheet
      title={t('list.new')}
      hasUnsavedChanges={isEdited}
      onClose={onClose}
      footer={<Button label={t('list.create')} onPress={submit} />}
    >
      <SegmentedControl
        label={t('list.kind')}
        options={LIST_KINDS.map((value) => ({ value, label: t(`kinds.${value}.name`) }))}
        value={kind}
        onChange={setKind}
      />
      <Text variant="caption" color="muted">
        {t(`kinds.${kind}.description`)}
      </Text>
      <TextField {...fieldProps} autoFocus placeholder={t(`kinds.${kind}.placeholder`)} />
    </Sheet>
  );
}

interface ListSheetProps {
  list: List;
  onClose: () => void;
}

export function RenameListSheet({ list, onClose }: ListSheetProps) {
  const { t } = useTranslation(['worlds', 'common']);
  const { renameList } = useListActions(list);
  const { fieldProps, isEdited, submit } = useNameForm(list.name, renameList, onClose);

  return (
    <Sheet
      title={t('list.rename')}
      hasUnsavedChanges={isEdited}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={submit} />}
    >
      <TextField {...fieldProps} autoFocus selectTextOnFocus />
    </Sheet>
  );
}

export function DeleteListDialog({
  list,
  onClose,
  onDeleted,
}: ListSheetProps & { onDeleted?: () => void }) {
  const { t } = useTranslation('worlds');
  const { deleteList } = useListActions(list);

  return (
    <ConfirmDialog
      isDestructive
      title={t('confirmDeletion', { name: list.name })}
      message={
        list.lineCount > 0
          ? t('list.deleteMessage', { count: list.lineCount })
          : t('list.deleteEmptyMessage')
      }
      confirmLabel={t('list.delete')}
      onConfirm={() => void deleteList().then((isDeleted) => isDeleted && onDeleted?.())}
      onClose={onClose}
    />
  );
}
