import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSettings } from '../../data/store/hooks/use-rows.ts';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while it is visible, if the player has asked for that. */
export function KeepAwake() {
  const isEnabled = useSettings().keepAwake;
  const isFocused = useIsFocused();
  // A browser releases the lock when its tab is hidden, so it is taken again on each return.
  const isAppActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  return isEnabled && isFocused && isAppActive ? <WakeLock /> : null;
}
