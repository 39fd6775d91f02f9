import {
  compareLines,
  createImportOps,
  reviewImport,
  type ImportedList,
  type ImportRow,
  type MatchContext,
} from '@village-planner/catalog/material-lists';
import { LIMITS, type List, type OpInput, type World } from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';
import { useLiveMaterialLines } from '../../data/store/hooks/use-live-lines.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { joinDetails, useFormatters, useInputErrors, useTranslation } from '../../i18n/index.ts';
import {
  Button,
  createStyles,
  FloatingAction,
  LoadingState,
  Notice,
  ScreenList,
  SectionLabel,
  showToast,
  spacing,
  TextField,
  useSubmit,
} from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { getRefusalMessage, useDispatch } from '../save/use-dispatch.ts';
import { AvailabilityNotices } from './AvailabilityNotices.tsx';
import { DEFAULT_CHOICES, ImportOptions } from './ImportOptions.tsx';
import { createChangeSections, createRowSection, type PreviewEntry } from './preview-entries.ts';
import { LineRow, PreviewRow } from './PreviewRows.tsx';
import { RowEditorSheet } from './RowEditorSheet.tsx';
import { UnresolvedRowsMenu } from './UnresolvedRowsMenu.tsx';

interface ImportPreviewProps {
  world: World;
  lists: readonly List[];
  /** Undefined when the import makes a new list. */
  existingList: List | undefined;
  matchContext: MatchContext;
  original: ImportedList;
  /** `original.rows` with the player's corrections. */
  rows: readonly ImportRow[];
  onChangeRows: (rows: readonly ImportRow[]) => void;
  onSaved: (listId: string) => void;
}

export function ImportPreview({
  world,
  lists,
  existingList,
  matchContext,
  original,
  rows,
  onChangeRows,
  onSaved,
}: ImportPreviewProps) {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { getTextErrorMessage } = useInputErrors();
  const navigation = useAppNavigation();
  const dispatch = useDispatch();
  const [newListId] = useState(useStore().createId);
  const [nameText, setNameText] = useState(
    [...(original.title ?? t('preview.defaultName'))].slice(0, LIMITS.nameLength).join(''),
  );
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [editedRow, setEditedRow] = useState<ImportRow>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const listId = existingList?.id ?? newListId;
  const storedLines = useLiveMaterialLines(listId);
  const review = reviewImport(rows, matchContext.catalog, choices);
  const existingLines = (existingList && storedLines) ?? [];
  const isUpdate = existingLines.length > 0;
  const changes = compareLines(existingLines, review.lines);
  const unresolvedRows = review.rows.filter(({ status }) => status === 'unresolved');
  // A corrected row stays in its section, so that the player sees what it became.
  const [indexesToCheck] = useState(() => new Set(unresolvedRows.map(({ row }) => row.index)));
  const name = parseText('name', existingList?.name ?? nameText);
  const nameError = name.ok ? null : getTextErrorMessage('name', name.reason);

  function saveList() {
    if (unresolvedRows.length > 0) {
      setIsMenuOpen(true);
      return false;
    }
    if (!name.ok || review.lines.length === 0) {
      showToast({ tone: 'error', message: nameError ?? t('preview.nothingToImport') });
      return false;
    }
    const createOp: OpInput = {
      kind: 'list.create',
      args: { listId, kind: 'materials', name: name.value },
    };
    const lineOps = createImportOps(listId, changes, choices);
    return dispatch(world.id, existingList ? lineOps : [createOp, ...lineOps]);
  }
  const { submit } = useSubmit(saveList, () => onSaved(listId));

  function changeRow(changedRow: ImportRow): void {
    onChangeRows(rows.map((row) => (row.index === changedRow.index ? changedRow : row)));
  }

  function renderEntry({ item: entry }: { item: PreviewEntry }) {
    switch (entry.type) {
      case 'section':
        return (
          <SectionLabel>
            {joinDetails(t(`sections.${entry.key}`), formatNumber(entry.rowCount))}
          </SectionLabel>
        );
      case 'change':
        return (
          <LineRow line={entry.change} position={entry.position} matchContext={matchContext} />
        );
      case 'row':
        return (
          <PreviewRow
            reviewedRow={entry.reviewedRow}
            position={entry.position}
            matchContext={matchContext}
            onChange={changeRow}
            onEdit={setEditedRow}
          />
        );
    }
  }

  if (existingList && !storedLines) return <LoadingState />;

  const entries = [
    ...createRowSection(
      'toCheck',
      review.rows.filter(({ row }) => indexesToCheck.has(row.index)),
    ),
    ...(isUpdate
      ? createChangeSections(changes)
      : createRowSection(
          'matched',
          review.rows.filter(({ row }) => !indexesToCheck.has(row.index)),
        )),
  ];
  const addedItemIds = new Set(
    changes.filter(({ kind }) => kind === 'added').map(({ itemId }) => itemId),
  );
  const namesakeList = lists.find((list) => list.id !== listId && list.name === nameText.trim());

  const header = (
    <View style={styles.header}>
      {!existingList && (
        <TextField
          label={t('preview.name')}
          value={nameText}
          error={nameError}
          onChangeText={setNameText}
        />
      )}
      {!existingList && namesakeList && (
        <Notice icon={Info} message={t('preview.namesakeList')}>
          <Button
            size="compact"
            variant="outline"
            label={t('preview.updateNamesake')}
            onPress={() => navigation.setParams({ listId: namesakeList.id })}
          />
        </Notice>
      )}
      {isUpdate && <Notice icon={Info} message={t('preview.keepsProgress')} />}
      {original.isIngredientList && <Notice icon={Info} message={t('preview.ingredientList')} />}
      {review.lines.length > LIMITS.linesPerList && (
        <Notice tone="danger" message={getRefusalMessage('LINE_LIMIT')} />
      )}
      <AvailabilityNotices world={world} lines={review.lines} catalog={matchContext.catalog} />
      <ImportOptions
        newRows={rows.filter(({ itemId }) => itemId !== null && addedItemIds.has(itemId))}
        absentLineCount={changes.filter(({ kind }) => kind === 'absent').length}
        choices={choices}
        onChange={setChoices}
      />
    </View>
  );

  return (
    <>
      <ScreenList
        hasFloatingAction
        data={entries}
        extraData={matchContext}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        estimatedItemSize={60}
        ListHeaderComponent={header}
        renderItem={renderEntry}
      />
      <FloatingAction
        icon={Check}
        label={existingList ? t(isUpdate ? 'preview.update' : 'preview.add') : t('preview.create')}
        onPress={submit}
      />
      {editedRow && (
        <RowEditorSheet
          row={editedRow}
          matchContext={matchContext}
          onChange={changeRow}
          onClose={() => setEditedRow(undefined)}
        />
      )}
      {isMenuOpen && (
        <UnresolvedRowsMenu
          reviewedRows={review.rows}
          onChangeRows={onChangeRows}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  header: { gap: spacing.md },
}));
