import type { ReactNode } from 'react';

/** On a phone a covered screen keeps its layout, and stays visible during a transition. */
export function FreezeWhileHidden({ children }: { children: ReactNode }) {
  return children;
}
