import { getDisplayName, PACKS, type Pack } from '@village-planner/catalog/items';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking } from 'react-native';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Card,
  Header,
  Heading,
  Icon,
  Row,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionLabel,
  showToast,
  Text,
} from '../../ui/index.ts';
import { PACK_CREDITS } from './pack-credits.ts';

function PackCreditRow({ pack }: { pack: Pack }) {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const credit = PACK_CREDITS[pack.id];
  if (!credit) return null;

  const versions = pack.versions.map(({ modVersion }) => modVersion).join(', ');
  const terms = joinDetails(versions, credit.license ?? t('about.ownTerms'));
  const reportFailure = () => showToast({ tone: 'error', message: t('about.linkFailed') });
  return (
    <Row
      title={getDisplayName(pack, language)}
      subtitle={`${t('about.authors', { author: credit.author })}\n${terms}`}
      trailing={<Icon icon={ExternalLink} size={18} color="muted" />}
      onPress={() => void Linking.openURL(credit.url).catch(reportFailure)}
    />
  );
}

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen>
      <Header title={t('about.title')} />
      <ScreenScrollView>
        <Card>
          <Heading>{t('common:appName')}</Heading>
          <Text>{t('disclaimer')}</Text>
          <Text color="muted">{t('about.scope')}</Text>
        </Card>
        <SectionLabel>{t('about.packs')}</SectionLabel>
        <RowGroup>
          {PACKS.map((pack) => (
            <PackCreditRow key={pack.id} pack={pack} />
          ))}
        </RowGroup>
        <SectionLabel>{t('about.artAndTranslations')}</SectionLabel>
        <Card>
          <Text>{t('about.art')}</Text>
          <Text>{t('about.translations')}</Text>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
