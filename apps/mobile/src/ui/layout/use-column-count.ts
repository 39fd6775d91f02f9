import { useWindowMetrics } from '../theme/WindowScope.tsx';

const MIN_COLUMN_WIDTH = 350;
const MAX_COLUMN_COUNT = 5;

/** How many cards fit side by side on a full-width screen. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowMetrics();
  const columnCount = Math.floor(width / (MIN_COLUMN_WIDTH * Math.max(fontScale, 1)));
  return Math.min(Math.max(columnCount, 1), MAX_COLUMN_COUNT);
}
