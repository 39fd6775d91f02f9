import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef } from 'react';

/** The ref of a list that scrolls to its top whenever `resetKey` changes. */
export function useListRef(resetKey: string) {
  const listRef = useRef<LegendListRef>(null);
  useEffect(() => {
    const list = listRef.current;
    if (list?.getState().scroll) void list.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
