import { parseText } from '@village-planner/domain/validation';
import { useEffect } from 'react';
import { useLanguage, useTranslation } from '../../i18n/index.ts';
import { getLineName, isTask } from '../filter/arrange-lines.ts';
import { CustomIconSheet } from '../items/IconSheets.tsx';
import { JobSheet } from '../jobs/JobSheet.tsx';
import { ReplaceItemSheet } from '../replace/ReplaceItemSheet.tsx';
import { createJobTarget } from './job-target.ts';
import { LineAmountSheet } from './LineAmountSheet.tsx';
import { LineMenu } from './LineMenu.tsx';
import { useListContext, type LineSheetKind } from './list-context.ts';
import { TargetSheet } from './TargetSheet.tsx';
import { TextSheet } from './TextSheet.tsx';
import { useLine } from './use-line.ts';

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
  const line = useLine(lineId);
  const isGone = line === null;
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);
  if (!line) return null;

  const name = getLineName(line, catalog, language);
  if (kind === 'job') {
    const targets = [createJobTarget(line, catalog, language)];
    return <JobSheet worldId={world.id} targets={targets} onClose={onClose} />;
  }
  if (kind === 'menu') return <LineMenu line={line} name={name} onClose={onClose} />;
  if (kind === 'note') {
    return (
      <TextSheet
        title={name}
        field={parseText('note', line.note).ok ? 'note' : 'joinedNote'}
        label={t('line.note')}
        hint={t('line.noteHint')}
        initialText={line.note}
        onSave={(note) => actions.setNote(line, name, note)}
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
        onSave={(title) => actions.renameTask(line, title)}
        onClose={onClose}
      />
    );
  }
  if (kind === 'icon')
    return <CustomIconSheet worldId={world.id} itemId={line.itemId} onClose={onClose} />;
  if (kind === 'target') return <TargetSheet line={line} name={name} onClose={onClose} />;
  if (kind === 'replace') {
    return (
      <ReplaceItemSheet world={world} catalog={catalog} line={line} name={name} onClose={onClose} />
    );
  }
  return <LineAmountSheet line={line} name={name} onClose={onClose} />;
}
