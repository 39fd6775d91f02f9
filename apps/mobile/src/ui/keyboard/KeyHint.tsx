import { IS_TOUCH_DEVICE } from '../../platform/pointer';
import { Text } from '../primitives/Text.tsx';
import type { ColorName } from '../theme/palettes.ts';
import { createStyles, useTheme } from '../theme/ThemeScope.tsx';
import { spacing } from '../theme/tokens.ts';

/** The key that operates the enclosing control. Renders nothing on a touch device. */
export function KeyHint({ label, color = 'muted' }: { label: string; color?: ColorName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (IS_TOUCH_DEVICE) return null;
  return (
    <Text
      aria-hidden
      variant="micro"
      color={color}
      align="center"
      style={[styles.key, { borderColor: colors[color] }]}
    >
      {label}
    </Text>
  );
}

const useStyles = createStyles(() => ({
  key: {
    minWidth: 18,
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: 5,
  },
}));
