import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { AccountGate } from '../../features/account/AccountGate.tsx';
import { PromptCard } from '../../features/account/PromptCard.tsx';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { parseInviteFragment } from '../../features/share/invite-text.ts';
import { JoinForm } from '../../features/share/JoinForm.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { getPageFragment } from '../../platform/page-fragment';
import { Header, Screen, ScreenScrollView } from '../../ui/index.ts';

function Invitation({ code, fragment }: { code?: string; fragment?: string }) {
  const { t } = useTranslation('sharing');
  const [details] = useState(() =>
    code ? parseInviteFragment(fragment ?? getPageFragment()) : null,
  );
  const title =
    details &&
    t(details.senderName ? 'join.invitedBy' : 'join.invited', {
      name: details.worldName,
      sender: details.senderName ?? '',
    });
  return (
    <AccountGate
      signInTitle={title ?? t('join.signInTitle')}
      signInMessage={t(details ? 'join.invitedMessage' : 'join.signInMessage')}
    >
      <PromptCard
        icon={Ticket}
        title={title ?? t('join.promptTitle')}
        message={t('join.promptMessage')}
      >
        <JoinForm isPrimary initialCode={code} initialWorldName={details?.worldName} />
      </PromptCard>
    </AccountGate>
  );
}

/** A link fills in the code, but joining takes a tap, because it shows the player's name to others. */
export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { t } = useTranslation('sharing');
  const { code, fragment } = route.params ?? {};
  return (
    <Screen>
      <Header title={t('join.title')} />
      <ScreenScrollView>
        <Invitation key={[code, fragment].join('#')} code={code} fragment={fragment} />
      </ScreenScrollView>
    </Screen>
  );
}
