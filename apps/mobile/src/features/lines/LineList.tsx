import type { ItemCatalog } from '@village-planner/catalog/items';
import type { ListKind, World } from '@village-planner/domain';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useSettings } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { Button, EmptyState, LoadingState, ScreenList, SectionLabel } from '../../ui/index.ts';
import { EvictionNotice } from '../eviction/EvictionNotice.tsx';
import type { LineFilters, LineRow } from '../filter/arrange-lines.ts';
import { LineSheet } from './LineSheet.tsx';
import { ListContext, type LineSheetKind } from './list-context.ts';
import { MaterialRow } from './MaterialRow.tsx';
import { TaskRow } from './TaskRow.tsx';
import { useLineActions } from './use-line-actions.ts';
import { useListRows } from './use-list-rows.ts';

type ListRow = LineRow | { type: 'heading'; id: 'tasks' | 'materials' };

const TASKS_HEADING: ListRow = { type: 'heading', id: 'tasks' };
const MATERIALS_HEADING: ListRow = { type: 'heading', id: 'materials' };
const ROW_HEIGHTS = { regular: 146, compact: 58 };
const HEADING_BUTTON_STYLE = { marginVertical: -8 };

function getProjectRows(taskRows: LineRow[], materialRows: LineRow[]): ListRow[] {
  const materialSection = materialRows.length > 0 ? [MATERIALS_HEADING, ...materialRows] : [];
  return [TASKS_HEADING, ...taskRows, ...materialSection];
}

interface LineListProps {
  world: World;
  listId: string;
  kind: ListKind;
  catalog: ItemCatalog;
  filters: LineFilters;
  onClearFilters: () => void;
  onAddTask: () => void;
}

export function LineList({
  world,
  listId,
  kind,
  catalog,
  filters,
  onClearFilters,
  onAddTask,
}: LineListProps) {
  const { t } = useTranslation('lists');
  const isCompact = useSettings().compactRows;
  const { materialRows, taskRows } = useListRows(world.id, listId, catalog, filters);
  const actions = useLineActions(world.id, listId);
  const [sheet, setSheet] = useState<{ kind: LineSheetKind; lineId: string } | null>(null);
  const openLineSheet = (sheetKind: LineSheetKind, lineId: string) =>
    setSheet({ kind: sheetKind, lineId });
  const context = { world, listId, catalog, isCompact, actions, openLineSheet };
  if (!materialRows || !taskRows) return <LoadingState />;

  const rows =
    kind === 'project' ? getProjectRows(taskRows, materialRows) : [...taskRows, ...materialRows];

  const renderRow = ({ item: row }: { item: ListRow }) => {
    if (row.type === 'material')
      return <MaterialRow lineId={row.id} isCollapsed={row.isCollapsed} />;
    if (row.type === 'task') return <TaskRow taskId={row.id} />;
    if (row.id === 'materials') return <SectionLabel>{t('sections.materials')}</SectionLabel>;
    const addButton = (
      <Button
        variant="plain"
        size="compact"
        icon={Plus}
        label={t('task.add')}
        onPress={onAddTask}
        style={HEADING_BUTTON_STYLE}
      />
    );
    return <SectionLabel trailing={addButton}>{t('sections.tasks')}</SectionLabel>;
  };

  return (
    <ListContext value={context}>
      {materialRows.length + taskRows.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title={t('filters.noMatch')}
          action={{ label: t('filters.clear'), onPress: onClearFilters }}
        />
      ) : (
        <ScreenList<ListRow>
          // A new row size, order or selection starts from the top, with no stale measurements.
          key={[isCompact, filters.sortOrder, filters.isCompleteHidden, filters.isMineOnly].join()}
          recycleItems
          hasFloatingAction
          maintainVisibleContentPosition={filters.text === ''}
          data={rows}
          keyExtractor={(row) => row.id}
          getItemType={(row) =>
            row.type === 'material' && row.isCollapsed ? 'collapsed' : row.type
          }
          estimatedItemSize={
            isCompact || kind === 'tasks' ? ROW_HEIGHTS.compact : ROW_HEIGHTS.regular
          }
          renderItem={renderRow}
          ListFooterComponent={<EvictionNotice world={world} />}
        />
      )}
      {sheet && <LineSheet key={sheet.kind} {...sheet} onClose={() => setSheet(null)} />}
    </ListContext>
  );
}
