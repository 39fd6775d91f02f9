import { sizes } from '../ui/theme/tokens.ts';

const LISTS_PANE_WIDTH = 252;
const GROUP_PANE_WIDTH = 272;

/**
 * The widths of the panes beside a world's screen, or 0 for a pane that is not shown. A pane appears
 * only if a table still fits beside it. `routeName` is undefined outside a world.
 */
export function getPaneWidths(
  window: { width: number; fontScale: number },
  routeName: string | undefined,
) {
  const scale = Math.max(window.fontScale, 1);
  const listsWidth = LISTS_PANE_WIDTH * scale;
  const groupWidth = GROUP_PANE_WIDTH * scale;
  const freeWidth = window.width - sizes.railWidth - sizes.tableBreakpoint * scale;

  if (!routeName || window.width < sizes.wideBreakpoint) return { listsWidth: 0, groupWidth: 0 };
  // World Home shows the lists itself.
  if (routeName === 'WorldHome') return { listsWidth: 0, groupWidth };
  return {
    listsWidth: freeWidth >= listsWidth ? listsWidth : 0,
    groupWidth: freeWidth >= listsWidth + groupWidth ? groupWidth : 0,
  };
}
