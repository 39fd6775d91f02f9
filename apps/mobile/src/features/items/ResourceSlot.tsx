import type { RecipeBook } from '@village-planner/catalog/recipes';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Icon, ItemSlot, type ItemSlotProps } from '../../ui/index.ts';

const SUBSTANCE_ICONS = { fluid: Droplet, chemical: FlaskConical, energy: Sparkles };

interface ResourceSlotProps extends Omit<ItemSlotProps, 'itemId' | 'children'> {
  book: RecipeBook | undefined;
  resourceId: string;
}

/** An `ItemSlot` that also shows fluids, chemicals and energy. */
export function ResourceSlot({ book, resourceId, ...slotProps }: ResourceSlotProps) {
  const substance = book?.getSubstance(resourceId);
  return (
    <ItemSlot itemId={substance ? substance.bucketItemId : resourceId} {...slotProps}>
      {substance && <Icon icon={SUBSTANCE_ICONS[substance.kind]} />}
    </ItemSlot>
  );
}
