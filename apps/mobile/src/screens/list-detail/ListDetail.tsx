import type { List, World } from '@village-planner/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { ActivityAnnouncer } from '../../features/activity/ActivityAnnouncer.tsx';
import { LineList } from '../../features/lines/LineList.tsx';
import type { LineSelection } from '../../features/lines/list-context.ts';
import { KeepAwake } from '../../features/log/KeepAwake.tsx';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { PlanView } from '../../features/plan/PlanView.tsx';
import { TakeBar } from '../../features/storage/TakeBar.tsx';
import { SyncProblemBar } from '../../features/sync-status/SyncProblemBar.tsx';
import { LoadingState, spacing, useHasTables } from '../../ui/index.ts';
import { EmptyList } from './EmptyList.tsx';
import { ListControls } from './ListControls.tsx';
import { ListMenu } from './ListMenu.tsx';
import { ListSheet, type ListSheetKind } from './ListSheet.tsx';
import { useLineFilters } from './use-line-filters.ts';
import type { ListView } from './ViewSwitch.tsx';

interface ListDetailProps {
  world: World;
  list: List;
  view: ListView;
  onChangeView: (view: ListView) => void;
}

export function ListDetail({ world, list, view, onChangeView }: ListDetailProps) {
  const navigation = useAppNavigation();
  const catalog = useItemCatalog();
  const hasTables = useHasTables();
  const { filters, updateFilters } = useLineFilters(world.id, list.id);
  const [sheet, setSheet] = useState<ListSheetKind | 'menu' | 'chat' | null>(null);
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<LineSelection>(null);

  const hasPlan = list.kind !== 'tasks' && list.lineCount > 0 && !list.archived;
  const shownView = hasPlan ? view : 'list';
  const closeSheet = () => setSheet(null);
  const openImport = () =>
    navigation.navigate('ImportList', { worldId: world.id, listId: list.id });
  const chat = sheet === 'chat' ? { title: list.name, onClose: closeSheet } : undefined;

  function clearFilters() {
    setSearchText('');
    updateFilters({ isCompleteHidden: false, jobFilter: null });
  }

  const renderContent = () => {
    if (list.lineCount === 0)
      return <EmptyList kind={list.kind} onImport={openImport} onOpenSheet={setSheet} />;
    if (shownView !== 'list') {
      return (
        <PlanView worldId={world.id} listId={list.id} view={shownView} filterText={searchText} />
      );
    }
    if (!catalog || !filters) return <LoadingState />;
    return (
      <LineList
        world={world}
        listId={list.id}
        catalog={catalog}
        isTable={hasTables && list.kind !== 'tasks'}
        filters={filters}
        searchText={searchText}
        selection={selection}
        chat={chat}
        onSort={(sort) => updateFilters({ sort })}
        onClearFilters={clearFilters}
        onSelect={setSelection}
      />
    );
  };

  return (
    <>
      <ListControls
        list={list}
        view={shownView}
        filters={filters}
        searchText={searchText}
        onChangeView={hasPlan ? onChangeView : undefined}
        onChangeFilters={updateFilters}
        onChangeSearchText={setSearchText}
        onOpenSheet={setSheet}
      />
      {hasPlan && shownView === 'list' && (
        <TakeBar
          worldId={world.id}
          listId={list.id}
          isListSheetOpen={sheet !== null}
          style={styles.takeBar}
        />
      )}
      {renderContent()}
      {sheet === 'menu' && (
        <ListMenu
          list={list}
          view={shownView}
          onOpenSheet={setSheet}
          onImport={openImport}
          onSelectLines={() => setSelection(new Set())}
          onClose={closeSheet}
        />
      )}
      {sheet && sheet !== 'menu' && sheet !== 'chat' && catalog && (
        <ListSheet kind={sheet} world={world} list={list} catalog={catalog} onClose={closeSheet} />
      )}
      {world.shared && <SyncProblemBar worldId={world.id} />}
      {world.shared && <ActivityAnnouncer worldId={world.id} listId={list.id} />}
      <KeepAwake />
    </>
  );
}

const styles = StyleSheet.create({
  takeBar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
