import type { World } from '@village-planner/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { EmptyState, Header, LoadingState, Screen, ScreenScrollView } from '../../ui/index.ts';
import { useAdoptCopies } from '../account/use-adopt-copies.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { observeAbsenceReason } from './absence-reason.ts';

interface WorldGateProps {
  worldId: string;
  children: (world: World) => ReactNode;
}

function MissingWorld({ worldId }: { worldId: string }) {
  const { t } = useTranslation(['worlds', 'sharing']);
  const navigation = useAppNavigation();
  const reason = useQuery(observeAbsenceReason, worldId);
  const adoptCopies = useAdoptCopies();
  if (!reason) return <LoadingState />;
  if (reason === 'deletedAccount') {
    return (
      <EmptyState
        icon={MapPinOff}
        headingLevel={1}
        title={t('sharing:copies.hiddenTitle')}
        message={t('sharing:copies.hiddenMessage')}
        action={{ label: t('sharing:copies.adopt'), onPress: adoptCopies }}
      />
    );
  }
  return (
    <EmptyState
      icon={MapPinOff}
      headingLevel={1}
      title={t('notFound.title')}
      message={t(`notFound.${reason}`)}
      action={{ label: t('notFound.action'), onPress: () => navigation.popToTop() }}
    />
  );
}

/** Renders a world's screen, or a screen that says why the world cannot be shown. */
export function WorldGate({ worldId, children }: WorldGateProps) {
  const { t } = useTranslation('common');
  const world = useWorld(worldId);
  if (world) return children(world);

  return (
    <Screen>
      <Header variant="bare" title={t('tabs.worlds')} />
      <ScreenScrollView>
        {world === undefined ? <LoadingState /> : <MissingWorld worldId={worldId} />}
      </ScreenScrollView>
    </Screen>
  );
}
