import type { ListKind } from '@village-planner/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWorld } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import {
  createStyles,
  IconButton,
  ItemSlot,
  radii,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { useAppNavigation } from '../navigation/index.ts';
import { ListSections } from './ListSections.tsx';
import { NewListSheet } from './ListSheets.tsx';

interface WorldListsPaneProps {
  worldId: string;
  selectedListId: string;
}

/** A world's lists, shown beside the open list in a wide window. */
export function WorldListsPane({ worldId, selectedListId }: WorldListsPaneProps) {
  const styles = useStyles();
  const { t } = useTranslation('worlds');
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const world = useWorld(worldId);
  const [newListKind, setNewListKind] = useState<ListKind>();
  if (!world) return null;

  return (
    <View
      role="navigation"
      aria-label={t('listsOf', { name: world.name })}
      style={[styles.pane, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        <Touchable
          style={styles.worldLink}
          onPress={() => navigation.popTo('WorldHome', { worldId })}
        >
          <ItemSlot itemId={world.icon} />
          <Text variant="title" style={styles.worldName}>
            {world.name}
          </Text>
        </Touchable>
        <IconButton
          icon={Plus}
          color="accent"
          label={t('list.new')}
          onPress={() => setNewListKind('materials')}
        />
      </View>
      <ListSections
        worldId={worldId}
        columnCount={1}
        selectedListId={selectedListId}
        onCreateList={setNewListKind}
      />
      {newListKind && (
        <NewListSheet
          worldId={worldId}
          initialKind={newListKind}
          onClose={() => setNewListKind(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { width: 330, borderRightWidth: 1, borderColor: colors.line },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
  },
  worldLink: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.md,
  },
  worldName: { flex: 1 },
}));
