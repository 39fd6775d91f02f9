import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { ActivityAnnouncer } from '../../features/activity/ActivityAnnouncer.tsx';
import { KeepAwake } from '../../features/log/KeepAwake.tsx';
import type { ScreenProps } from '../../features/navigation/index.ts';
import { CraftView } from '../../features/plan/CraftView.tsx';
import { GatherView } from '../../features/plan/GatherView.tsx';
import { ItemsView } from '../../features/plan/ItemsView.tsx';
import { PlanEmptyState } from '../../features/plan/PlanEmptyState.tsx';
import { PlanProvider } from '../../features/plan/PlanProvider.tsx';
import { SyncProblemBar } from '../../features/sync-status/SyncProblemBar.tsx';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import {
  CheckboxRow,
  Chip,
  EmptyState,
  LoadingState,
  RowGroup,
  Screen,
  Sheet,
  useHasTables,
} from '../../ui/index.ts';
import { useTickedLists, type TickedLists } from './use-ticked-lists.ts';
import { VILLAGE_VIEWS, VillageHeader, type VillageView } from './VillageHeader.tsx';

interface VillageProps extends TickedLists {
  worldName: string;
  view: VillageView;
  onChangeView: (view: VillageView) => void;
}

function Village({ worldName, lists, scope, setTicked, view, onChangeView }: VillageProps) {
  const { t } = useTranslation('plan');
  const [filterText, setFilterText] = useState('');
  const [isChoosing, setIsChoosing] = useState(false);
  const tickedCount = scope.listIds.length;
  const isPartial = tickedCount < lists.length;
  const listsText = isPartial
    ? t('village.someLists', { selected: tickedCount, total: lists.length })
    : t('village.listCount', { count: tickedCount });
  const openListSheet = () => setIsChoosing(true);

  const renderContent = () => {
    if (lists.length === 0) return <PlanEmptyState reason="items" />;
    if (tickedCount === 0) {
      return (
        <EmptyState
          icon={ListChecks}
          title={t('village.noLists.title')}
          message={t('village.noLists.message')}
          action={{ label: t('village.chooseLists'), onPress: openListSheet }}
        />
      );
    }
    const firstChip = (
      <Chip
        role="button"
        icon={ListChecks}
        label={listsText}
        isSelected={isPartial}
        onPress={openListSheet}
      />
    );
    const viewProps = { filterText, firstChip };
    return (
      <PlanProvider key={scope.listIds.join()} scope={scope}>
        {view === 'items' && <ItemsView {...viewProps} />}
        {view === 'gather' && <GatherView {...viewProps} title={worldName} />}
        {view === 'craft' && <CraftView {...viewProps} />}
      </PlanProvider>
    );
  };

  return (
    <>
      <VillageHeader
        scope={scope}
        listsText={listsText}
        view={view}
        filterText={filterText}
        onChangeView={onChangeView}
        onChangeFilterText={setFilterText}
      />
      {renderContent()}
      {isChoosing && (
        <Sheet title={t('village.chooseLists')} onClose={() => setIsChoosing(false)}>
          <RowGroup>
            {lists.map(({ id, name }) => (
              <CheckboxRow
                key={id}
                title={name}
                isChecked={scope.listIds.includes(id)}
                onChange={(isTicked) => setTicked(id, isTicked)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

export function VillageScreen({ route, navigation }: ScreenProps<'Village'>) {
  const { worldId } = route.params;
  const view = VILLAGE_VIEWS.find((candidate) => candidate === route.params.view) ?? 'items';
  const hasTables = useHasTables();
  const tickedLists = useTickedLists(worldId);
  return (
    <WorldGate worldId={worldId}>
      {(world) => (
        <Screen isFullWidth={hasTables}>
          {tickedLists ? (
            <Village
              {...tickedLists}
              worldName={world.name}
              view={view}
              onChangeView={(nextView) => navigation.setParams({ view: nextView })}
            />
          ) : (
            <LoadingState />
          )}
          {world.shared && <SyncProblemBar worldId={worldId} />}
          {world.shared && <ActivityAnnouncer worldId={worldId} />}
          <KeepAwake />
        </Screen>
      )}
    </WorldGate>
  );
}
