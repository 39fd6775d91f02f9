import { isCustomItemId } from '@village-planner/catalog/items';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import BookOpen from 'lucide-react-native/icons/book-open';
import Image from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLiveTasks } from '../../data/store/hooks/use-live-lines.ts';
import { useTranslation } from '../../i18n/index.ts';
import { ItemSlot, Row, RowGroup, Sheet } from '../../ui/index.ts';
import { getLineRemaining, isTask, type Line } from '../filter/arrange-lines.ts';
import { getLineSubject } from '../jobs/job-subjects.ts';
import { JobMenuRows } from '../jobs/JobMenuRows.tsx';
import { JobShares } from '../jobs/JobShares.tsx';
import { useAppNavigation } from '../navigation/index.ts';
import { useListContext, type LineSheetKind } from './list-context.ts';
import { useTakeAmount } from './use-take-amount.ts';

/** Empty for a material line. */
function useMoveActions(line: Line) {
  const { t } = useTranslation('lists');
  const { actions } = useListContext();
  const tasks = useLiveTasks(line.listId) ?? [];
  const index = tasks.findIndex(({ id }) => id === line.id);
  if (index === -1) return [];
  const createMover = (toIndex: number) => () => void actions.moveTask(tasks, index, toIndex);
  return [
    index > 1 && { icon: ArrowUpToLine, label: t('task.moveToTop'), onPress: createMover(0) },
    index > 0 && { icon: ArrowUp, label: t('task.moveUp'), onPress: createMover(index - 1) },
    index < tasks.length - 1 && {
      icon: ArrowDown,
      label: t('task.moveDown'),
      onPress: createMover(index + 1),
    },
  ];
}

interface LineMenuProps {
  line: Line;
  name: string;
  onClose: () => void;
}

export function LineMenu({ line, name, onClose }: LineMenuProps) {
  const { t } = useTranslation(['lists', 'worlds', 'common']);
  const navigation = useAppNavigation();
  const { catalog, actions, openLineSheet, toggleSelection } = useListContext();
  const takeAmount = useTakeAmount(line);
  const moveActions = useMoveActions(line);
  const item = isTask(line) ? undefined : catalog.findItem(line.itemId);
  const createOpener = (kind: LineSheetKind) => () => openLineSheet(kind, line.id);
  const jobTarget = {
    worldId: line.worldId,
    subject: getLineSubject(line),
    neededAmount: getLineRemaining(line),
  };
  const menuActions = [
    !isTask(line) &&
      takeAmount > 0 && {
        icon: PackageOpen,
        label: t('line.take', { amount: takeAmount }),
        onPress: () => void actions.takeSpareItems(line.itemId, name),
      },
    isTask(line)
      ? { icon: Pencil, label: t('task.edit'), onPress: createOpener('title') }
      : { icon: Pencil, label: t('line.editTarget'), onPress: createOpener('target') },
    {
      icon: StickyNote,
      label: t(line.note === '' ? 'line.addNote' : 'line.editNote'),
      onPress: createOpener('note'),
    },
    ...moveActions,
    !isTask(line) && {
      icon: Replace,
      label: t('line.replace'),
      onPress: createOpener('replace'),
    },
    !isTask(line) &&
      isCustomItemId(line.itemId) && {
        icon: Image,
        label: t('worlds:customIcon.title'),
        onPress: createOpener('icon'),
      },
    item !== undefined && {
      icon: BookOpen,
      label: t('line.showItem'),
      onPress: () => navigation.push('ItemDetail', { itemId: item.id, worldId: line.worldId }),
    },
    { icon: ListChecks, label: t('selection.start'), onPress: () => toggleSelection(line.id) },
    {
      icon: Trash2,
      label: t('common:delete'),
      isDestructive: true,
      onPress: () =>
        void (isTask(line) ? actions.removeTask(line) : actions.removeLine(line.itemId, name)),
    },
  ].filter((action) => action !== false);
  return (
    <Sheet
      title={name}
      subtitle={line.note}
      leading={!isTask(line) && <ItemSlot itemId={line.itemId} />}
      onClose={onClose}
    >
      <JobShares {...jobTarget} stackSize={isTask(line) ? 1 : catalog.getStackSize(line.itemId)} />
      <RowGroup>
        <JobMenuRows
          {...jobTarget}
          name={name}
          onOpenSheet={createOpener('job')}
          onClose={onClose}
        />
        {menuActions.map(({ label, onPress, ...rowProps }) => (
          <Row
            key={label}
            {...rowProps}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
