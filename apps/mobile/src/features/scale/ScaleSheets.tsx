import { LIMITS, type List } from '@village-planner/domain';
import { parseTarget, parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import {
  createDuplicateOps,
  createScaleOps,
  getMaxScaleFactor,
} from '../../data/commands/scale-list.ts';
import { useLiveMaterialLines, useLiveTasks } from '../../data/store/hooks/use-live-lines.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, Sheet, TextField, useSubmit } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useDispatch } from '../save/use-dispatch.ts';
import { useUndoableDispatch } from '../undo/use-undoable-dispatch.ts';

interface ScaleSheetProps {
  list: List;
  onClose: () => void;
}

/** `factor` is null while the field is invalid. */
function useFactorField(listId: string, initialText: string) {
  const { t } = useTranslation('lists');
  const { getAmountErrorMessage } = useInputErrors();
  const lines = useLiveMaterialLines(listId);
  const [text, setText] = useState(initialText);
  const parsed = parseTarget(text);
  const maxFactor = getMaxScaleFactor(lines ?? []);
  const factor = parsed.ok && parsed.value <= maxFactor ? parsed.value : null;
  const itemCount = (lines ?? []).reduce((sum, { target }) => sum + target, 0);
  const errorMessage = parsed.ok
    ? t('scale.tooLarge', { max: maxFactor, limit: LIMITS.amount })
    : getAmountErrorMessage(parsed.reason);
  const fieldProps = {
    label: t('scale.factor'),
    hint: t('scale.preview', { before: itemCount, after: itemCount * (factor ?? 1) }),
    error: factor === null ? errorMessage : null,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    value: text,
    onChangeText: setText,
  } as const;
  return { lines, factor, fieldProps };
}

export function ScaleListSheet({ list, onClose }: ScaleSheetProps) {
  const { t } = useTranslation(['lists', 'common']);
  const { dispatchUndoable } = useUndoableDispatch(list.worldId, list.id);
  const { lines, factor, fieldProps } = useFactorField(list.id, '2');
  const { submit } = useSubmit(() => {
    if (!lines || factor === null) return false;
    return dispatchUndoable(createScaleOps(lines, factor), t('scale.done', { factor }));
  }, onClose);
  return (
    <Sheet
      title={t('menu.scale')}
      subtitle={t('scale.scaleHint')}
      footer={<Button label={t('common:save')} onPress={submit} />}
      onClose={onClose}
    >
      <TextField {...fieldProps} autoFocus size="large" onSubmitEditing={submit} />
    </Sheet>
  );
}

export function DuplicateListSheet({ list, onClose }: ScaleSheetProps) {
  const { t } = useTranslation('lists');
  const { getTextErrorMessage } = useInputErrors();
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useAppNavigation();
  const tasks = useLiveTasks(list.id);
  const { lines, factor, fieldProps } = useFactorField(list.id, '1');
  const [listId] = useState(store.createId);
  const [name, setName] = useState<string>(t('scale.copyName', { name: list.name }));
  const parsedName = parseText('name', name);
  const { submit } = useSubmit(
    () => {
      if (!lines || !tasks || factor === null || !parsedName.ok) return false;
      const copy = { listId, kind: list.kind, name: parsedName.value, lines, tasks, factor };
      return dispatch(list.worldId, createDuplicateOps(copy, store.createId));
    },
    () => navigation.replace('ListDetail', { worldId: list.worldId, listId }),
  );
  return (
    <Sheet
      title={t('menu.duplicate')}
      subtitle={t('scale.duplicateHint')}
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
