import Ellipsis from 'lucide-react-native/icons/ellipsis';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/index.ts';
import { Icon, IconButton, MemberAvatar, sizes, spacing, Text, Touchable } from '../../ui/index.ts';
import { useListContext } from './list-context.ts';
import { useClaimant } from './use-claimant.ts';

interface ClaimantButtonProps {
  memberId: string;
  label: string;
  onPress: () => void;
}

function ClaimantButton({ memberId, label, onPress }: ClaimantButtonProps) {
  const claimant = useClaimant(useListContext().world.id, memberId);
  if (!claimant) return null;
  return (
    <Touchable
      aria-label={`${label}. ${claimant.description}`}
      onPress={onPress}
      style={styles.claimant}
    >
      <MemberAvatar {...claimant.avatar} />
    </Touchable>
  );
}

interface LineMenuButtonProps {
  lineId: string;
  claimedBy: string | null;
  name: string;
}

/** Opens a line's menu, which has the swipe and long-press actions, and shows the claimant. */
export function LineMenuButton({ lineId, claimedBy, name }: LineMenuButtonProps) {
  const { t } = useTranslation('lists');
  const { openLineSheet } = useListContext();
  const buttonProps = {
    label: t('line.options', { name }),
    onPress: () => openLineSheet('menu', lineId),
  };
  if (claimedBy !== null) return <ClaimantButton memberId={claimedBy} {...buttonProps} />;
  return <IconButton icon={Ellipsis} color="muted" {...buttonProps} />;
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
