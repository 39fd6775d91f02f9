import type { PlaceId } from '@village-planner/catalog/sources';
import { useSourceBook } from '../../data/catalog/sources.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useSourceLabels } from '../sources/use-source-labels.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';

/** Where the plan's raw materials come from. A world's own farm overrides the catalog. */
export function useMaterialSources() {
  const { t } = useTranslation(['plan', 'lists']);
  const { world, catalog } = usePlanScreen();
  const { farmedItemIds } = usePlan().graph.settings.choices;
  const sourceBook = useSourceBook(world);
  const { getSourceLine, getPlaceName } = useSourceLabels(sourceBook);

  function getSourceText(itemId: string): string {
    if (farmedItemIds.has(itemId)) return t('fromFarm');
    const availability = catalog.getAvailability(itemId, world);
    return availability === 'available'
      ? (getSourceLine(itemId) ?? '')
      : t(`lists:availability.${availability}`);
  }

  const getPlace = (itemId: string): PlaceId =>
    farmedItemIds.has(itemId) ? 'farms' : (sourceBook?.getPlace(itemId) ?? 'other');

  return { isLoaded: sourceBook !== undefined, getSourceText, getPlace, getPlaceName };
}
