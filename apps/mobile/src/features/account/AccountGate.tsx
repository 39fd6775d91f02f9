import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { Button, EmptyState, LoadingState, Notice, TextField } from '../../ui/index.ts';
import { PromptCard } from './PromptCard.tsx';
import { useAccount, useIsOnline, useIsSharingAvailable, useSyncState } from './sharing-context.ts';
import { SignInButton } from './SignInButton.tsx';
import { useDisplayNameForm } from './use-display-name-form.ts';

interface AccountGateProps {
  signInTitle: string;
  signInMessage: string;
  children: ReactNode;
}

/** Apple sends a name only with the first sign-in, and the player may withhold it. */
function NamePrompt() {
  const { t } = useTranslation('sharing');
  const form = useDisplayNameForm('');
  return (
    <PromptCard icon={UserPen} title={t('name.promptTitle')} message={t('name.hint')}>
      <TextField {...form.fieldProps} />
      <Button label={t('name.continue')} {...form.buttonProps} />
    </PromptCard>
  );
}

function AccountStep({ signInTitle, signInMessage, children }: AccountGateProps) {
  const { t } = useTranslation('sharing');
  const account = useAccount();
  const isSessionEnded = useSyncState()?.isSessionEnded;
  if (account === undefined) return <LoadingState />;
  if (account === null || isSessionEnded) {
    return (
      <PromptCard
        icon={Users}
        title={account ? t('signIn.endedTitle') : signInTitle}
        message={account ? t('signIn.endedMessage') : signInMessage}
      >
        <SignInButton />
      </PromptCard>
    );
  }
  return account.displayName === '' ? <NamePrompt /> : children;
}

/** Renders `children` once a player with a name is signed in, and leads there until then. */
export function AccountGate(props: AccountGateProps) {
  const { t } = useTranslation('sharing');
  const isOnline = useIsOnline();
  if (!useIsSharingAvailable()) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('unavailable.title')}
        message={t('unavailable.message')}
      />
    );
  }
  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon={WifiOff}
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      <AccountStep {...props} />
    </>
  );
}
