import type { List, World } from '@village-planner/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListX from 'lucide-react-native/icons/list-x';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useItemCatalog } from '../../data/catalog/items.ts';
import { useList } from '../../data/store/hooks/use-rows.ts';
import { ActivityAnnouncer } from '../../features/activity/ActivityAnnouncer.tsx';
import { NO_FILTERS, type LineFilters } from '../../features/filter/arrange-lines.ts';
import { FilterChips } from '../../features/filter/FilterChips.tsx';
import { LineList } from '../../features/lines/LineList.tsx';
import { WorldListsPane } from '../../features/lists/WorldListsPane.tsx';
import { useAppNavigation, type ScreenProps } from '../../features/navigation/index.ts';
import { PlanView } from '../../features/plan/PlanView.tsx';
import { SyncProblemBar } from '../../features/sync-status/SyncProblemBar.tsx';
import { WorldGate } from '../../features/worlds/WorldGate.tsx';
import { useTranslation } from '../../i18n/index.ts';
import {
  EmptyState,
  FloatingAction,
  Header,
  IconButton,
  LoadingState,
  Screen,
  SearchField,
  SegmentedControl,
  Toolbar,
} from '../../ui/index.ts';
import { EmptyList } from './EmptyList.tsx';
import { KeepAwake } from './KeepAwake.tsx';
import { ListHeader } from './ListHeader.tsx';
import { ListMenu } from './ListMenu.tsx';
import { ListSheet, type ListSheetKind } from './ListSheet.tsx';

const LIST_VIEWS = ['list', 'gather', 'craft'] as const;
type ListView = (typeof LIST_VIEWS)[number];

interface ListDetailProps {
  world: World;
  list: List;
  view: ListView;
  onChangeView: (view: ListView) => void;
}

function ListDetail({ world, list, view, onChangeView }: ListDetailProps) {
  const { t } = useTranslation('lists');
  const navigation = useAppNavigation();
  const catalog = useItemCatalog();
  const [sheet, setSheet] = useState<ListSheetKind | 'menu' | null>(null);
  /** Null while the filter bar is closed. */
  const [filters, setFilters] = useState<LineFilters | null>(null);

  const hasPlan = list.kind !== 'tasks' && list.lineCount > 0;
  const shownView = hasPlan ? view : 'list';
  const closeSheet = () => setSheet(null);
  const openTaskSheet = () => setSheet('addTask');
  const openImport = () =>
    navigation.navigate('ImportList', { worldId: world.id, listId: list.id });

  const headerActions = (
    <>
      <IconButton
        icon={filters ? X : Search}
        label={t('filters.toggle')}
        aria-expanded={filters !== null}
        onPress={() => setFilters(filters ? null : NO_FILTERS)}
      />
      <IconButton icon={Ellipsis} label={t('menu.title')} onPress={() => setSheet('menu')} />
    </>
  );

  const renderContent = () => {
    if (list.lineCount === 0)
      return <EmptyList kind={list.kind} onImport={openImport} onAddTask={openTaskSheet} />;
    if (shownView !== 'list') {
      return (
        <PlanView
          worldId={world.id}
          listId={list.id}
          view={shownView}
          filterText={filters?.text ?? ''}
        />
      );
    }
    if (!catalog) return <LoadingState />;
    return (
      <LineList
        world={world}
        listId={list.id}
        kind={list.kind}
        catalog={catalog}
        filters={filters ?? NO_FILTERS}
        onClearFilters={() => setFilters(NO_FILTERS)}
        onAddTask={openTaskSheet}
      />
    );
  };

  return (
    <>
      <ListHeader list={list} actions={headerActions} />
      <Toolbar>
        {hasPlan && (
          <SegmentedControl
            label={t('views.label')}
            options={LIST_VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
            value={shownView}
            onChange={onChangeView}
          />
        )}
        {filters && (
          <SearchField
            autoFocus
            label={t('filters.search')}
            value={filters.text}
            onChangeText={(text) => setFilters({ ...filters, text })}
          />
        )}
        {filters && shownView === 'list' && <FilterChips filters={filters} onChange={setFilters} />}
      </Toolbar>
      {renderContent()}
      {list.kind === 'tasks' && (
        <FloatingAction icon={Plus} label={t('task.add')} onPress={openTaskSheet} />
      )}
      {list.kind !== 'tasks' && shownView === 'list' && (
        <FloatingAction
          icon={Plus}
          label={t('request.title')}
          onPress={() => setSheet('request')}
        />
      )}
      {sheet === 'menu' && (
        <ListMenu list={list} onOpenSheet={setSheet} onImport={openImport} onClose={closeSheet} />
      )}
      {sheet && sheet !== 'menu' && catalog && (
        <ListSheet kind={sheet} world={world} list={list} catalog={catalog} onClose={closeSheet} />
      )}
      {world.shared && <SyncProblemBar worldId={world.id} />}
      {world.shared && <ActivityAnnouncer worldId={world.id} listId={list.id} />}
      <KeepAwake />
    </>
  );
}

export function ListDetailScreen({ route, navigation }: ScreenProps<'ListDetail'>) {
  const { t } = useTranslation('lists');
  const { worldId, listId } = route.params;
  const view = LIST_VIEWS.find((candidate) => candidate === route.params.view) ?? 'list';
  const list = useList(listId);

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
        <Screen sidePane={<WorldListsPane worldId={worldId} selectedListId={listId} />}>
          {renderList(world)}
        </Screen>
      )}
    </WorldGate>
  );
}
