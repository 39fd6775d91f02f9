import { useState } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeWorlds } from '../../data/store/queries/worlds.ts';
import { useTranslation } from '../../i18n/index.ts';
import type { MonitoringConsent } from '../../platform/monitoring/monitor.ts';
import { useObservableValue } from '../../platform/observable-value.ts';
import { ConfirmDialog, SwitchRow } from '../../ui/index.ts';
import { reportWriteFailure } from '../save/use-dispatch.ts';

function saveAnswer(consent: MonitoringConsent, isAllowed: boolean): void {
  try {
    consent.saveAnswer(isAllowed);
  } catch (error) {
    reportWriteFailure(error);
  }
}

/** Asks once, at the first launch that finds a world, so that a newcomer is not interrupted. */
export function MonitoringPrompt({ consent }: { consent: MonitoringConsent }) {
  const { t } = useTranslation('settings');
  const worlds = useQuery(observeWorlds);
  const [isOpen, setIsOpen] = useState(
    () => consent.isAllowed.getValue() === null && Boolean(worlds?.length),
  );
  if (!isOpen) return null;
  return (
    <ConfirmDialog
      title={t('monitoring.question')}
      message={t('monitoring.explanation')}
      confirmLabel={t('monitoring.allow')}
      cancelLabel={t('monitoring.decline')}
      onConfirm={() => saveAnswer(consent, true)}
      onClose={() => {
        setIsOpen(false);
        saveAnswer(consent, false);
      }}
    />
  );
}

export function MonitoringSwitch({ consent }: { consent: MonitoringConsent }) {
  const { t } = useTranslation('settings');
  return (
    <SwitchRow
      title={t('monitoring.title')}
      subtitle={t('monitoring.hint')}
      isChecked={useObservableValue(consent.isAllowed) === true}
      onChange={(isAllowed) => saveAnswer(consent, isAllowed)}
    />
  );
}
