import type { ItemAvailability } from '@village-planner/catalog/items';
import { useTranslation } from '../../i18n/index.ts';
import { Badge } from '../../ui/index.ts';

export function AvailabilityBadge({ availability }: { availability: ItemAvailability }) {
  const { t } = useTranslation('lists');
  if (availability === 'available') return null;
  return (
    <Badge
      tone={availability === 'custom' ? 'neutral' : 'warning'}
      label={t(`availability.${availability}`)}
    />
  );
}
