import Star from 'lucide-react-native/icons/star';
import { useItemName } from '../../data/catalog/items.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useIsFavorite } from '../../data/store/hooks/use-rows.ts';
import { toggleFavorite } from '../../data/store/queries/favorites.ts';
import { useTranslation } from '../../i18n/index.ts';
import { IconButton, playHaptic } from '../../ui/index.ts';
import { reportWriteFailure } from '../save/use-dispatch.ts';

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
