import { resolveStepIndex, type Guide } from '@village-planner/catalog/guides';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../navigation/index.ts';

const ROUTE_UPDATE_DELAY_MS = 500;

/**
 * The current step, starting at the route's `stepParam`. Setting a param re-renders the navigators,
 * so the route, and with it the browser's address, follows after a delay.
 */
export function useStepIndex(guide: Guide, stepParam: number | undefined) {
  const navigation = useAppNavigation();
  const routeStepIndex = resolveStepIndex(guide, stepParam);
  const [stepIndex, setStepIndex] = useState(routeStepIndex);

  useEffect(() => {
    if (stepIndex === routeStepIndex) return undefined;
    const timer = setTimeout(
      () => navigation.setParams({ step: stepIndex + 1 }),
      ROUTE_UPDATE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, routeStepIndex, stepIndex]);

  return [stepIndex, setStepIndex] as const;
}
