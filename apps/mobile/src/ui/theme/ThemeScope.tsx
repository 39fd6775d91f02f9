import { createContext, use, type ReactNode } from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { getTheme, type Appearance, type Theme } from './palettes.ts';

export const ThemeContext = createContext(getTheme(undefined, 'light'));

interface ThemeScopeProps {
  /** A world's `theme`. Omitted: Plains. */
  themeId?: string;
  /** Omitted: the system's. */
  appearance?: Appearance;
  children: ReactNode;
}

/** Gives its subtree a biome's accent. */
export function ThemeScope({ themeId, appearance, children }: ThemeScopeProps) {
  const systemAppearance = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={getTheme(themeId, appearance ?? systemAppearance)}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook whose style sheet is built once per theme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const stylesByTheme = new Map<Theme, Readonly<Styles>>();

  function getStyles(theme: Theme) {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
