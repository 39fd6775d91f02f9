import { useEffect, useEffectEvent } from 'react';
import type { KeyListener, KeyPress } from './key-press.ts';

function getKeyName({ key, ctrlKey, metaKey, shiftKey }: KeyboardEvent): string {
  const name = key.length === 1 ? key.toLowerCase() : key;
  if (!ctrlKey && !metaKey) return name;
  return shiftKey ? `Ctrl+Shift+${name}` : `Ctrl+${name}`;
}

function getTargetKind(element: HTMLElement): KeyPress['target'] {
  if (element.matches('[role="searchbox"]')) return 'search';
  if (element.matches('input, textarea')) return 'input';
  return element.matches('button, a, [tabindex="0"]') ? 'control' : 'none';
}

export function useKeyListener(listener: KeyListener): void {
  const handleKeyDown = useEffectEvent((event: Event) => {
    // Autofill dispatches `keydown` events that have no key.
    if (!(event instanceof KeyboardEvent) || event.altKey || event.isComposing) return;
    const element = event.target as HTMLElement;
    const isHandled = listener({
      key: getKeyName(event),
      target: getTargetKind(element),
      isRepeat: event.repeat,
      blurTarget: () => element.blur(),
    });
    if (!isHandled) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  });

  useEffect(() => {
    // Captured, because react-native-web's inputs stop the propagation of key events.
    window.addEventListener('keydown', handleKeyDown, true);
    return () => window.removeEventListener('keydown', handleKeyDown, true);
  }, []);
}
