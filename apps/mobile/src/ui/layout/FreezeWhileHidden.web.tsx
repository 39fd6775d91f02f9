import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/**
 * A browser hides an unfocused screen with `display: none`, where every row measures zero. A
 * virtualized list that renders then never fills its viewport, and mounts rows without end.
 */
export function FreezeWhileHidden({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <Freeze freeze={!isFocused}>{children}</Freeze>;
}
