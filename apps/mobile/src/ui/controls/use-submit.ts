import { useRef, useState } from 'react';

/**
 * Submits a form at most once at a time, so that a double tap on Save does not save twice.
 * `save` returns false for invalid input, or a promise whose value is truthy when it has saved.
 */
export function useSubmit(save: () => false | Promise<unknown>, onSaved: () => void) {
  const isSavingRef = useRef(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function submit(): void {
    if (isSavingRef.current) return;
    const result = save();
    setHasSubmitted(result === false);
    if (result === false) return;
    isSavingRef.current = true;
    void result
      .then((isSaved) => isSaved && onSaved())
      // Released a frame later, when React has removed or cleared the saved form.
      .finally(() => requestAnimationFrame(() => (isSavingRef.current = false)));
  }

  /** `hasSubmitted` is true after an attempt with invalid input, when errors should show. */
  return { submit, hasSubmitted };
}
