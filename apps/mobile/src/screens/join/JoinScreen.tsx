import Ticket from 'lucide-react-native/icons/ticket';
import { AccountGate } from '../../features/account/AccountGate.tsx';
import { PromptCard } from '../../features/account/PromptCard.tsx';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { JoinForm } from '../../features/share/JoinForm.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { Header, Screen, ScreenScrollView } from '../../ui/index.ts';

/** A link fills in the code, but joining takes a tap, because it shows the player's name to others. */
export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { t } = useTranslation('sharing');
  const code = route.params?.code;
  return (
    <Screen>
      <Header title={t('join.title')} />
      <ScreenScrollView>
        <AccountGate signInTitle={t('join.signInTitle')} signInMessage={t('join.signInMessage')}>
          <PromptCard icon={Ticket} title={t('join.promptTitle')} message={t('join.promptMessage')}>
            <JoinForm key={code} isPrimary initialCode={code} />
          </PromptCard>
        </AccountGate>
      </ScreenScrollView>
    </Screen>
  );
}
