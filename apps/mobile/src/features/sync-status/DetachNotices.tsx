import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DetachNotice, DetachReason } from '../../data/store/database/rows.ts';
import type { Transaction } from '../../data/store/database/transaction.ts';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { stageWorldPurge } from '../../data/store/purge.ts';
import { observeDetachNotices } from '../../data/sync/replica/queries.ts';
import { useTranslation } from '../../i18n/index.ts';
import { ConfirmDialog, Notice, showToast, spacing } from '../../ui/index.ts';
import { NoticeActions } from '../account/NoticeActions.tsx';
import { DownloadNotice } from './DownloadNotice.tsx';

const UPLOAD_REASONS: DetachReason[] = ['uploadRefused', 'uploadCancelled', 'worldLimit'];

function DetachNoticeCard({ notice }: { notice: DetachNotice }) {
  const { t } = useTranslation(['sharing', 'store']);
  const store = useStore();
  const world = useWorld(notice.worldId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!world || world.shared) return null;

  function writeChange(stageChange: (transaction: Transaction) => unknown): void {
    store
      .write(stageChange)
      .catch(() => showToast({ message: t('store:writeFailed'), tone: 'error' }));
  }

  const dismissNotice = () =>
    writeChange((transaction) => transaction.deleteRow('detachNotices', notice.id));
  const wasNeverShared = UPLOAD_REASONS.includes(notice.reason);
  // Otherwise this is the player's own world, which no notice should offer to delete.
  const isCopy = !wasNeverShared && notice.reason !== 'sharingStopped';
  const wasRequested = notice.reason === 'sharingStopped' || notice.reason === 'uploadCancelled';
  const outcome = t(isCopy ? 'detached.copyKept' : 'detached.worldKept');

  return (
    <Notice
      tone={wasRequested ? 'neutral' : 'warning'}
      icon={CloudOff}
      title={t(wasNeverShared ? 'detached.notSharedTitle' : 'detached.title', { name: world.name })}
      message={`${t(`detached.reasons.${notice.reason}`)} ${outcome}`}
      style={styles.notice}
    >
      <NoticeActions
        actions={[
          { label: t(isCopy ? 'detached.keep' : 'detached.dismiss'), onPress: dismissNotice },
          isCopy && { label: t('detached.delete'), onPress: () => setIsConfirming(true) },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('detached.deleteTitle', { name: world.name })}
          message={t('detached.deleteMessage')}
          confirmLabel={t('detached.delete')}
          onConfirm={() => writeChange((transaction) => stageWorldPurge(transaction, world.id))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

/** Says which shared worlds have not arrived, and why each formerly shared one is now local. */
export function DetachNotices() {
  const notices = useQuery(observeDetachNotices);
  return (
    <>
      <DownloadNotice style={styles.notice} />
      {notices?.map((notice) => (
        <DetachNoticeCard key={notice.id} notice={notice} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
