import { useLayoutEffect, useState } from 'react';

/**
 * A new `value` reaches a sheet one commit after the keystroke. This shows the typed text for that
 * commit, in which React Native would otherwise put the old text back and move the caret.
 */
export function useControlledText(value?: string, onChangeText?: (text: string) => void) {
  const [typedText, setTypedText] = useState<string>();

  // eslint-disable-next-line react-hooks/set-state-in-effect -- Batched with the portal's update.
  useLayoutEffect(() => setTypedText(undefined), [typedText]);

  return {
    value: typedText ?? value,
    onChangeText: (text: string) => {
      if (value !== undefined) setTypedText(text);
      onChangeText?.(text);
    },
  };
}
