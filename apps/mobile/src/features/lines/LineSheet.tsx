import { useEffect } from 'react';
import { useQuery } from '../../data/store/hooks/use-query.ts';
import { observeMaterialLine, observeTaskLine } from '../../data/store/queries/lines.ts';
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
  const language = useLanguage();
  const { world, catalog, actions } = useListContext();
  const material = useQuery(observeMaterialLine, lineId);
  const task = useQuery(observeTaskLine, lineId);
  const line = material ?? task;
  const isGone = line ? line.removed : material === null && task === null;
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);
  if (!line || isGone) return null;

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
        onSave={(note) => actions.setNote(line, note)}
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
