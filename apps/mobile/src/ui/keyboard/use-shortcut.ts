import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import type { KeyListener } from '../../platform/key-press.ts';
import { useKeyListener } from '../../platform/use-key-listener';
import { openSheetIds } from '../primitives/sheet-context.ts';

/** Calls `listener` only while the caller's screen is focused and no sheet is open. */
export function useScreenKeyListener(listener: KeyListener): void {
  const navigation = use(NavigationContext);
  useKeyListener((press) => {
    const isCovered = navigation?.isFocused() === false || openSheetIds.getValue().length > 0;
    return !isCovered && listener(press);
  });
}

/** Calls `onPress` for `key` ("h", "?", "Ctrl+z"), except while a text input has the focus. */
export function useShortcut(key: string, onPress: (() => void) | undefined): void {
  useScreenKeyListener((press) => {
    const isTyping = press.target === 'input' || press.target === 'search';
    if (!onPress || press.key !== key || isTyping) return false;
    if (!press.isRepeat) onPress();
    return true;
  });
}
