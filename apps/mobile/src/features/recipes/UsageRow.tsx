import { useTranslation } from '../../i18n/index.ts';
import type { RowPosition } from '../../ui/index.ts';
import type { UsageEntry } from './entries.ts';
import type { RecipeView } from './recipe-view.ts';
import { ResourceRow } from './ResourceRow.tsx';

interface UsageRowProps {
  view: RecipeView;
  entry: UsageEntry;
  position: RowPosition;
}

export function UsageRow({ view, entry, position }: UsageRowProps) {
  const { t } = useTranslation('itemDetail');
  const { translateName, formatAmount } = view.labels;
  const { recipe, inputId, amount, isKept } = entry;
  const [product] = recipe.outputs;
  if (!product) return null;
  return (
    <ResourceRow
      hasChevron
      view={view}
      resourceId={product.resourceId}
      position={position}
      details={[
        product.variant && translateName(product.variant),
        translateName(recipe.process),
        isKept ? t('use.kept') : t('use.takes', { amount: formatAmount(inputId, amount) }),
      ]}
      onPress={() => view.openResource(product.resourceId, recipe.id)}
    />
  );
}
