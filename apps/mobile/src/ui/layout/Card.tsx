import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading } from '../primitives/Text.tsx';
import { Touchable, type TouchableProps } from '../primitives/Touchable.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, spacing } from '../theme/tokens.ts';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

/** A card that is one control, so it must contain no other. */
export function PressableCard({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.card, style]} />;
}

export function SectionLabel({ children, trailing }: { children: string; trailing?: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.sectionLabel}>
      <Heading variant="label" color="muted" style={styles.sectionTitle}>
        {children}
      </Heading>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  sectionLabel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  sectionTitle: { flex: 1 },
}));
