import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { PlanScope } from '../../data/store/queries/plans.ts';
import { useLoadText } from '../../features/plan/use-load-text.ts';
import { useScopeProgress } from '../../features/plan/use-plan-progress.ts';
import { useUndoLastChange } from '../../features/undo/use-save-change.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  Header,
  IconButton,
  SearchField,
  SegmentedControl,
  Toolbar,
  useHasTables,
  useShortcut,
} from '../../ui/index.ts';

export const VILLAGE_VIEWS = ['items', 'gather', 'craft'] as const;
export type VillageView = (typeof VILLAGE_VIEWS)[number];

interface VillageHeaderProps {
  scope: PlanScope;
  listsText: string;
  view: VillageView;
  filterText: string;
  onChangeView: (view: VillageView) => void;
  onChangeFilterText: (text: string) => void;
}

function useLoadSummary(scope: PlanScope): string | undefined {
  const { t } = useTranslation('plan');
  const formatLoad = useLoadText();
  const progress = useScopeProgress(scope);
  if (!progress) return undefined;
  return progress.missingAmount > 0
    ? t('progress.left', { load: formatLoad(progress).short })
    : t('progress.allGathered');
}

export function VillageHeader({
  scope,
  listsText,
  view,
  filterText,
  onChangeView,
  onChangeFilterText,
}: VillageHeaderProps) {
  const { t } = useTranslation(['plan', 'lists', 'logging']);
  const hasTables = useHasTables();
  const loadSummary = useLoadSummary(scope);
  const undoLastChange = useUndoLastChange(scope.worldId);
  const [wasSearchOpened, setWasSearchOpened] = useState(false);
  const isSearchOpen = wasSearchOpened || filterText !== '';

  function toggleSearch(): void {
    setWasSearchOpened(!isSearchOpen);
    onChangeFilterText('');
  }
  useShortcut('/', hasTables || isSearchOpen ? undefined : toggleSearch);

  const titles = { title: t('village.title'), subtitle: loadSummary ?? listsText };
  const switchProps = {
    label: t('lists:views.label'),
    options: VILLAGE_VIEWS.map((value) => ({ value, label: t(`village.views.${value}`) })),
    value: view,
    onChange: onChangeView,
  };
  const searchProps = {
    label: t('village.search'),
    value: filterText,
    onChangeText: onChangeFilterText,
  };
  const undoButton = (
    <IconButton icon={Undo2} label={t('logging:undo.last')} onPress={undoLastChange} />
  );

  if (hasTables) {
    return (
      <Header
        {...titles}
        viewSwitch={<SegmentedControl {...switchProps} />}
        searchField={<SearchField {...searchProps} />}
        actions={undoButton}
      />
    );
  }
  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? X : Search}
        label={t('village.search')}
        aria-expanded={isSearchOpen}
        onPress={toggleSearch}
      />
      {undoButton}
    </>
  );
  return (
    <>
      <Header {...titles} actions={actions} />
      <Toolbar>
        <SegmentedControl {...switchProps} />
        {isSearchOpen && <SearchField {...searchProps} autoFocus />}
      </Toolbar>
    </>
  );
}
