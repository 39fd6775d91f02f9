import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { useWorld } from '../data/store/hooks/use-rows.ts';
import { getRouteWorldId } from '../features/navigation/index.ts';
import { ThemeScope } from '../ui/index.ts';

export function WorldThemeScope({ worldId, children }: { worldId?: string; children: ReactNode }) {
  const themeId = useWorld(worldId)?.theme;
  return <ThemeScope themeId={themeId}>{children}</ThemeScope>;
}

/** Gives views outside the stacks, such as the tab bar, the accent of the focused screen. */
export function FocusedWorldThemeScope({ children }: { children: ReactNode }) {
  const container = use(NavigationContainerRefContext);
  const [worldId, setWorldId] = useState<string>();
  useEffect(
    () =>
      container?.addListener('state', () =>
        setWorldId(getRouteWorldId(container.getCurrentRoute())),
      ),
    [container],
  );
  return <WorldThemeScope worldId={worldId}>{children}</WorldThemeScope>;
}
