import { parseText, type TextError } from '@village-planner/domain/validation';
import { useRef, useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';

/** State for a form whose only typed field is the name of a world or a list. */
export function useNameForm(initialName: string, saveName: (name: string) => Promise<void>) {
  const { t } = useTranslation('worlds');
  const { getTextErrorMessage } = useInputErrors();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<TextError>();
  const isSavingRef = useRef(false);

  function submit() {
    const result = parseText('name', text);
    if (!result.ok) {
      setError(result.reason);
      playHaptic('error');
      return;
    }
    // A second tap can arrive before the first write has finished.
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    void saveName(result.value).finally(() => {
      isSavingRef.current = false;
    });
  }

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
  }

  return {
    submit,
    isEdited: text.trim() !== initialName,
    fieldProps: {
      label: t('name'),
      value: text,
      error: error && getTextErrorMessage('name', error),
      autoComplete: 'off',
      enterKeyHint: 'done',
      onChangeText: changeText,
      onSubmitEditing: submit,
    } as const,
  };
}
