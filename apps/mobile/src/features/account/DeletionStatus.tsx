import CloudDownload from 'lucide-react-native/icons/cloud-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { ConfirmDialog, Notice, spacing } from '../../ui/index.ts';
import { NoticeActions } from './NoticeActions.tsx';
import type { useAccountDeletion } from './use-account-deletion.ts';

/** Says how far Delete account got, and offers the ways on from there. */
export function DeletionStatus({ deletion }: { deletion: ReturnType<typeof useAccountDeletion> }) {
  const { t } = useTranslation(['sharing', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const { startDeletion, cancelDeletion, failedStep = 'request', errorMessage } = deletion;

  if (cancelDeletion) {
    return (
      <Notice icon={CloudDownload} message={t('deletion.downloading')} style={styles.notice}>
        <NoticeActions actions={[{ label: t('common:cancel'), onPress: cancelDeletion }]} />
      </Notice>
    );
  }
  if (!errorMessage) return null;
  const isBeforeRequest = failedStep === 'download';
  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title={t(`deletion.${failedStep}.title`)}
      message={`${t(`deletion.${failedStep}.message`)} ${errorMessage}`}
      style={styles.notice}
    >
      <NoticeActions
        actions={[
          { label: t('common:retry'), onPress: deletion.retryDeletion },
          isBeforeRequest && { label: t('common:cancel'), onPress: deletion.clearError },
          isBeforeRequest && { label: t('deletion.force'), onPress: () => setIsConfirming(true) },
        ]}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('deletion.forceTitle')}
          message={t('deletion.forceMessage')}
          confirmLabel={t('account.delete')}
          onConfirm={() => startDeletion({ skipDownload: true })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.sm } });
