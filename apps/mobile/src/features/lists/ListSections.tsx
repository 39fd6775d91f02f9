import type { ListKind } from '@village-planner/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeListSummaries, type ListSummary } from '../../data/store/queries/lists.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  GridRow,
  Heading,
  Icon,
  radii,
  ScreenList,
  spacing,
  splitIntoRows,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { LIST_KINDS } from './list-kinds.ts';
import { ListCard } from './ListCard.tsx';

const ESTIMATED_ROW_HEIGHT = 100;

interface SectionRow {
  kind: ListKind;
  rowIndex: number;
  /** Empty in the only row of a section that has no list. */
  summaries: ListSummary[];
}

function createSectionRows(summaries: readonly ListSummary[], columnCount: number): SectionRow[] {
  return LIST_KINDS.flatMap((kind) => {
    const sectionSummaries = summaries.filter(({ list }) => list.kind === kind);
    const rows = sectionSummaries.length > 0 ? splitIntoRows(sectionSummaries, columnCount) : [[]];
    return rows.map((row, rowIndex) => ({ kind, rowIndex, summaries: row }));
  });
}

/** Fills the first free cell of a section. */
function AddListPrompt({ kind, onPress }: { kind: ListKind; onPress: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  return (
    <Touchable style={styles.prompt} onPress={onPress}>
      <Icon icon={Plus} color="accent" />
      <View style={styles.promptTexts}>
        <Text variant="headline" color="accent">
          {t(`kinds.${kind}.add`)}
        </Text>
        <Text variant="caption" color="muted">
          {t(`kinds.${kind}.description`)}
        </Text>
      </View>
    </Touchable>
  );
}

interface ListSectionsProps {
  worldId: string;
  columnCount: number;
  selectedListId?: string;
  header?: ReactElement;
  onCreateList: (kind: ListKind) => void;
  onOpenMenu?: (listId: string) => void;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A world's lists under the headings Materials, Tasks and Projects. */
export function ListSections({
  worldId,
  columnCount,
  selectedListId,
  header,
  onCreateList,
  onOpenMenu,
  onScroll,
}: ListSectionsProps) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const summaries = useQuery(observeListSummaries, worldId);

  function renderCards({ kind, summaries: rowSummaries }: SectionRow) {
    const cards = rowSummaries.map(({ list, totals }) => (
      <ListCard
        key={list.id}
        list={list}
        totals={totals}
        isSelected={list.id === selectedListId}
        onOpenMenu={onOpenMenu && (() => onOpenMenu(list.id))}
      />
    ));
    if (cards.length === columnCount) return cards;
    return [...cards, <AddListPrompt key={kind} kind={kind} onPress={() => onCreateList(kind)} />];
  }

  function renderRow({ item: row }: { item: SectionRow }) {
    return (
      <>
        {row.rowIndex === 0 && (
          <Heading variant="label" color="muted" style={styles.heading}>
            {t(`kinds.${row.kind}.section`)}
          </Heading>
        )}
        <GridRow columnCount={columnCount}>{renderCards(row)}</GridRow>
      </>
    );
  }

  return (
    <ScreenList
      hasFloatingAction
      data={summaries ? createSectionRows(summaries, columnCount) : []}
      keyExtractor={({ kind, rowIndex }) => `${kind} ${rowIndex}`}
      extraData={renderRow}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      ListHeaderComponent={header}
      renderItem={renderRow}
      onScroll={onScroll}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { padding: spacing.xs, paddingBottom: spacing.sm },
  prompt: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.lg,
  },
  promptTexts: { flex: 1 },
}));
