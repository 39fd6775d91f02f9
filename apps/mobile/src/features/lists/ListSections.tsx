import type { ListKind } from '@village-planner/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeListSummaries } from '../../data/store/queries/lists.ts';
import { GridRow, ScreenList, spacing, useColumnCount } from '../../ui/index.ts';
import { ListCard } from './ListCard.tsx';
import { ListCardMenu } from './ListCardMenu.tsx';
import { NewListSheet } from './ListSheets.tsx';
import { createSectionRows, type SectionRow } from './section-rows.ts';
import { ArchiveHeading, KindHeading } from './SectionHeadings.tsx';

const ESTIMATED_ROW_HEIGHT = 72;

interface ListSectionsProps {
  worldId: string;
  /** One column of cards without menus. */
  isInPane?: boolean;
  selectedListId?: string;
  header?: ReactElement;
  footer?: ReactElement;
  /** A control in the heading of Materials. */
  materialsAction?: ReactNode;
}

/** A world's lists under the headings Materials, Tasks, Projects and Archived. */
export function ListSections({
  worldId,
  isInPane = false,
  selectedListId,
  header,
  footer,
  materialsAction,
}: ListSectionsProps) {
  const summaries = useQuery(observeListSummaries, worldId);
  const screenColumnCount = useColumnCount();
  const [newListKind, setNewListKind] = useState<ListKind>();
  const [menuListId, setMenuListId] = useState<string>();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const columnCount = isInPane ? 1 : screenColumnCount;

  function renderRow({ item: row }: { item: SectionRow }) {
    if (row.type === 'heading') {
      return (
        <KindHeading
          kind={row.kind}
          listCount={row.listCount}
          action={row.kind === 'materials' && materialsAction}
          onCreateList={() => setNewListKind(row.kind)}
        />
      );
    }
    if (row.type === 'archiveHeading') {
      return (
        <ArchiveHeading
          listCount={row.listCount}
          isOpen={isArchiveOpen}
          onPress={() => setIsArchiveOpen(!isArchiveOpen)}
        />
      );
    }
    return (
      <GridRow columnCount={columnCount} style={styles.cards}>
        {row.summaries.map(({ list, totals }) => (
          <ListCard
            key={list.id}
            list={list}
            totals={totals}
            isSelected={list.id === selectedListId}
            onOpenMenu={isInPane ? undefined : () => setMenuListId(list.id)}
          />
        ))}
      </GridRow>
    );
  }

  return (
    <>
      <ScreenList
        data={summaries ? createSectionRows(summaries, columnCount, isArchiveOpen) : []}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        extraData={renderRow}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        renderItem={renderRow}
      />
      {newListKind && (
        <NewListSheet
          worldId={worldId}
          initialKind={newListKind}
          onClose={() => setNewListKind(undefined)}
        />
      )}
      {menuListId && <ListCardMenu listId={menuListId} onClose={() => setMenuListId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.sm, paddingBottom: spacing.sm } });
