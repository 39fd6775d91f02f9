import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { MatchContext } from '@village-planner/catalog/material-lists';
import { useState } from 'react';
import { useTranslation } from '../../i18n/index.ts';
import { ConfirmDialog } from '../../ui/index.ts';
import { readDraft, type ImportDraft, type RowCorrection } from './import-draft.ts';

/**
 * The state of a screen that takes a list's text and then previews its draft. Until `isSaved`, Back
 * leads from the preview to the text, and asks through `discardDialog` before it loses input.
 */
export function useImportSteps(isSaved: boolean) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [draft, setDraft] = useState<ImportDraft>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  async function rereadDraft(changedDraft: ImportDraft, context: MatchContext): Promise<void> {
    const result = await readDraft(changedDraft, context);
    if (typeof result !== 'string') setDraft(result);
  }

  function addCorrections(corrections: readonly RowCorrection[]): void {
    setDraft(
      (current) => current && { ...current, corrections: [...current.corrections, ...corrections] },
    );
  }

  function leaveStep(action: NavigationAction): void {
    if (draft) setDraft(undefined);
    else navigation.dispatch(action);
  }

  const hasUnsavedInput = draft ? draft.corrections.length > 0 : text.trim() !== '';
  usePreventRemove(!isSaved && (hasUnsavedInput || draft !== undefined), ({ data }) => {
    if (hasUnsavedInput) setBlockedAction(data.action);
    else leaveStep(data.action);
  });

  const discardDialog = blockedAction && (
    <ConfirmDialog
      isDestructive
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => leaveStep(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
  return { text, setText, draft, setDraft, rereadDraft, addCorrections, discardDialog };
}
