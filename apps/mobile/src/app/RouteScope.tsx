import type { ComponentProps, ReactNode } from 'react';
import { useQuery } from '../data/store/hooks/use-query.ts';
import { observeCustomIcons } from '../data/store/queries/custom-items.ts';
import { getRouteWorldId } from '../features/navigation/index.ts';
import { IconOverridesContext, NO_ICON_OVERRIDES } from '../ui/index.ts';
import { CrashGuard } from './CrashGuard.tsx';
import { WorldItemScope } from './WorldItemScope.tsx';
import { WorldThemeScope } from './WorldThemeScope.tsx';

function CustomIconScope({ worldId = '', children }: { worldId?: string; children: ReactNode }) {
  const icons = useQuery(observeCustomIcons, worldId);
  return (
    <IconOverridesContext value={icons?.size ? icons : NO_ICON_OVERRIDES}>
      {children}
    </IconOverridesContext>
  );
}

type RouteScopeProps = ComponentProps<typeof WorldItemScope> & ComponentProps<typeof CrashGuard>;

/** Gives `children` the accent, items and custom icons of the route's world, and catches errors. */
export function RouteScope({ route, isSilent, children }: RouteScopeProps) {
  const worldId = getRouteWorldId(route);
  return (
    <WorldThemeScope worldId={worldId}>
      <CrashGuard isSilent={isSilent}>
        <WorldItemScope route={route}>
          <CustomIconScope worldId={worldId}>{children}</CustomIconScope>
        </WorldItemScope>
      </CrashGuard>
    </WorldThemeScope>
  );
}
