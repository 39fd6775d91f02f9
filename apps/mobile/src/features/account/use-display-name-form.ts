import { useState } from 'react';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import { useSyncEngine } from './sharing-context.ts';
import { useServerAction } from './use-server-action.ts';

/** Returns the props of the name's `TextField` and of its submit `Button`. */
export function useDisplayNameForm(initialName: string, onSaved?: () => void) {
  const { t } = useTranslation('sharing');
  const { accounts } = useSyncEngine();
  const { getTextErrorMessage } = useInputErrors();
  const { runAction, isPending, errorMessage, clearError } = useServerAction();
  const [name, setName] = useState(initialName);
  const [inputError, setInputError] = useState<string>();

  const submitName = () =>
    runAction(async () => {
      const result = await parseName(name);
      if (!result.ok) return setInputError(getTextErrorMessage('name', result.reason));
      await accounts.renameAccount(result.value);
      onSaved?.();
    });

  return {
    isDirty: name !== initialName,
    buttonProps: { isLoading: isPending, onPress: submitName },
    fieldProps: {
      label: t('name.label'),
      value: name,
      error: inputError ?? errorMessage,
      autoCapitalize: 'words',
      autoComplete: 'nickname',
      autoCorrect: false,
      enterKeyHint: 'done',
      onSubmitEditing: submitName,
      onChangeText: (text: string) => {
        setName(text);
        setInputError(undefined);
        clearError();
      },
    } as const,
  };
}

/** The first screen imports this feature, and must not load the validation library. */
async function parseName(name: string) {
  const { parseText } = await import('@village-planner/domain/validation');
  return parseText('name', name);
}
