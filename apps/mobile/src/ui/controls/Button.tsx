import { ActivityIndicator } from 'react-native';
import { KeyHint } from '../keyboard/KeyHint.tsx';
import { Icon, type IconComponent } from '../primitives/Icon.tsx';
import { Text } from '../primitives/Text.tsx';
import { Touchable, type TouchableProps } from '../primitives/Touchable.tsx';
import type { ColorName } from '../theme/palettes.ts';
import { createStyles, useTheme } from '../theme/ThemeScope.tsx';
import { radii, sizes, spacing } from '../theme/tokens.ts';

const CONTENT_COLORS = {
  primary: 'onAccent',
  tinted: 'accent',
  outline: 'text',
  plain: 'accent',
  danger: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_COLORS;
  /** `compact` is 44 points high with narrow padding, for rows of buttons. */
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  /** The key that also presses the button. The caller registers the shortcut. */
  keyHint?: string;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  keyHint,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      {...props}
      // An explicit label would have to contain the visible key hint.
      aria-label={props['aria-label'] ?? (keyHint ? undefined : label)}
      aria-keyshortcuts={keyHint}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} size={size === 'compact' ? 17 : 20} color={color} />}
      <Text
        variant="headline"
        color={color}
        align="center"
        style={[styles.label, size === 'regular' && styles.regularLabel]}
      >
        {label}
      </Text>
      {keyHint ? <KeyHint label={keyHint} color={color} /> : null}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'aria-label'> {
  icon: IconComponent;
  label: string;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({ icon, label, color, fill, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.iconButton, style]}>
      <Icon icon={icon} color={color} fill={fill} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  regular: { minHeight: 50, paddingHorizontal: spacing.lg, gap: spacing.sm },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: spacing.xs },
  primary: { backgroundColor: colors.accent },
  tinted: { backgroundColor: colors.accentTint },
  outline: { borderWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  plain: { paddingHorizontal: spacing.sm },
  danger: { backgroundColor: colors.dangerTint },
  label: { flexShrink: 1 },
  regularLabel: { fontSize: 16 },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
}));
