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

/** Subtracts `inset`, the width of the panes beside `children`, from their `useWindowMetrics`. */
export function InsetWindowScope({ inset, children }: { inset: number; children: ReactNode }) {
  const { width, fontScale } = useWindowMetrics();
  return (
    <WindowMetricsContext value={{ width: width - inset, fontScale }}>
      {children}
    </WindowMetricsContext>
  );
}

/** Whether the screen is wide enough to show rows of items as a table. */
export function useHasTables(): boolean {
  const { width, fontScale } = useWindowMetrics();
  return width / Math.max(fontScale, 1) >= sizes.tableBreakpoint;
}

/** Unlike `useWindowDimensions`, this does not render again when a keyboard changes the height. */
export function useWindowMetrics(): { width: number; fontScale: number } {
  return use(WindowMetricsContext);
}

/** Renders again only when the window crosses `sizes.wideBreakpoint`. */
export function useIsWide(): boolean {
  return use(IsWideContext);
}
