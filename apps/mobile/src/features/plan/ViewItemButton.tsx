import { useTranslation } from '../../i18n/index.ts';
import { Button } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { usePlanScreen } from './plan-context.ts';

/** Opens an item's page. Absent for a resource that has none. */
export function ViewItemButton({ resourceId }: { resourceId: string }) {
  const { t } = useTranslation('plan');
  const navigation = useAppNavigation();
  const { world, catalog } = usePlanScreen();
  if (!catalog.findItem(resourceId)) return null;
  return (
    <Button
      variant="outline"
      label={t('choice.viewItem')}
      onPress={() => navigation.push('ItemDetail', { itemId: resourceId, worldId: world.id })}
    />
  );
}
