import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DetachNotice } from '../../data/store/database/rows.ts';
import type { Transaction } from '../../data/store/database/transaction.ts';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { stageWorldPurge } from '../../data/store/purge.ts';
import { observeDetachNotices } from '../../data/sync/replica/queries.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, ConfirmDialog, Notice, showToast, spacing } from '../../ui/index.ts';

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

  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t('detached.title', { name: world.name })}
      message={`${t(`detached.reasons.${notice.reason}`)} ${t('detached.copyKept')}`}
      style={styles.notice}
    >
      <View style={styles.buttons}>
        <Button
          variant="outline"
          size="compact"
          label={t('detached.keep')}
          onPress={() =>
            writeChange((transaction) => transaction.deleteRow('detachNotices', notice.id))
          }
        />
        <Button
          variant="outline"
          size="compact"
          label={t('detached.delete')}
          onPress={() => setIsConfirming(true)}
        />
      </View>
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

/** Says why each formerly shared world is now a local one, until the player keeps or deletes it. */
export function DetachNotices() {
  const notices = useQuery(observeDetachNotices);
  return notices?.map((notice) => <DetachNoticeCard key={notice.id} notice={notice} />);
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
