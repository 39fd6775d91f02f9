import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from './tokens.ts';

const WindowMetricsContext = createContext({ width: 0, fontScale: 1 });
const IsWideContext = createContext(false);

/** Subscribes to the window's size once for the whole app, so that list rows do not. */
export function WindowScope({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <WindowMetricsContext value={{ width, fontScale }}>
      <IsWideContext value={width >= sizes.wideBreakpoint}>{children}</IsWideContext>
    </WindowMetricsContext>
  );
}

/** Unlike `useWindowDimensions`, this does not render again when a keyboard changes the height. */
export function useWindowMetrics(): { width: number; fontScale: number } {
  return use(WindowMetricsContext);
}

/** Renders again only when the window crosses `sizes.wideBreakpoint`. */
export function useIsWide(): boolean {
  return use(IsWideContext);
}
