import { useIsFocused } from '@react-navigation/native';
import { Platform } from 'react-native';
import { useShortcut } from '../keyboard/use-shortcut.ts';
import { useDismissKey } from './modality';

/** Ends a screen's mode on Android's back button or Escape. A sheet that opens later closes first. */
export function useCancelKey(onCancel: () => void): void {
  const isFocused = useIsFocused();
  useDismissKey(Platform.OS === 'android' && isFocused, onCancel);
  useShortcut('Escape', onCancel);
}
