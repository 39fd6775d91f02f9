import type { ReactNode } from 'react';
import { useQuery } from '../data/store/hooks/use-query.ts';
import { observeCustomIcons } from '../data/store/queries/custom-items.ts';
import { IconOverridesContext, NO_ICON_OVERRIDES } from '../ui/index.ts';

/** Draws the world's custom items, anywhere in `children`, with the icons chosen for them. */
export function WorldIconScope({
  worldId = '',
  children,
}: {
  worldId?: string;
  children: ReactNode;
}) {
  const icons = useQuery(observeCustomIcons, worldId);
  return (
    <IconOverridesContext value={icons?.size ? icons : NO_ICON_OVERRIDES}>
      {children}
    </IconOverridesContext>
  );
}
