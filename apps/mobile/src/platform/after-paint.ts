import { startTransition, useEffect, useState } from 'react';

/** A hidden app paints no frames. */
const PAINT_TIMEOUT_MS = 50;

/** Runs `task` once the next frame is painted. Returns a function that cancels it. */
export function runAfterPaint(task: () => void): () => void {
  // The first callback runs before that frame's paint.
  let frameId = requestAnimationFrame(() => (frameId = requestAnimationFrame(task)));
  return () => cancelAnimationFrame(frameId);
}

export function waitForPaint(): Promise<void> {
  return new Promise((resolve) => {
    runAfterPaint(resolve);
    setTimeout(resolve, PAINT_TIMEOUT_MS);
  });
}

/**
 * False until a frame has been painted with `isShown` true. `useDeferredValue` is no substitute: it
 * starts the second render at once, which delays that frame.
 */
export function useHasPainted(isShown = true): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    if (!isShown) return undefined;
    return runAfterPaint(() => startTransition(() => setHasPainted(true)));
  }, [isShown]);
  return hasPainted;
}
