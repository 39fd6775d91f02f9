import { File, Paths } from 'expo-file-system';
import { createObservableValue } from '../observable-value.ts';
import { createEmbraceMonitor } from './embrace-monitor.ts';
import { DISABLED_MONITOR, type Monitor, type MonitoringConsent } from './monitor.ts';

/** The answer is an empty file, which plugins/with-embrace.ts looks for before JavaScript runs. */
function loadConsent(): MonitoringConsent {
  const allowedFile = new File(Paths.document, 'monitoring-allowed');
  const askedFile = new File(Paths.document, 'monitoring-asked');
  const isAllowed = createObservableValue(askedFile.exists ? allowedFile.exists : null);
  return {
    isAllowed,
    saveAnswer(answer) {
      if (answer) allowedFile.create({ overwrite: true });
      else if (allowedFile.exists) allowedFile.delete();
      askedFile.create({ overwrite: true });
      isAllowed.setValue(answer);
    },
  };
}

/** Reports to Embrace if the build has an `embraceAppId` and the player has allowed it. */
export function startMonitor(embraceAppId: string | undefined): Monitor {
  if (!embraceAppId) return DISABLED_MONITOR;
  const consent = loadConsent();
  const isAllowed = () => consent.isAllowed.getValue() === true;
  // Consent counts from the next launch: an SDK that JavaScript starts captures taps and URLs on iOS.
  if (!isAllowed()) return { ...DISABLED_MONITOR, consent };
  const loadSdk = () => import('@embrace-io/react-native');
  return { ...createEmbraceMonitor({ loadSdk, isAllowed, errorUtils: ErrorUtils }), consent };
}
