import { parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { Button, Sheet, TextField, useSubmit } from '../../ui/index.ts';

interface TextSheetProps {
  title: string;
  field: 'taskTitle' | 'note' | 'joinedNote';
  label: string;
  hint?: string;
  initialText?: string;
  /** Resolves with a truthy value when the text was saved. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits a task's title or a line's note. */
export function TextSheet({
  title,
  field,
  label,
  hint,
  initialText = '',
  onSave,
  onClose,
}: TextSheetProps) {
  const { t } = useTranslation('common');
  const { getTextErrorMessage } = useInputErrors();
  const [text, setText] = useState(initialText);
  const parsed = parseText(field, text);
  const { submit, hasSubmitted } = useSubmit(() => parsed.ok && onSave(parsed.value), onClose);
  const isErrorVisible = !parsed.ok && (hasSubmitted || parsed.reason === 'tooLong');
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={text !== initialText}
      footer={<Button label={t('save')} onPress={submit} />}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={label}
        hint={hint}
        error={isErrorVisible ? getTextErrorMessage(field, parsed.reason) : null}
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
