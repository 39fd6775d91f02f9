import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from './tokens.ts';

function subscribeToDimensions(listener: () => void) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

function isWindowWide() {
  return Dimensions.get('window').width >= sizes.wideBreakpoint;
}

/** Re-renders only when the window crosses `sizes.wideBreakpoint`. */
export function useIsWide(): boolean {
  return useSyncExternalStore(subscribeToDimensions, isWindowWide);
}
