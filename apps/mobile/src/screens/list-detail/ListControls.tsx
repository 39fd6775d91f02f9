import type { List } from '@village-planner/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../features/filter/FilterChips.tsx';
import { NO_FILTERS, type LineFilters } from '../../features/filter/line-filters.ts';
import { ListNote } from '../../features/lists/ListNote.tsx';
import { useTranslation } from '../../i18n/index.ts';
import {
  hideToast,
  IconButton,
  SearchField,
  Toolbar,
  useHasTables,
  useShortcut,
} from '../../ui/index.ts';
import { AddButtons, RequestIconButton } from './AddButtons.tsx';
import { ListHeader } from './ListHeader.tsx';
import { ViewSwitch, type ListView } from './ViewSwitch.tsx';

interface ListControlsProps {
  list: List;
  view: ListView;
  filters: LineFilters | undefined;
  searchText: string;
  /** Omitted for a list that has no plan. */
  onChangeView?: (view: ListView) => void;
  onChangeFilters: (changes: Partial<LineFilters>) => void;
  onChangeSearchText: (text: string) => void;
  onOpenSheet: (kind: 'menu' | 'request' | 'addTask') => void;
}

/** Everything above a list's lines. A narrow window shows the search and filters on request. */
export function ListControls({
  list,
  view,
  filters = NO_FILTERS,
  searchText,
  onChangeView,
  onChangeFilters,
  onChangeSearchText,
  onOpenSheet,
}: ListControlsProps) {
  const { t } = useTranslation('lists');
  const hasTables = useHasTables();
  const [isSearchRequested, setIsSearchRequested] = useState(false);
  const isSearchOpen = isSearchRequested || searchText !== '';
  const hasLines = list.lineCount > 0;
  const showsLines = hasLines && view === 'list';

  function toggleSearch() {
    setIsSearchRequested(!isSearchOpen);
    onChangeSearchText('');
  }
  useShortcut('/', hasTables || isSearchOpen ? undefined : toggleSearch);

  function openMenu() {
    // The menu can reach the header, and has an Undo of its own.
    hideToast();
    onOpenSheet('menu');
  }

  const menuButton = <IconButton icon={Ellipsis} label={t('menu.title')} onPress={openMenu} />;
  const viewSwitch = onChangeView && <ViewSwitch view={view} onChange={onChangeView} />;
  const chips = (
    <FilterChips
      worldId={list.worldId}
      listKind={list.kind}
      filters={filters}
      onChange={onChangeFilters}
    />
  );
  const searchProps = {
    label: t('filters.search'),
    value: searchText,
    onChangeText: onChangeSearchText,
  };

  if (hasTables) {
    return (
      <>
        <ListHeader
          list={list}
          viewSwitch={viewSwitch}
          searchField={hasLines && <SearchField {...searchProps} />}
          actions={menuButton}
        />
        <Toolbar>
          <ListNote list={list} />
          {showsLines && (
            <View style={styles.line}>
              <View style={styles.fill}>{chips}</View>
              <AddButtons kind={list.kind} onOpenSheet={onOpenSheet} />
            </View>
          )}
        </Toolbar>
      </>
    );
  }

  // A remembered filter that hides lines stays in view.
  const hasChips = isSearchOpen || filters.isCompleteHidden || filters.jobFilter !== null;
  const actions = (
    <>
      {hasLines && (
        <IconButton
          icon={isSearchOpen ? X : Search}
          label={t('filters.toggle')}
          aria-expanded={isSearchOpen}
          onPress={toggleSearch}
        />
      )}
      {menuButton}
    </>
  );
  return (
    <>
      <ListHeader list={list} actions={actions} />
      <Toolbar>
        <ListNote list={list} />
        {viewSwitch && (
          <View style={styles.line}>
            <View style={styles.fill}>{viewSwitch}</View>
            {list.kind === 'materials' && (
              <RequestIconButton onPress={() => onOpenSheet('request')} />
            )}
          </View>
        )}
        {showsLines && list.kind !== 'materials' && (
          <View style={styles.line}>
            <AddButtons kind={list.kind} buttonStyle={styles.fill} onOpenSheet={onOpenSheet} />
          </View>
        )}
        {isSearchOpen && <SearchField {...searchProps} autoFocus />}
        {showsLines && hasChips && chips}
      </Toolbar>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
