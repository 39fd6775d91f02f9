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
  const { sharing, monitor, privacyUrl } = useServices();
  if (!sharing && !monitor.consent && !privacyUrl) return null;
  return (
    <>
      <SectionLabel>{t('legal.title')}</SectionLabel>
      <RowGroup>
        {monitor.consent && <MonitoringSwitch consent={monitor.consent} />}
        {sharing && <PageRows />}
        {!sharing && privacyUrl ? <LinkRow title={t('legal.privacy')} url={privacyUrl} /> : null}
      </RowGroup>
    </>
  );
}
