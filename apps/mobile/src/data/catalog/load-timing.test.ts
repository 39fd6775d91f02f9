import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { setSlowCatalogLoadListener, timeCatalogLoad } from './load-timing.ts';

async function collectSlowLoads(durationMs) {
  const slowLoads = [];
  setSlowCatalogLoadListener((slowLoad) => slowLoads.push(slowLoad));
  await timeCatalogLoad('recipes', async () => vi.advanceTimersByTime(durationMs));
  return slowLoads;
}

describe('timeCatalogLoad', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('reports a load that takes longer than a second', async () => {
    expect(await collectSlowLoads(1001)).toEqual([{ part: 'recipes', durationMs: 1001 }]);
  });

  it('does not report a faster load', async () => {
    expect(await collectSlowLoads(999)).toEqual([]);
  });
});
