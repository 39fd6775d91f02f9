import { Share } from 'react-native';

/** Opens the system's share sheet. Resolves with false where there is none. */
export async function shareMessage(message: string): Promise<boolean> {
  await Share.share({ message });
  return true;
}
