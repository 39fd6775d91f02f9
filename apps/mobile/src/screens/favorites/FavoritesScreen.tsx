import { TabActions } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useQuery, useStore } from '../../data/store/hooks/use-query.ts';
import { observeFavorites } from '../../data/store/queries/favorites.ts';
import { ItemList } from '../../features/catalog/ItemList.tsx';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { reportWriteFailure } from '../../features/save/use-dispatch.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  EmptyState,
  Header,
  LoadingState,
  Screen,
  ScreenScrollView,
  showToast,
} from '../../ui/index.ts';

function FavoriteItems() {
  const { t } = useTranslation(['favorites', 'common']);
  const navigation = useAppNavigation();
  const store = useStore();
  const favorites = useQuery(observeFavorites);
  const itemCatalog = useItemCatalog();

  function offerUndo(itemId: string) {
    const favorite = favorites?.find(({ id }) => id === itemId);
    if (!favorite) return;
    // Storing the same row returns the item to its position.
    const restoreFavorite = () =>
      void store
        .write((transaction) => transaction.putRow('favorites', favorite))
        .catch(reportWriteFailure);
    showToast({
      message: t('removed'),
      action: { label: t('common:undo'), onPress: restoreFavorite },
    });
  }

  if (favorites?.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={Star}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.dispatch(TabActions.jumpTo('catalog')),
          }}
        />
      </ScreenScrollView>
    );
  }
  if (!favorites || !itemCatalog) return <LoadingState />;
  const newestFirst = [...favorites].reverse();
  return <ItemList items={newestFirst} onUnstarred={offerUndo} />;
}

export function FavoritesScreen() {
  const { t } = useTranslation('common');
  return (
    <Screen isFullWidth>
      <Header variant="large" title={t('tabs.favorites')} />
      <FavoriteItems />
    </Screen>
  );
}
