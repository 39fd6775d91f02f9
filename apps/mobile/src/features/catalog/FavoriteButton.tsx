import Star from 'lucide-react-native/icons/star';
import { useItemName } from '../../catalog/items.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useIsFavorite } from '../../store/hooks.ts';
import { toggleFavorite } from '../../store/queries/device.ts';
import { reportWriteFailure } from '../../store/use-dispatch.ts';
import { useStore } from '../../store/use-query.ts';
import { IconButton, playHaptic } from '../../ui/index.ts';

interface FavoriteButtonProps {
  itemId: string;
  onUnstarred?: (itemId: string) => void;
}

export function FavoriteButton({ itemId, onUnstarred }: FavoriteButtonProps) {
  const { t } = useTranslation('catalog');
  const store = useStore();
  const name = useItemName(itemId);
  const isFavorite = useIsFavorite(itemId);

  async function toggleStar() {
    playHaptic('tap');
    await toggleFavorite(store, itemId);
    if (isFavorite) onUnstarred?.(itemId);
  }

  return (
    <IconButton
      icon={Star}
      color={isFavorite ? 'warning' : 'muted'}
      fill={isFavorite ? 'star' : undefined}
      label={isFavorite ? t('removeFavorite', { name }) : t('addFavorite', { name })}
      onPress={() => void toggleStar().catch(reportWriteFailure)}
    />
  );
}
