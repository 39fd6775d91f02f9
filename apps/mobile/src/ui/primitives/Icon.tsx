import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/palettes.ts';
import { useTheme } from '../theme/ThemeScope.tsx';

/** Import each icon from `lucide-react-native/icons/<name>`; the package root bundles all of them. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ icon: Glyph, size = 22, color = 'text', fill }: IconProps) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      fill={fill ? colors[fill] : 'none'}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
