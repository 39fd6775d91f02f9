import type { RecipeBook } from '@village-planner/catalog/recipes';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Icon, ItemSlot, type ItemSlotProps } from '../../ui/index.ts';

const SUBSTANCE_ICONS = Object.entries({
  fluid: Droplet,
  chemical: FlaskConical,
  energy: Sparkles,
});

interface ResourceSlotProps extends Omit<ItemSlotProps, 'itemId' | 'children'> {
  /** Lets a fluid show its bucket. */
  book?: RecipeBook;
  resourceId: string;
}

/** An `ItemSlot` that also shows fluids, chemicals and energy. */
export function ResourceSlot({ book, resourceId, ...slotProps }: ResourceSlotProps) {
  const substanceIcon = SUBSTANCE_ICONS.find(([kind]) => resourceId.startsWith(`${kind}/`))?.[1];
  const itemId = substanceIcon
    ? (book?.getSubstance(resourceId)?.bucketItemId ?? null)
    : resourceId;
  return (
    <ItemSlot itemId={itemId} {...slotProps}>
      {substanceIcon && <Icon icon={substanceIcon} />}
    </ItemSlot>
  );
}
