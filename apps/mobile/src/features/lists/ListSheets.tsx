import type { List, ListKind } from '@village-planner/domain';
import { useState } from 'react';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, ConfirmDialog, SegmentedControl, Sheet, Text, TextField } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useDispatch } from '../save/use-dispatch.ts';
import { useNameForm } from '../save/use-name-form.ts';
import { LIST_KINDS } from './list-kinds.ts';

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
  const dispatch = useDispatch();
  const [kind, setKind] = useState(initialKind);
  const [listId] = useState(() => store.createId());
  const { fieldProps, isEdited, submit } = useNameForm(
    '',
    (name) => dispatch(worldId, [{ kind: 'list.create', args: { listId, kind, name } }]),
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
  const dispatch = useDispatch();
  const { fieldProps, isEdited, submit } = useNameForm(
    list.name,
    (name) => dispatch(list.worldId, [{ kind: 'list.update', args: { listId: list.id, name } }]),
    onClose,
  );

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
  const dispatch = useDispatch();

  async function deleteList() {
    const args = { listId: list.id };
    if (await dispatch(list.worldId, [{ kind: 'list.delete', args }])) onDeleted?.();
  }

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
      onConfirm={() => void deleteList()}
      onClose={onClose}
    />
  );
}
