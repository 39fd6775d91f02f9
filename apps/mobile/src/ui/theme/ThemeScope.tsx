import { createContext, use, useSyncExternalStore, type ReactNode } from 'react';
import {
  Appearance as SystemAppearance,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { getTheme, type Appearance, type Theme } from './palettes.ts';

export const ThemeContext = createContext(getTheme(undefined, 'light'));

const SystemAppearanceContext = createContext<Appearance>('light');

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = SystemAppearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getSystemAppearance(): Appearance {
  return SystemAppearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/**
 * The app's only reader of the system's appearance. Chromium drops a media query's change event if
 * the query is read first, which `useColorScheme` does in every render.
 */
export function SystemAppearanceScope({ children }: { children: ReactNode }) {
  const appearance = useSyncExternalStore(subscribeToAppearance, getSystemAppearance);
  return <SystemAppearanceContext value={appearance}>{children}</SystemAppearanceContext>;
}

interface ThemeScopeProps {
  /** A world's `theme`. Omitted: Plains. */
  themeId?: string;
  /** Omitted: the system's. */
  appearance?: Appearance;
  children: ReactNode;
}

/** Gives its subtree a biome's accent. */
export function ThemeScope({ themeId, appearance, children }: ThemeScopeProps) {
  const systemAppearance = use(SystemAppearanceContext);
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
