import type { Account } from '@village-planner/domain/wire';
import Copy from 'lucide-react-native/icons/copy';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeOrphanedCopyCount } from '../../data/sync/replica/queries.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  Button,
  Card,
  ConfirmDialog,
  LoadingState,
  MemberAvatar,
  Row,
  RowGroup,
  SectionLabel,
  Sheet,
  spacing,
  Text,
  TextField,
} from '../../ui/index.ts';
import { ActionError } from './ActionError.tsx';
import { DeletionStatus } from './DeletionStatus.tsx';
import {
  useAccount,
  useIsSharingAvailable,
  useSyncEngine,
  useSyncState,
} from './sharing-context.ts';
import { SignInButton } from './SignInButton.tsx';
import { useAccountDeletion } from './use-account-deletion.ts';
import { useAdoptCopies } from './use-adopt-copies.ts';
import { useDisplayNameForm } from './use-display-name-form.ts';
import { useServerAction } from './use-server-action.ts';

function SignInCard({ title, message }: { title: string; message: string }) {
  return (
    <Card style={styles.signInCard}>
      <Text variant="headline">{title}</Text>
      <Text color="muted">{message}</Text>
      <SignInButton />
    </Card>
  );
}

function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const { t } = useTranslation(['sharing', 'common']);
  const form = useDisplayNameForm(displayName, onClose);
  return (
    <Sheet
      title={t('name.sheetTitle')}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} {...form.buttonProps} />}
    >
      <TextField autoFocus hint={t('name.hint')} {...form.fieldProps} />
    </Sheet>
  );
}

function SignedInAccount({ account }: { account: Account }) {
  const { t } = useTranslation(['sharing', 'store']);
  const { accounts } = useSyncEngine();
  const isSessionEnded = useSyncState()?.isSessionEnded;
  const signOut = useServerAction();
  const deletion = useAccountDeletion();
  const adoptCopies = useAdoptCopies();
  const orphanedCopyCount = useQuery(observeOrphanedCopyCount) ?? 0;
  const [openSheet, setOpenSheet] = useState<'name' | 'delete' | { unsentCount: number }>();
  const closeSheet = () => setOpenSheet(undefined);
  const name = account.displayName || t('store:unnamedMember');

  async function flushAndSignOut() {
    const unsentCount = await accounts.flushChanges();
    if (unsentCount > 0) setOpenSheet({ unsentCount });
    else await accounts.signOut();
  }

  return (
    <>
      {isSessionEnded && (
        <SignInCard title={t('signIn.endedTitle')} message={t('signIn.endedMessage')} />
      )}
      <RowGroup>
        {!isSessionEnded && (
          <Row
            hasChevron
            title={name}
            subtitle={t('account.signedIn')}
            leading={<MemberAvatar name={name} />}
            onPress={() => setOpenSheet('name')}
          />
        )}
        {orphanedCopyCount > 0 && (
          <Row
            icon={Copy}
            title={t('copies.adopt')}
            subtitle={t('copies.orphaned', { count: orphanedCopyCount })}
            onPress={adoptCopies}
          />
        )}
        <Row
          icon={LogOut}
          title={t('account.signOut')}
          subtitle={signOut.isPending ? t('account.sendingChanges') : undefined}
          onPress={() => signOut.runAction(flushAndSignOut)}
        />
        {!isSessionEnded && (
          <Row
            isDestructive
            icon={UserX}
            title={t('account.delete')}
            subtitle={
              deletion.isPending && !deletion.cancelDeletion ? t('account.deleting') : undefined
            }
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </RowGroup>
      <ActionError message={signOut.errorMessage} />
      <DeletionStatus deletion={deletion} />

      {openSheet === 'name' && <NameSheet displayName={account.displayName} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.delete')}
          onConfirm={() => deletion.startDeletion()}
          onClose={closeSheet}
        />
      )}
      {typeof openSheet === 'object' && (
        <ConfirmDialog
          title={t('account.unsentTitle', { count: openSheet.unsentCount })}
          message={t('account.unsentMessage', { count: openSheet.unsentCount })}
          confirmLabel={t('account.signOutAnyway')}
          cancelLabel={t('account.staySignedIn')}
          onConfirm={() => signOut.runAction(() => accounts.signOut())}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

/** The Account section of Settings. */
export function AccountSection() {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  if (!useIsSharingAvailable()) return null;
  return (
    <>
      <SectionLabel>{t('account.title')}</SectionLabel>
      {account === undefined && (
        <Card>
          <LoadingState />
        </Card>
      )}
      {account === null && (
        <SignInCard title={t('account.signedOut')} message={t('account.signedOutMessage')} />
      )}
      {account && <SignedInAccount account={account} />}
    </>
  );
}

const styles = StyleSheet.create({ signInCard: { marginBottom: spacing.sm } });
