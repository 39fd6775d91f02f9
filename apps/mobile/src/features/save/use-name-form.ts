import { parseText } from '@village-planner/domain/validation';
import { useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { useSubmit } from '../../ui/index.ts';

/** State for a form whose only typed field is the name of a world or a list. */
export function useNameForm(
  initialName: string,
  saveName: (name: string) => Promise<unknown>,
  onSaved: () => void,
) {
  const { t } = useTranslation('worlds');
  const { getTextErrorMessage } = useInputErrors();
  const [text, setText] = useState(initialName);
  const { submit, hasSubmitted } = useSubmit(() => {
    const name = parseText('name', text);
    return name.ok && saveName(name.value);
  }, onSaved);
  // Parsing only after a submission keeps the validators' start-up cost out of the first render.
  const checkedName = hasSubmitted ? parseText('name', text) : undefined;

  return {
    submit,
    isEdited: text.trim() !== initialName,
    fieldProps: {
      label: t('name'),
      value: text,
      error: checkedName?.ok === false ? getTextErrorMessage('name', checkedName.reason) : null,
      autoComplete: 'off',
      enterKeyHint: 'done',
      onChangeText: setText,
      onSubmitEditing: submit,
    } as const,
  };
}
