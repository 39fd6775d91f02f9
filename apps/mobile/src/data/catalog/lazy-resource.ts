import { useEffect, useState } from 'react';

export interface LazyResource<Value> {
  /** Loads once. After a failure, the next call tries again. */
  readonly load: () => Promise<Value>;
  readonly getLoadedValue: () => Value | undefined;
}

export function createLazyResource<Value>(loadValue: () => Promise<Value>): LazyResource<Value> {
  let pendingLoad: Promise<Value> | undefined;
  let loadedValue: Value | undefined;

  function load(): Promise<Value> {
    pendingLoad ??= loadValue().then(
      (value) => {
        loadedValue = value;
        return value;
      },
      (error: unknown) => {
        pendingLoad = undefined;
        throw error;
      },
    );
    return pendingLoad;
  }

  return { load, getLoadedValue: () => loadedValue };
}

/**
 * Starts the load and returns undefined until it ends. A failure goes to the nearest error
 * boundary. While another `resource` loads, the previous one's value stays.
 */
export function useLazyResource<Value extends object>(
  resource: LazyResource<Value> | undefined,
): Value | undefined {
  const [value, setValue] = useState(() => resource?.getLoadedValue());
  const [loadError, setLoadError] = useState<Error>();
  useEffect(() => {
    let isCurrent = true;
    resource?.load().then((loadedValue) => isCurrent && setValue(loadedValue), setLoadError);
    return () => {
      isCurrent = false;
    };
  }, [resource]);
  if (loadError) throw loadError;
  return value;
}
