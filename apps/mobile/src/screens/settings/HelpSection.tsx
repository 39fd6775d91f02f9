import { useServices } from '../../data/services.ts';
import { LinkRow, usePageUrl } from '../../features/legal/links.tsx';
import { MonitoringSwitch } from '../../features/legal/MonitoringConsent.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { RowGroup, SectionLabel } from '../../ui/index.ts';

function PageRows() {
  const { t } = useTranslation('settings');
  const getPageUrl = usePageUrl();
  return (['support', 'privacy', 'terms', 'delete-account'] as const).map((page) => (
    <LinkRow key={page} title={t(`legal.${page}`)} url={getPageUrl(page)} />
  ));
}

export function HelpSection() {
  const { t } = useTranslation('settings');
  const { sharing, monitor } = useServices();
  if (!sharing && !monitor.consent) return null;
  return (
    <>
      <SectionLabel>{t('legal.title')}</SectionLabel>
      <RowGroup>
        {monitor.consent && <MonitoringSwitch consent={monitor.consent} />}
        {sharing && <PageRows />}
      </RowGroup>
    </>
  );
}
