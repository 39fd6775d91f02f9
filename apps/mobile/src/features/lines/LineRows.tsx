import { use } from 'react';
import { StyleSheet } from 'react-native';
import { getRowPosition, Heading, ScreenList, spacing, useListRef } from '../../ui/index.ts';
import { EvictionNotice } from '../eviction/EvictionNotice.tsx';
import type { ListEntry } from '../filter/list-entries.ts';
import { SelectionContext, useListContext } from './list-context.ts';
import { MaterialRow } from './MaterialRow.tsx';
import { SelectableRow } from './SelectableRow.tsx';
import { TaskRow } from './TaskRow.tsx';
import { useHeadingTexts } from './use-heading-texts.ts';

const ROW_HEIGHTS = { material: 97, other: 54 };

interface LineRowsProps {
  entries: readonly ListEntry[];
  searchText: string;
}

/** A list's lines in a narrow window. */
export function LineRows({ entries, searchText }: LineRowsProps) {
  const { world } = useListContext();
  const isSelecting = use(SelectionContext) !== null;
  const { getHeadingText } = useHeadingTexts();
  const listRef = useListRef(searchText);

  const renderEntry = ({ item: entry, index }: { item: ListEntry; index: number }) => {
    if (entry.type === 'heading') {
      return (
        <Heading
          variant="label"
          color="muted"
          style={[styles.heading, index > 0 && styles.laterHeading]}
        >
          {getHeadingText(entry)}
        </Heading>
      );
    }
    const position = getRowPosition(entry.indexInSection, entry.sectionLength);
    if (isSelecting) return <SelectableRow lineId={entry.id} position={position} />;
    if (entry.type === 'task') return <TaskRow taskId={entry.id} position={position} />;
    return <MaterialRow lineId={entry.id} isCollapsed={entry.isCollapsed} position={position} />;
  };

  return (
    <ScreenList<ListEntry>
      ref={listRef}
      recycleItems
      maintainVisibleContentPosition={searchText === ''}
      data={entries}
      extraData={isSelecting}
      keyExtractor={({ id }) => id}
      getItemType={(entry) =>
        entry.type === 'material' && entry.isCollapsed ? 'collapsed' : entry.type
      }
      estimatedItemSize={ROW_HEIGHTS[entries.at(-1)?.type === 'material' ? 'material' : 'other']}
      renderItem={renderEntry}
      ListFooterComponent={<EvictionNotice world={world} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.xs, paddingHorizontal: spacing.xs },
  laterHeading: { paddingTop: spacing.md },
  footer: { paddingTop: spacing.md },
});
