import { createRowFilter } from '@village-planner/catalog/search';
import Hammer from 'lucide-react-native/icons/hammer';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { EmptyState, ScreenList, useIsWide, useWindowMetrics } from '../../ui/index.ts';
import { ProcessHeading, SectionHeading } from './Headings.tsx';
import { createListItems, type ListItem } from './list-items.ts';
import { usePlan, usePlanScreen } from './plan-context.ts';
import { createRowArranger, type PlanRow, type PlanViewKind } from './plan-rows.ts';
import { RequirementRow } from './RequirementRow.tsx';
import { StepRow } from './StepRow.tsx';
import { StonecutterSwitch } from './StonecutterSwitch.tsx';
import { TakeRow } from './TakeRow.tsx';
import { TileRow } from './TileRow.tsx';

const EMPTY_STATE_ICONS = { gather: Pickaxe, craft: Hammer, noMatch: SearchX };
const ESTIMATED_ROW_HEIGHTS = { gather: 160, craft: 220, compact: 80 };
const MIN_TWO_COLUMN_WIDTH = 350;

function useTileColumnCount(): number {
  const isWide = useIsWide();
  const { width, fontScale } = useWindowMetrics();
  if (isWide) return 3;
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}

function useFilteredRows(rows: readonly PlanRow[], filterText: string): readonly PlanRow[] {
  const { book, catalog } = usePlanScreen();
  if (filterText === '') return rows;
  const matchesFilter = createRowFilter(filterText);
  return rows.filter(({ resourceId }) => {
    const resource = book.getSubstance(resourceId) ?? catalog.findItem(resourceId);
    return matchesFilter(resource, resource ? '' : catalog.getName(resourceId, 'en'));
  });
}

function renderListItem({ item }: { item: ListItem }) {
  switch (item.type) {
    case 'sectionHeading':
      return <SectionHeading section={item.section} />;
    case 'processHeading':
      return <ProcessHeading process={item.process} />;
    case 'tiles':
      return <TileRow rows={item.rows} columnCount={item.columnCount} />;
    case 'step':
      return <StepRow stepKey={item.key} productId={item.resourceId} />;
    case 'material':
    case 'fuel':
    case 'tool':
      return <RequirementRow kind={item.type} itemId={item.resourceId} />;
    default:
      return <TakeRow itemId={item.resourceId} />;
  }
}

interface PlanListProps {
  view: PlanViewKind;
  filterText: string;
}

function RowList({ view, filterText, rows }: PlanListProps & { rows: readonly PlanRow[] }) {
  const { t } = useTranslation('plan');
  const { isCompact } = usePlanScreen();
  const columnCount = useTileColumnCount();
  const filteredRows = useFilteredRows(rows, filterText);
  if (filteredRows.length === 0) {
    const reason = rows.length === 0 ? view : 'noMatch';
    return (
      <EmptyState
        icon={EMPTY_STATE_ICONS[reason]}
        title={t(`empty.${reason}.title`)}
        message={t(`empty.${reason}.message`)}
      />
    );
  }
  const stonecutterSwitch = filterText === '' ? <StonecutterSwitch /> : null;
  return (
    <ScreenList<ListItem>
      // A new row size starts with no stale measurements.
      key={String(isCompact)}
      recycleItems
      maintainVisibleContentPosition={filterText === ''}
      data={createListItems(filteredRows, columnCount)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      estimatedItemSize={ESTIMATED_ROW_HEIGHTS[isCompact ? 'compact' : view]}
      renderItem={renderListItem}
      ListHeaderComponent={view === 'craft' ? stonecutterSwitch : null}
      ListFooterComponent={view === 'gather' ? stonecutterSwitch : null}
    />
  );
}

export function PlanList({ view, filterText }: PlanListProps) {
  const [arrangeRows] = useState(() => createRowArranger(view));
  return <RowList view={view} filterText={filterText} rows={arrangeRows(usePlan())} />;
}
