import { useTranslation } from '../../i18n/index.ts';
import { Header, Screen } from '../../ui/index.ts';

export function CatalogScreen() {
  const { t } = useTranslation('common');
  return (
    <Screen>
      <Header variant="large" title={t('tabs.catalog')} />
    </Screen>
  );
}
