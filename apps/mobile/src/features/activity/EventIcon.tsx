import type { ActivityEvent } from '@village-planner/domain';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Flag from 'lucide-react-native/icons/flag';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Puzzle from 'lucide-react-native/icons/puzzle';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { createStyles, Icon, ItemSlot, radii, type IconComponent } from '../../ui/index.ts';

const SIZE = 36;

type IconsByType = Partial<Record<ActivityEvent['type'], IconComponent>>;

const GOAL_ICONS: IconsByType = { completed: Trophy, taskDone: SquareCheck, listFinished: Flag };
const ICONS_WITHOUT_ITEM: IconsByType = {
  taskAdded: ListPlus,
  taskRemoved: Trash,
  listCreated: ListPlus,
  listArchived: Archive,
  listUnarchived: ArchiveRestore,
  listDeleted: Trash,
  restored: Undo2,
  jobAsked: Users,
  gameChanged: Puzzle,
  memberJoined: UserPlus,
  memberLeft: UserMinus,
};

export function EventIcon({ event: { type, itemId } }: { event: ActivityEvent }) {
  const styles = useStyles();
  const goalIcon = GOAL_ICONS[type];
  const icon = goalIcon ?? (itemId === null ? ICONS_WITHOUT_ITEM[type] : undefined);
  if (!icon) return <ItemSlot itemId={itemId} size={SIZE} />;
  return (
    <View style={[styles.tile, goalIcon && styles.goalTile]}>
      <Icon icon={icon} size={19} color={goalIcon ? 'accent' : 'muted'} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.sunken,
  },
  goalTile: { backgroundColor: colors.accentTint },
}));
