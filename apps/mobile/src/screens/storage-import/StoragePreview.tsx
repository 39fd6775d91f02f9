import {
  createRememberOps,
  type FileAnswers,
  type MatchContext,
} from '@village-planner/catalog/material-lists';
import type { StorageItem } from '@village-planner/domain';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FileQuestions } from '../../features/import/FileQuestions.tsx';
import type { ImportDraft, RowCorrection } from '../../features/import/import-draft.ts';
import { createPreviewEntries } from '../../features/import/preview-entries.ts';
import { PreviewList } from '../../features/import/PreviewList.tsx';
import { UnresolvedRowsMenu } from '../../features/import/UnresolvedRowsMenu.tsx';
import {
  createStorageOps,
  STORAGE_MODES,
  type StorageMode,
} from '../../features/storage/storage-ops.ts';
import { useSaveChange } from '../../features/undo/use-save-change.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  MainAction,
  Notice,
  SegmentedControl,
  showToast,
  spacing,
  useSubmit,
} from '../../ui/index.ts';
import { reviewStorageDraft } from './review-storage-draft.ts';

interface StoragePreviewProps {
  worldId: string;
  storageItems: readonly StorageItem[];
  matchContext: MatchContext;
  draft: ImportDraft;
  onAnswer: (answers: FileAnswers) => void;
  onCorrect: (corrections: readonly RowCorrection[]) => void;
  onSaved: () => void;
}

export function StoragePreview({
  worldId,
  storageItems,
  matchContext,
  draft: sourceDraft,
  onAnswer,
  onCorrect,
  onSaved,
}: StoragePreviewProps) {
  const { t } = useTranslation(['storage', 'transfer', 'logging']);
  const saveChange = useSaveChange(worldId);
  const [mode, setMode] = useState<StorageMode>('total');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { catalog } = matchContext;
  const { draft, rows, reviewedRows, lines, usesHeldColumn, hasOpenQuestion } = reviewStorageDraft(
    sourceDraft,
    catalog,
  );

  function saveLines(): Promise<boolean> {
    const itemsById = new Map(storageItems.map((item) => [item.itemId, item]));
    const opsByItem = lines
      .map(({ itemId, target, note }) => {
        const item = itemsById.get(itemId) ?? { itemId, have: 0, note: '' };
        return createStorageOps(item, { mode, amount: target, note });
      })
      .filter((ops) => ops.length > 0);
    if (opsByItem.length === 0) {
      showToast({ message: t('paste.unchanged') });
      return Promise.resolve(true);
    }
    const ops = [...opsByItem.flat(), ...createRememberOps(draft.list.rows, rows)];
    const description = t('paste.saved', { count: opsByItem.length });
    return saveChange({ ops, description }, { changeKind: 'storage' });
  }

  const { submit } = useSubmit(() => {
    if (hasOpenQuestion) {
      showToast({ tone: 'error', message: t('transfer:questions.answerFirst') });
    } else if (reviewedRows.some(({ status }) => status === 'unresolved')) {
      setIsMenuOpen(true);
    } else if (lines.length === 0) {
      showToast({ tone: 'error', message: t('transfer:preview.nothingToImport') });
    } else {
      return saveLines();
    }
    return false;
  }, onSaved);

  const header = (
    <View style={styles.header}>
      <SegmentedControl
        label={t('paste.mode')}
        options={STORAGE_MODES.map((value) => ({
          value,
          label: t(`logging:sheet.modes.${value}`),
        }))}
        value={mode}
        onChange={setMode}
      />
      <Notice
        icon={Info}
        tone={mode === 'total' ? 'neutral' : 'warning'}
        message={t(`paste.hints.${mode}`)}
      />
      {usesHeldColumn && <Notice icon={Info} message={t('paste.heldColumn')} />}
      <FileQuestions
        amountTitle={t('paste.amountQuestion')}
        questions={draft.list.questions}
        answers={draft.answers}
        onChange={onAnswer}
      />
    </View>
  );
  return (
    <>
      <PreviewList
        header={header}
        entries={
          hasOpenQuestion ? [] : createPreviewEntries(draft, reviewedRows, undefined, catalog)
        }
        matchContext={{ ...matchContext, foreignNames: draft.list.foreignNames }}
        onCorrect={(correction) => onCorrect([correction])}
      />
      <MainAction icon={Check} label={t(`paste.submit.${mode}`)} onPress={submit} />
      {isMenuOpen && (
        <UnresolvedRowsMenu
          reviewedRows={reviewedRows}
          onCorrect={onCorrect}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
