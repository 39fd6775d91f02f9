import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { StyleProp, ViewStyle } from 'react-native';
import type { FailureKind } from '../../data/sync/errors.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Notice } from '../../ui/index.ts';
import { NoticeActions } from '../account/NoticeActions.tsx';
import { useSyncEngine } from '../account/sharing-context.ts';
import { useServerAction } from '../account/use-server-action.ts';

interface SyncFailureNoticeProps {
  title: string;
  failure: FailureKind;
  /** The world to retry. Without it, all of the account's worlds are retried. */
  worldId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Names a failure that the engine keeps retrying, and lets the player retry at once. */
export function SyncFailureNotice({ title, failure, worldId, style }: SyncFailureNoticeProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const { accounts, worlds } = useSyncEngine();
  const { runAction, isPending } = useServerAction();
  const retrySync = () => (worldId ? worlds.syncWorld(worldId) : accounts.downloadAllWorlds());
  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title={title}
      message={t(`errors.${failure}`)}
      style={style}
    >
      <NoticeActions
        actions={[
          { label: t('common:retry'), isLoading: isPending, onPress: () => runAction(retrySync) },
        ]}
      />
    </Notice>
  );
}
