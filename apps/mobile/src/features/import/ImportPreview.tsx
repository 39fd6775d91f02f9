import {
  createImportOps,
  createRememberOps,
  type FileAnswers,
  type MatchContext,
} from '@village-planner/catalog/material-lists';
import {
  LIMITS,
  type List,
  type MaterialLine,
  type OpInput,
  type World,
} from '@village-planner/domain';
import { parseText } from '@village-planner/domain/validation';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useInputErrors, useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  MainAction,
  Notice,
  showToast,
  spacing,
  TextField,
  useSubmit,
} from '../../ui/index.ts';
import { getRefusalMessage } from '../save/use-dispatch.ts';
import { useSaveChange } from '../undo/use-save-change.ts';
import { createAddPacksOps, getScopeWithPacks } from './added-packs.ts';
import { AvailabilityNotices } from './AvailabilityNotices.tsx';
import { FileQuestions } from './FileQuestions.tsx';
import type { ImportDraft, RowCorrection } from './import-draft.ts';
import { ImportOptions } from './ImportOptions.tsx';
import { NamesakeNotice } from './NamesakeNotice.tsx';
import { planImport, type ImportChoices } from './plan-import.ts';
import { createPreviewEntries } from './preview-entries.ts';
import { PreviewList } from './PreviewList.tsx';
import { UnresolvedRowsMenu } from './UnresolvedRowsMenu.tsx';

interface ImportPreviewProps {
  world: World;
  lists: readonly List[];
  worldLines: readonly MaterialLine[];
  /** Undefined when the import makes a new list. */
  existingList: List | undefined;
  matchContext: MatchContext;
  draft: ImportDraft;
  onAnswer: (answers: FileAnswers) => void;
  onCorrect: (corrections: readonly RowCorrection[]) => void;
  onChooseList: (listId: string) => void;
  onSaved: (listId: string) => void;
}

export function ImportPreview({
  world,
  lists,
  worldLines,
  existingList,
  matchContext,
  draft,
  onAnswer,
  onCorrect,
  onChooseList,
  onSaved,
}: ImportPreviewProps) {
  const { t } = useTranslation('transfer');
  const styles = useStyles();
  const { getTextErrorMessage } = useInputErrors();
  const saveChange = useSaveChange(world.id);
  const [newListId] = useState(useStore().createId);
  const [nameText, setNameText] = useState(
    [...(draft.list.title || t('preview.defaultName'))].slice(0, LIMITS.nameLength).join(''),
  );
  const [playerChoices, setPlayerChoices] = useState<Partial<ImportChoices>>({});
  const [addedPackIds, setAddedPackIds] = useState<readonly string[]>([]);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const { catalog } = matchContext;
  const listId = existingList?.id ?? newListId;
  const existingLines = worldLines.filter((line) => line.listId === existingList?.id);
  const isUpdate = existingLines.length > 0;
  const { rows, review, changes, choices, mayBeRemainder, hasOpenQuestion } = planImport(
    draft,
    existingLines,
    playerChoices,
    catalog,
  );
  const name = parseText('name', existingList?.name ?? nameText);
  const nameError = name.ok ? null : getTextErrorMessage('name', name.reason);

  function saveList() {
    if (hasOpenQuestion) {
      showToast({ tone: 'error', message: t('questions.answerFirst') });
      return false;
    }
    if (review.rows.some(({ status }) => status === 'unresolved')) {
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
    const ops = [
      ...createAddPacksOps(world, addedPackIds),
      ...(existingList ? [] : [createOp]),
      ...createImportOps(listId, changes, choices),
      ...createRememberOps(draft.list.rows, rows),
    ];
    return isUpdate
      ? saveChange({ ops, description: t('preview.updated') }, { changeKind: 'update' })
      : saveChange(
          { ops, description: t('preview.imported', { name: name.value }) },
          { changeKind: 'import', isQuiet: true },
        );
  }
  const { submit } = useSubmit(saveList, () => onSaved(listId));

  const header = (
    <View style={styles.header}>
      {!existingList && (
        <>
          <TextField
            label={t('preview.name')}
            value={nameText}
            error={nameError}
            onChangeText={setNameText}
          />
          <NamesakeNotice
            namesakes={lists.filter((list) => list.id !== listId && list.name === nameText.trim())}
            worldLines={worldLines}
            importedText={draft.text}
            importedLines={review.lines}
            onUpdate={onChooseList}
          />
        </>
      )}
      <FileQuestions questions={draft.list.questions} answers={draft.answers} onChange={onAnswer} />
      {isUpdate && !choices.isRemainder && (
        <Notice
          icon={Info}
          message={t(choices.removesAbsent ? 'preview.removesProgress' : 'preview.keepsProgress')}
        />
      )}
      {draft.list.isIngredientList && <Notice icon={Info} message={t('preview.ingredientList')} />}
      {review.lines.length > LIMITS.linesPerList && (
        <Notice tone="danger" message={getRefusalMessage('LINE_LIMIT')} />
      )}
      <AvailabilityNotices
        world={world}
        lines={review.lines}
        worldLines={worldLines}
        catalog={catalog}
        addedPackIds={addedPackIds}
        onChangeAddedPacks={setAddedPackIds}
      />
      {!hasOpenQuestion && (
        <ImportOptions
          rows={rows}
          changes={changes}
          catalog={catalog}
          mayBeRemainder={mayBeRemainder}
          choices={choices}
          onChange={(changedChoices) => setPlayerChoices({ ...playerChoices, ...changedChoices })}
        />
      )}
    </View>
  );

  return (
    <>
      <PreviewList
        header={header}
        entries={
          hasOpenQuestion
            ? []
            : createPreviewEntries(draft, review.rows, isUpdate ? changes : undefined, catalog)
        }
        matchContext={{
          ...matchContext,
          scope: getScopeWithPacks(world, addedPackIds),
          foreignNames: draft.list.foreignNames,
        }}
        onCorrect={(correction) => onCorrect([correction])}
      />
      <MainAction
        icon={Check}
        label={existingList ? t(isUpdate ? 'preview.update' : 'preview.add') : t('preview.create')}
        onPress={submit}
      />
      {isMenuOpen && (
        <UnresolvedRowsMenu
          reviewedRows={review.rows}
          onCorrect={onCorrect}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  header: { gap: spacing.md },
}));
