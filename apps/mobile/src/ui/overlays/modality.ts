import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, type ViewProps, type ViewStyle } from 'react-native';
import { announceMessage } from '../feedback/announce';

/** Props that take a layer out of reach while a sheet covers it. */
export function useLayerProps(isCovered: boolean): ViewProps {
  // A flattened view would move its native children each time that it is hidden.
  return { collapsable: false, 'aria-hidden': isCovered };
}

/** Props that name a dialog and move the player's attention to it. */
export function useDialogProps(label: string): ViewProps {
  // The keyboard of an input underneath would otherwise cover the dialog.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => announceMessage(label), [label]);
  return {};
}

/** Calls `onDismiss` for Android's back button, which then does not leave the screen. */
export function useDismissKey(isEnabled: boolean, onDismiss: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, [isEnabled]);
}

/** On a phone, the sheet library avoids the keyboard itself. */
export function useVisibleFrame(): ViewStyle | undefined {
  return undefined;
}
