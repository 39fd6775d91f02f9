import {
  assessRemainder,
  isSameBuild,
  type ListLine,
} from '@village-planner/catalog/material-lists';
import type { List, MaterialLine } from '@village-planner/domain';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from '../../i18n/index.ts';
import { Button, Notice } from '../../ui/index.ts';

interface NamesakeNoticeProps {
  /** The world's lists that have the new list's name. */
  namesakes: readonly List[];
  worldLines: readonly MaterialLine[];
  importedText: string;
  importedLines: readonly ListLine[];
  onUpdate: (listId: string) => void;
}

/** Offers an update only for a newer export of the same build: a shared name does not prove one. */
export function NamesakeNotice({
  namesakes,
  worldLines,
  importedText,
  importedLines,
  onUpdate,
}: NamesakeNoticeProps) {
  const { t } = useTranslation('transfer');
  if (namesakes.length === 0) return null;
  const sameBuild = namesakes.find(({ id, name }) => {
    const lines = worldLines.filter(({ listId }) => listId === id);
    const isRemainder = assessRemainder(lines, importedLines, importedText) === 'likely';
    return !isRemainder && importedLines.length > 0 && isSameBuild(name, lines, importedLines);
  });
  return (
    <Notice icon={Info} message={t('preview.namesakeList')}>
      {sameBuild && (
        <Button
          size="compact"
          variant="outline"
          label={t('preview.updateNamesake')}
          onPress={() => onUpdate(sameBuild.id)}
        />
      )}
    </Notice>
  );
}
