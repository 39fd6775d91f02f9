import Ellipsis from 'lucide-react-native/icons/ellipsis';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Icon, IconButton, MemberAvatar, sizes, spacing, Text, Touchable } from '../../ui/index.ts';
import { useListContext } from './list-context.ts';
import { useClaimant } from './use-claimant.ts';

/** Opens a line's menu, which has the swipe and long-press actions, and shows the claimant. */
export function LineMenuButton({ lineId, name }: { lineId: string; name: string }) {
  const { t } = useTranslation('lists');
  const { world, openLineSheet } = useListContext();
  const claimant = useClaimant(world.id, lineId);
  const label = t('line.options', { name });
  const openMenu = () => openLineSheet('menu', lineId);
  if (!claimant)
    return <IconButton icon={Ellipsis} color="muted" label={label} onPress={openMenu} />;
  return (
    <Touchable
      aria-label={`${label}. ${claimant.description}`}
      onPress={openMenu}
      style={styles.claimant}
    >
      <MemberAvatar {...claimant.avatar} />
    </Touchable>
  );
}

export function LineNote({ note }: { note: string }) {
  return (
    <View style={styles.note}>
      <Icon icon={StickyNote} size={14} color="muted" />
      <Text variant="caption" style={styles.noteText}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  claimant: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  noteText: { flex: 1 },
});
