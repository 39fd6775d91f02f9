import { StyleSheet, View } from 'react-native';
import { Button, spacing } from '../../ui/index.ts';

interface NoticeAction {
  label: string;
  isLoading?: boolean;
  onPress: () => void;
}

/** The buttons of a `Notice`. A false entry is left out. */
export function NoticeActions({ actions }: { actions: (NoticeAction | false)[] }) {
  return (
    <View style={styles.buttons}>
      {actions.map(
        (action) =>
          action && <Button key={action.label} variant="outline" size="compact" {...action} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
});
