import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { StyleProp, ViewStyle } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeDownloadingWorldIds } from '../../data/sync/replica/queries.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Notice } from '../../ui/index.ts';
import { useSyncState } from '../account/sharing-context.ts';
import { SyncFailureNotice } from './SyncFailureNotice.tsx';

/** Accounts for the shared worlds that have no card yet. */
export function DownloadNotice({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('sharing');
  const worldIds = useQuery(observeDownloadingWorldIds) ?? [];
  const state = useSyncState();
  if (!state?.account || state.isSessionEnded) return null;

  const results = worldIds.map((worldId) => state.worldResults[worldId] ?? 'succeeded');
  // Being offline is no failure while no world is known to be missing.
  if (state.discoveryResult && state.discoveryResult !== 'unreachable') {
    results.push(state.discoveryResult);
  }
  const failure = results.find((result) => result !== 'succeeded');
  const count = worldIds.length;
  if (failure) {
    const title = count > 0 ? t('downloads.failed', { count }) : t('downloads.discoveryFailed');
    return <SyncFailureNotice title={title} failure={failure} style={style} />;
  }
  if (count === 0) return null;
  return <Notice icon={CloudDownload} message={t('downloads.running', { count })} style={style} />;
}
