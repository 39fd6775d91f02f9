import type { LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useRef } from 'react';

/** A ref for a `ScreenList` that returns to its top when `resetKey` changes. */
export function useListRef(resetKey: string) {
  const listRef = useRef<LegendListRef>(null);
  useLayoutEffect(() => {
    const list = listRef.current;
    if (list && list.getState().scroll > 0)
      void list.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
