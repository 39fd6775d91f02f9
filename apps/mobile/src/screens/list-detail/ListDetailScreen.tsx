import type { World } from '@village-planner/domain';
import ListX from 'lucide-react-native/icons/list-x';
import { useList } from '../../data/store/hooks/use-rows.ts';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import { EmptyState, Header, LoadingState, Screen, useHasTables } from '../../ui/index.ts';
import { ListDetail } from './ListDetail.tsx';
import { LIST_VIEWS } from './ViewSwitch.tsx';

export function ListDetailScreen({ route, navigation }: ScreenProps<'ListDetail'>) {
  const { t } = useTranslation('lists');
  const { worldId, listId } = route.params;
  const view = LIST_VIEWS.find((candidate) => candidate === route.params.view) ?? 'list';
  const list = useList(listId);
  const hasTables = useHasTables();

  const renderList = (world: World) => {
    if (list === undefined) return <LoadingState />;
    if (list?.worldId === worldId) {
      return (
        <ListDetail
          key={listId}
          world={world}
          list={list}
          view={view}
          onChangeView={(nextView) => navigation.setParams({ view: nextView })}
        />
      );
    }
    return (
      <>
        <Header variant="bare" title={t('missing.title')} />
        <EmptyState
          icon={ListX}
          headingLevel={1}
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </>
    );
  };

  return (
    <WorldGate worldId={worldId}>
      {(world) => (
        <Screen isFullWidth={hasTables && list?.kind !== 'tasks'}>{renderList(world)}</Screen>
      )}
    </WorldGate>
  );
}
