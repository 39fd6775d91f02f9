import { canRestoreEvent, type ActivityEvent, type List } from '@village-planner/domain';
import { useTranslation } from '../../i18n/index.ts';
import { Button } from '../../ui/index.ts';
import { useSaveChange } from '../undo/use-save-change.ts';

/** What a deleted list held can be restored only after the list itself. */
export function isRestorable(event: ActivityEvent, list: List | null | undefined): boolean {
  return canRestoreEvent(event) && list?.deleted === (event.type === 'listDeleted');
}

export function RestoreButton({ event, subject }: { event: ActivityEvent; subject: string }) {
  const { t } = useTranslation('activity');
  const saveChange = useSaveChange(event.worldId);
  const { previousTarget } = event.details;
  const description =
    previousTarget === undefined
      ? t('restored', { subject })
      : t('restoredTarget', { itemName: subject, amount: previousTarget });
  return (
    <Button
      variant="plain"
      size="compact"
      label={t('restore')}
      aria-label={`${t('restore')}, ${subject}`}
      onPress={() =>
        void saveChange({ ops: [{ kind: 'restore', args: { eventId: event.id } }], description })
      }
    />
  );
}
