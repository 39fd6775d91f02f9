import type { World } from '@village-planner/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { EmptyState, Header, LoadingState, Screen, ScreenScrollView } from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';

interface WorldGateProps {
  worldId: string;
  children: (world: World) => ReactNode;
}

/** Renders a world's screen, or a screen that says the world is not on this device. */
export function WorldGate({ worldId, children }: WorldGateProps) {
  const { t } = useTranslation(['worlds', 'common']);
  const navigation = useAppNavigation();
  const world = useWorld(worldId);
  if (world) return children(world);

  return (
    <Screen>
      <Header variant="bare" title={t('common:tabs.worlds')} />
      <ScreenScrollView>
        {world === undefined ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={MapPinOff}
            headingLevel={1}
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{ label: t('notFound.action'), onPress: () => navigation.popToTop() }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
