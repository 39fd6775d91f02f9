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
 * boundary. `resource` must be the same object on every render.
 */
export function useLazyResource<Value extends object>(
  resource: LazyResource<Value>,
): Value | undefined {
  const [value, setValue] = useState(resource.getLoadedValue);
  const [loadError, setLoadError] = useState<Error>();
  useEffect(() => {
    if (!value) resource.load().then(setValue, setLoadError);
  }, [resource, value]);
  if (loadError) throw loadError;
  return value;
}
