import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon.tsx';
import { Text } from '../primitives/Text.tsx';
import { Touchable } from '../primitives/Touchable.tsx';
import { createStyles } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';
import { useIsWide } from '../theme/WindowScope.tsx';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** `radio`: one of several. `checkbox`: a toggle. `button`: opens something. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconComponent;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected = false, role = 'radio', icon, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  /** Wraps onto more lines. Otherwise a narrow window scrolls the row from edge to edge. */
  isWrapping?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, isWrapping = false, children }: ChipRowProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  if (isWrapping || isWide) {
    return (
      <View role="group" aria-label={label} style={styles.wrappingRow}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
