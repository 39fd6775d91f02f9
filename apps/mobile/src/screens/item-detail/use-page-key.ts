import { useState } from 'react';

/**
 * A React key that changes when a page that was shown stops showing its item, which discards its
 * tab, sheets and scroll offset. `shownItemId` is undefined while the screen is preloaded.
 */
export function usePageKey(shownItemId: string | undefined): number {
  const [page, setPage] = useState({ key: 0, shownItemId });
  if (page.shownItemId !== shownItemId) {
    const wasShown = page.shownItemId !== undefined;
    setPage({ key: wasShown ? page.key + 1 : page.key, shownItemId });
  }
  return page.key;
}
