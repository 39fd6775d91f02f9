import Activity from 'lucide-react-native/icons/activity';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Package from 'lucide-react-native/icons/package';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import { View } from 'react-native';
import { useAppNavigation } from '../../features/navigation/index.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  Icon,
  radii,
  spacing,
  Text,
  Touchable,
  useHasTables,
  type IconComponent,
} from '../../ui/index.ts';

interface WorldLinkProps {
  icon: IconComponent;
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

function WorldLink({ icon, label, ...props }: WorldLinkProps) {
  const styles = useStyles();
  const isSpacious = useHasTables();
  return (
    <Touchable {...props} style={[styles.link, isSpacious && styles.spaciousLink]}>
      <Icon icon={icon} size={20} color="accent" />
      <Text variant={isSpacious ? 'label' : 'micro'}>{label}</Text>
    </Touchable>
  );
}

interface WorldLinksProps {
  worldId: string;
  /** Omitted in an empty world, whose prompt has its own button. */
  onQuickRequest?: () => void;
}

export function WorldLinks({ worldId, onQuickRequest }: WorldLinksProps) {
  const styles = useStyles();
  const { t } = useTranslation(['worlds', 'activity', 'storage']);
  const navigation = useAppNavigation();
  return (
    <View style={styles.links}>
      <WorldLink
        icon={Pickaxe}
        label={t('home.gather')}
        onPress={() => navigation.navigate('Village', { worldId, view: 'gather' })}
      />
      <WorldLink
        icon={Package}
        label={t('storage:title')}
        onPress={() => navigation.navigate('Storage', { worldId })}
      />
      <WorldLink
        icon={Activity}
        label={t('activity:title')}
        onPress={() => navigation.navigate('Activity', { worldId })}
      />
      {onQuickRequest && (
        <WorldLink
          icon={ListPlus}
          label={t('home.request')}
          aria-label={t('home.quickRequest')}
          onPress={onQuickRequest}
        />
      )}
      <WorldLink
        icon={BookOpen}
        label={t('home.catalog')}
        onPress={() => navigation.navigate('WorldCatalog', { worldId })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  link: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: 48,
    minHeight: 54,
    padding: spacing.xxs,
    borderRadius: radii.lg,
  },
  spaciousLink: { flexDirection: 'row', gap: spacing.sm },
}));
