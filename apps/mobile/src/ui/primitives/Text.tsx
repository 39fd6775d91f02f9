import {
  Platform,
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../theme/palettes.ts';
import { createStyles } from '../theme/ThemeScope.tsx';
import { typography } from '../theme/tokens.ts';

/** react-native-web's default font stack omits `system-ui`. */
export const SYSTEM_FONT_FAMILY = Platform.select({ web: 'system-ui, sans-serif' });

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for a number that changes in place. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles.font,
        styles[variant],
        align && styles[align],
        isTabular && styles.tabular,
        colorStyles[color],
        style,
      ]}
    />
  );
}

/** `aria-level` is read by browsers only, so React Native's types omit it. */
export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="title" {...props} />;
}

// react-native-web caches the class names of registered styles, but compiles inline ones each time.
const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...typography,
  font: { fontFamily: SYSTEM_FONT_FAMILY },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
