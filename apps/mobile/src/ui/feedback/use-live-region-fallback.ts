import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announceMessage } from './announce';

/** VoiceOver has no live regions, so on iOS this speaks `message` whenever it changes. */
export function useLiveRegionFallback(message: string | null | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') announceMessage(message);
  }, [message]);
}
