import { useTranslation } from '../../i18n/index.ts';
import { Header, Screen } from '../../ui/index.ts';

export function FavoritesScreen() {
  const { t } = useTranslation('common');
  return (
    <Screen>
      <Header variant="large" title={t('tabs.favorites')} />
    </Screen>
  );
}
