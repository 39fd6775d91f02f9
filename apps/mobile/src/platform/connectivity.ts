import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google address. The app's own requests show what is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

let isOnline = true;

/** A hint: true until the system reports otherwise to a subscriber. */
export function getIsOnline(): boolean {
  return isOnline;
}

/** Also reports a switch between Wi-Fi and mobile data, which breaks open connections. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  let previousNetwork: string | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    isOnline = isConnected !== false;
    const network = isOnline ? type : 'offline';
    if (network !== previousNetwork) listener(isOnline);
    previousNetwork = network;
  });
}
