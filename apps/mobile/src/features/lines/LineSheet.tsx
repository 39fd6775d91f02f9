import { useEffect } from 'react';
import { useQuerySelector, useStore } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLines, observeTaskLines } from '../../data/store/queries/lines.ts';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { isTask } from '../filter/arrange-lines.ts';
import { AmountSheet } from '../log/AmountSheet.tsx';
import { ReplaceItemSheet } from '../replace/ReplaceItemSheet.tsx';
import { LineMenu } from './LineMenu.tsx';
import { useListContext, type LineSheetKind } from './list-context.ts';
import { TargetSheet } from './TargetSheet.tsx';
import { TextSheet } from './TextSheet.tsx';

interface LineSheetProps {
  kind: LineSheetKind;
  lineId: string;
  onClose: () => void;
}

/** The open sheet of one line. It follows the line, so a friend's change shows in it at once. */
export function LineSheet({ kind, lineId, onClose }: LineSheetProps) {
  const { t } = useTranslation('lists');
  const store = useStore();
  const language = useLanguage();
  const { world, listId, catalog, actions } = useListContext();
  const material = useQuerySelector(observeMaterialLines(store, listId), (lines) =>
    lines.get(lineId),
  );
  const task = useQuerySelector(observeTaskLines(store, listId), (tasks) => tasks.get(lineId));
  const line = material ?? task;
  const isGone = !line || line.removed;
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);
  if (isGone) return null;

  const name = isTask(line) ? line.title : catalog.getName(line.itemId, language);
  if (kind === 'menu') return <LineMenu line={line} name={name} onClose={onClose} />;
  if (kind === 'note') {
    return (
      <TextSheet
        title={name}
        field="note"
        label={t('line.note')}
        hint={t('line.noteHint')}
        initialText={line.note}
        onSave={(note) => actions.annotateLine(line, { note })}
        onClose={onClose}
      />
    );
  }
  if (isTask(line)) {
    return (
      <TextSheet
        title={t('task.edit')}
        field="taskTitle"
        label={t('task.title')}
        initialText={line.title}
        onSave={(title) => actions.updateTask(line, { title })}
        onClose={onClose}
      />
    );
  }
  if (kind === 'target') return <TargetSheet line={line} name={name} onClose={onClose} />;
  if (kind === 'replace') {
    return (
      <ReplaceItemSheet world={world} catalog={catalog} line={line} name={name} onClose={onClose} />
    );
  }
  return (
    <AmountSheet
      itemId={line.itemId}
      itemName={name}
      stackSize={catalog.getStackSize(line.itemId)}
      have={line.have}
      target={line.target}
      onLog={(entry) => actions.logAmount(line.itemId, name, entry)}
      onClose={onClose}
    />
  );
}
