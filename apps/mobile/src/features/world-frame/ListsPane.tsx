import type { Route } from '@react-navigation/native';
import type { World } from '@village-planner/domain';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n/index.ts';
import { IS_TOUCH_DEVICE } from '../../platform/pointer';
import {
  Button,
  createStyles,
  ItemSlot,
  radii,
  Row,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { HaulSheet } from '../haul/HaulSheet.tsx';
import { ListSections } from '../lists/ListSections.tsx';
import { useAppNavigation, type StackParamList } from '../navigation/index.ts';
import { KeysSheet } from './KeysSheet.tsx';
import { VillageCard } from './VillageCard.tsx';

interface ListsPaneProps {
  world: World;
  /** The route of the screen beside the pane. */
  route: Route<string> | undefined;
}

/** A world's main action and lists, beside a screen in a wide window. */
export function ListsPane({ world, route }: ListsPaneProps) {
  const styles = useStyles();
  const { t } = useTranslation(['worlds', 'storage']);
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [sheet, setSheet] = useState<'haul' | 'keys'>();
  const closeSheet = () => setSheet(undefined);
  const worldId = world.id;
  const listParams =
    route?.name === 'ListDetail' ? (route.params as StackParamList['ListDetail']) : undefined;

  const isStorageOpen = route?.name === 'Storage';

  const worldCards = (
    <View style={styles.worldCards}>
      <VillageCard worldId={worldId} isSelected={route?.name === 'Village'} />
      <Row
        position="only"
        icon={Package}
        title={t('storage:title')}
        aria-current={isStorageOpen ? 'page' : undefined}
        onPress={() => navigation.navigate('Storage', { worldId }, { pop: true })}
        style={[styles.storage, isStorageOpen && styles.selected]}
      />
    </View>
  );
  const keysButton = (
    <Button
      variant="plain"
      size="compact"
      icon={Keyboard}
      label={t('keys.title')}
      keyHint="?"
      onPress={() => setSheet('keys')}
    />
  );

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
          <ItemSlot itemId={world.icon} size={33} />
          <Text variant="title" style={styles.worldName}>
            {world.name}
          </Text>
        </Touchable>
        <Button
          size="compact"
          label={t('storage:haul.title')}
          keyHint="H"
          onPress={() => setSheet('haul')}
          style={styles.haulButton}
        />
      </View>
      <ListSections
        isInPane
        worldId={worldId}
        selectedListId={listParams?.listId}
        header={worldCards}
        footer={IS_TOUCH_DEVICE ? undefined : keysButton}
      />
      {sheet === 'haul' && <HaulSheet worldId={worldId} onClose={closeSheet} />}
      {sheet === 'keys' && <KeysSheet onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pane: { flex: 1, borderRightWidth: 1, borderColor: colors.line },
  header: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md },
  worldLink: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderRadius: radii.md,
  },
  worldName: { flex: 1 },
  haulButton: { gap: spacing.sm },
  worldCards: { gap: spacing.sm },
  storage: { minHeight: sizes.touchTarget },
  selected: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
}));
