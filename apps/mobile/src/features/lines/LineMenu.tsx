import BookOpen from 'lucide-react-native/icons/book-open';
import Hand from 'lucide-react-native/icons/hand';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from '../../i18n/index.ts';
import { ActionMenu, ItemSlot } from '../../ui/index.ts';
import { isTask, type Line } from '../filter/arrange-lines.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { useListContext, type LineSheetKind } from './list-context.ts';
import { useClaimant } from './use-claimant.ts';

export function LineMenu({
  line,
  name,
  onClose,
}: {
  line: Line;
  name: string;
  onClose: () => void;
}) {
  const { t } = useTranslation(['lists', 'common']);
  const navigation = useAppNavigation();
  const { catalog, actions, openLineSheet } = useListContext();
  const claimant = useClaimant(line.worldId, line.id);
  const item = isTask(line) ? undefined : catalog.findItem(line.itemId);
  const createOpener = (kind: LineSheetKind) => () => openLineSheet(kind, line.id);
  return (
    <ActionMenu
      title={name}
      subtitle={claimant?.description}
      leading={!isTask(line) && <ItemSlot itemId={line.itemId} />}
      onClose={onClose}
      actions={[
        !claimant?.isOwnClaim && {
          icon: Hand,
          label: t('line.claim'),
          onPress: () => void actions.claimLine(line),
        },
        claimant !== null && {
          icon: UserMinus,
          label: t('line.release'),
          onPress: () => void actions.releaseLine(line),
        },
        isTask(line)
          ? { icon: Pencil, label: t('task.edit'), onPress: createOpener('title') }
          : { icon: Pencil, label: t('line.editTarget'), onPress: createOpener('target') },
        {
          icon: StickyNote,
          label: t(line.note === '' ? 'line.addNote' : 'line.editNote'),
          onPress: createOpener('note'),
        },
        !isTask(line) && {
          icon: Replace,
          label: t('line.replace'),
          onPress: createOpener('replace'),
        },
        item !== undefined && {
          icon: BookOpen,
          label: t('line.showItem'),
          onPress: () => navigation.push('ItemDetail', { itemId: item.id, worldId: line.worldId }),
        },
        {
          icon: Trash2,
          label: t('common:delete'),
          isDestructive: true,
          onPress: () =>
            void (isTask(line) ? actions.removeTask(line) : actions.removeLine(line.itemId, name)),
        },
      ]}
    />
  );
}
