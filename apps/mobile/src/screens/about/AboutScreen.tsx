import {
  BASE_PACK_ID,
  GAME_RELEASES,
  getDisplayName,
  PACKS,
  type Pack,
} from '@village-planner/catalog/items';
import { LinkRow } from '../../features/legal/links.tsx';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { joinDetails, useLanguage, useTranslation } from '../../i18n/index.ts';
import {
  Card,
  Header,
  Heading,
  Row,
  RowGroup,
  Screen,
  ScreenScrollView,
  SectionLabel,
  Text,
} from '../../ui/index.ts';

function PackCreditRow({ pack }: { pack: Pack }) {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const { credit } = pack;
  const versions =
    pack.id === BASE_PACK_ID
      ? `${GAME_RELEASES[0]} – ${GAME_RELEASES.at(-1)}`
      : pack.versions.map(({ modVersion }) => modVersion).join(', ');
  const terms = joinDetails(versions, credit.license ?? t('about.ownTerms'));
  return (
    <LinkRow
      title={getDisplayName(pack, language)}
      subtitle={`${t('about.authors', { author: credit.author })}\n${terms}`}
      url={credit.url}
    />
  );
}

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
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
        <SectionLabel>{t('about.software')}</SectionLabel>
        <Row
          hasChevron
          position="only"
          title={t('about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
