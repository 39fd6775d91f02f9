import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { i18n } from '../../i18n/index.ts';
import { showToast } from '../../ui/index.ts';
import { getRouteWorldId } from '../navigation/index.ts';

/**
 * A world that stops being shared gets new ids, which ends its open screens. This leads from them
 * to World List, where its notice is. Mount it once, inside the navigation container.
 */
export function DetachRedirect() {
  const { tables } = useStore();
  const navigation = use(NavigationContainerRefContext);

  useEffect(() => {
    async function leadToNotice() {
      const route = navigation?.getCurrentRoute();
      if (route?.name === 'WorldList') return;
      const worldId = getRouteWorldId(route);
      if (worldId !== undefined && !(await tables.worlds.fetchRow(worldId))) {
        navigation?.resetRoot({ routes: [{ name: 'worlds' }] });
      } else {
        showToast({ message: i18n.t('detached.toast', { ns: 'sharing' }) });
      }
    }
    const subscription = tables.detachNotices.changes.subscribe((notices) => {
      if ([...notices.values()].some(Boolean)) void leadToNotice();
    });
    return () => subscription.unsubscribe();
  }, [navigation, tables]);

  return null;
}
