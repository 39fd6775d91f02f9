import { TabActions } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useItemCatalog } from '../../catalog/items.ts';
import { useTranslation } from '../../i18n/index.ts';
import { useAppNavigation } from '../../navigation/index.ts';
import { observeFavorites } from '../../store/queries/device.ts';
import { reportWriteFailure } from '../../store/use-dispatch.ts';
import { useQuery, useStore } from '../../store/use-query.ts';
import {
  EmptyState,
  Header,
  LoadingState,
  Screen,
  ScreenScrollView,
  showToast,
} from '../../ui/index.ts';
import { ItemList } from '../catalog/index.ts';

function FavoriteItems() {
  const { t } = useTranslation(['favorites', 'common']);
  const navigation = useAppNavigation();
  const store = useStore();
  const favorites = useQuery(observeFavorites(store));
  const itemCatalog = useItemCatalog();

  function offerUndo(itemId: string) {
    const favorite = favorites?.get(itemId);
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

  if (favorites?.size === 0) {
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
  const newestFirst = [...favorites.values()].sort((left, right) => right.addedAt - left.addedAt);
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
