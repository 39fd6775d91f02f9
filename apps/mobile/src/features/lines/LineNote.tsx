import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, View } from 'react-native';
import { Icon, spacing, Text } from '../../ui/index.ts';

export function LineNote({ note }: { note: string }) {
  return (
    <View style={styles.note}>
      <Icon icon={StickyNote} size={14} color="muted" />
      <Text variant="caption" color="muted" style={styles.noteText}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  noteText: { flex: 1 },
});
