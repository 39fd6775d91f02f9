import type { List } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import {
  createDuplicateOps,
  createScaleOps,
  type ScaleOperation,
} from '../../data/commands/scale-list.ts';
import { useLiveTasks } from '../../data/store/hooks/use-live-lines.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, SegmentedControl, Sheet, TextField, useSubmit } from '../../ui/index.ts';
import { createCopyName } from '../backup/copy-name.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { useFactorField } from './use-factor-field.ts';

const OPERATIONS: ScaleOperation[] = ['multiply', 'divide'];

interface ScaleSheetProps {
  list: List;
  onClose: () => void;
}

export function ScaleListSheet({ list, onClose }: ScaleSheetProps) {
  const { t } = useTranslation(['lists', 'common']);
  const saveChange = useSaveChange(list.worldId);
  const [operation, setOperation] = useState<ScaleOperation>('multiply');
  const { lines, factor, fieldProps } = useFactorField(list.id, operation, '2');
  const { submit } = useSubmit(() => {
    if (!lines || factor === null) return false;
    const ops = createScaleOps(lines, operation, factor);
    const description = t(`scale.${operation}.done`, { factor });
    return saveChange({ ops, description }, { changeKind: 'scale' });
  }, onClose);
  return (
    <Sheet
      title={t('menu.scale')}
      subtitle={t('scale.scaleHint')}
      footer={<Button label={t('common:save')} onPress={submit} />}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('scale.operation')}
        options={OPERATIONS.map((value) => ({ value, label: t(`scale.${value}.name`) }))}
        value={operation}
        onChange={setOperation}
      />
      <TextField {...fieldProps} autoFocus size="large" onSubmitEditing={submit} />
    </Sheet>
  );
}

export function DuplicateListSheet({ list, onClose }: ScaleSheetProps) {
  const { t } = useTranslation('lists');
  const { getTextErrorMessage } = useInputErrors();
  const store = useStore();
  const saveChange = useSaveChange(list.worldId);
  const navigation = useAppNavigation();
  const tasks = useLiveTasks(list.id);
  const { lines, factor, fieldProps } = useFactorField(list.id, 'multiply', '1');
  const [listId] = useState(store.createId);
  const [initialName] = useState(() =>
    createCopyName(list.name, (baseName) => t('scale.copyName', { name: baseName })),
  );
  const [name, setName] = useState(initialName);
  const parsedName = parseText('name', name);
  const { submit } = useSubmit(
    () => {
      if (!lines || !tasks || factor === null || !parsedName.ok) return false;
      const copy = { listId, kind: list.kind, name: parsedName.value, lines, tasks, factor };
      const ops = createDuplicateOps(copy, store.createId);
      const description = t('scale.duplicated', { name: list.name });
      return saveChange({ ops, description }, { changeKind: 'duplicate', isQuiet: true });
    },
    () => navigation.replace('ListDetail', { worldId: list.worldId, listId }),
  );
  return (
    <Sheet
      title={t('menu.duplicate')}
      subtitle={t('scale.duplicateHint')}
      hasUnsavedChanges={name !== initialName}
      footer={<Button label={t('menu.duplicate')} onPress={submit} />}
      onClose={onClose}
    >
      <TextField
        label={t('listName')}
        error={parsedName.ok ? null : getTextErrorMessage('name', parsedName.reason)}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      {list.kind !== 'tasks' && <TextField {...fieldProps} onSubmitEditing={submit} />}
    </Sheet>
  );
}
