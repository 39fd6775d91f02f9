import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radii, spacing, type RowPosition } from '../../ui/index.ts';
import { SwipeToDelete } from './SwipeToDelete.tsx';

interface LineFrameProps {
  name: string;
  position: RowPosition;
  testID: string;
  onDelete: () => Promise<boolean>;
  children: ReactNode;
}

/** One line's part of a section's card. */
export function LineFrame({ name, position, testID, onDelete, children }: LineFrameProps) {
  const styles = useStyles();
  return (
    <SwipeToDelete onDelete={onDelete}>
      <View role="group" aria-label={name} testID={testID} style={[styles.frame, styles[position]]}>
        {children}
      </View>
    </SwipeToDelete>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { paddingHorizontal: spacing.sm, borderColor: colors.line, backgroundColor: colors.card },
  only: { borderRadius: radii.lg },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  middle: { borderTopWidth: 1 },
  last: { borderTopWidth: 1, borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
}));
