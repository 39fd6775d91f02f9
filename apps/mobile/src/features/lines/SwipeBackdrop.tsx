import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, Icon, radii, spacing } from '../../ui/index.ts';

export const ACTIVATION_DISTANCE = 16;
export const DELETE_DISTANCE = 110;

export interface SwipeToDeleteProps {
  /** Resolves with whether the row was deleted. */
  onDelete: () => Promise<boolean>;
  marginBottom: number;
  children: ReactNode;
}

/** What a swipe uncovers. */
export function SwipeBackdrop() {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Icon icon={Trash2} color="danger" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.dangerTint,
  },
}));
