import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useIsWide } from '../../ui/index.ts';

interface ControlsLayoutProps {
  progress: ReactNode;
  buttons: ReactNode;
}

/** Puts a card's progress above its quick buttons, or beside them in a wide window. */
export function ControlsLayout({ progress, buttons }: ControlsLayoutProps) {
  const isWide = useIsWide();
  if (!isWide || !buttons) {
    return (
      <>
        {progress}
        {buttons}
      </>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.progress}>{progress}</View>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1 },
  buttons: { width: 340 },
});
