import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

const KEY_OFFSETS: Readonly<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

/** In a browser, calls `onArrowKey` with -1 for the left arrow key and 1 for the right. */
export function useArrowKeys(onArrowKey: (offset: number) => void): void {
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const offset = KEY_OFFSETS[event.key];
    const hasModifier = event.altKey || event.ctrlKey || event.metaKey || event.shiftKey;
    if (!offset || hasModifier || document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    onArrowKey(offset);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return undefined;
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [isFocused]);
}
