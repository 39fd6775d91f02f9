import type { CatalogPart } from '../../platform/monitoring/monitor.ts';

interface SlowLoad {
  part: CatalogPart;
  durationMs: number;
}

const SLOW_LOAD_THRESHOLD_MS = 1000;

let onSlowLoad: ((slowLoad: SlowLoad) => void) | undefined;

/** The catalog is loaded once per process, so it has one listener per process. */
export function setSlowCatalogLoadListener(listener: (slowLoad: SlowLoad) => void): void {
  onSlowLoad = listener;
}

export async function timeCatalogLoad<Value>(
  part: CatalogPart,
  loadValue: () => Promise<Value>,
): Promise<Value> {
  const startTime = performance.now();
  const value = await loadValue();
  const durationMs = performance.now() - startTime;
  if (durationMs > SLOW_LOAD_THRESHOLD_MS) onSlowLoad?.({ part, durationMs });
  return value;
}
