import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { LoadingState, Screen } from '../ui/index.ts';

type LoadResult<Props> = { Component: ComponentType<Props> } | { error: unknown };

const LOADING_SCREEN = (
  <Screen>
    <LoadingState />
  </Screen>
);

/**
 * Loads a screen's code when it first renders. React.lazy is unsuitable here: Suspense holds its
 * fallback for 300 ms, and a failed load is never retried.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = LOADING_SCREEN,
) {
  let cachedResult: LoadResult<Props> | undefined;

  async function loadResult(): Promise<LoadResult<Props>> {
    try {
      cachedResult = { Component: await loadScreen() };
      return cachedResult;
    } catch (error) {
      return { error };
    }
  }

  function LazyScreen(props: Props) {
    const [result, setResult] = useState(cachedResult);
    useEffect(() => {
      if (!result) void loadResult().then(setResult);
    }, [result]);

    if (!result) return fallback;
    if ('error' in result) throw result.error;
    return <result.Component {...props} />;
  }

  return { component: LazyScreen, preload: loadResult };
}
