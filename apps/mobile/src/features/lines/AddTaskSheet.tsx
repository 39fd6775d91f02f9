import type { List } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import { useRef, useState } from 'react';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, Sheet, TextField, useSubmit, type TextFieldHandle } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';

export function AddTaskSheet({ list, onClose }: { list: List; onClose: () => void }) {
  const { t } = useTranslation(['lists', 'common']);
  const { getTextErrorMessage } = useInputErrors();
  const store = useStore();
  const saveChange = useSaveChange(list.worldId);
  const fieldRef = useRef<TextFieldHandle>(null);
  const [text, setText] = useState('');
  const [hasAddedTask, setHasAddedTask] = useState(false);
  const parsed = parseText('taskTitle', text);

  const createTask = () =>
    parsed.ok &&
    saveChange({
      ops: [
        {
          kind: 'task.create',
          args: { listId: list.id, taskId: store.createId(), title: parsed.value },
        },
      ],
      description: t('task.added', { title: parsed.value }),
    });

  function prepareNextTask() {
    // Keeps the characters that were typed during the save.
    setText((currentText) => (currentText.startsWith(text) ? currentText.slice(text.length) : ''));
    setHasAddedTask(true);
    fieldRef.current?.focus();
  }

  const saveAndClose = useSubmit(createTask, onClose);
  const saveAndContinue = useSubmit(createTask, prepareNextTask);
  const isFinished = hasAddedTask && text === '';
  const hasSubmitted = saveAndClose.hasSubmitted || saveAndContinue.hasSubmitted;
  const isErrorVisible = !parsed.ok && !isFinished && (hasSubmitted || parsed.reason === 'tooLong');

  return (
    <Sheet
      title={t('task.add')}
      hasUnsavedChanges={text !== ''}
      footer={
        <>
          <Button
            label={t(isFinished ? 'common:done' : 'common:save')}
            onPress={isFinished ? onClose : saveAndClose.submit}
          />
          <Button variant="outline" label={t('task.addAnother')} onPress={saveAndContinue.submit} />
        </>
      }
      onClose={onClose}
    >
      <TextField
        ref={fieldRef}
        autoFocus
        label={t('task.title')}
        error={isErrorVisible ? getTextErrorMessage('taskTitle', parsed.reason) : null}
        enterKeyHint="next"
        submitBehavior="submit"
        // react-native-web does not implement submitBehavior.
        blurOnSubmit={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={isFinished ? onClose : saveAndContinue.submit}
      />
    </Sheet>
  );
}
