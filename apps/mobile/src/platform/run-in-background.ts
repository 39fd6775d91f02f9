const START_DELAY_MS = 300;
const TASK_INTERVAL_MS = 50;

/**
 * Runs `tasks` one at a time, with pauses in which input is handled. A failure is ignored, because
 * whatever needs the result later loads it again. Returns a function that cancels the rest.
 */
export function runInBackground(tasks: readonly (() => unknown)[]): () => void {
  let isCancelled = false;
  let timeoutId = setTimeout(() => void runTask(0), START_DELAY_MS);

  async function runTask(index: number): Promise<void> {
    await Promise.resolve()
      .then(tasks[index])
      .catch(() => undefined);
    if (isCancelled || index + 1 >= tasks.length) return;
    timeoutId = setTimeout(() => void runTask(index + 1), TASK_INTERVAL_MS);
  }

  return () => {
    isCancelled = true;
    clearTimeout(timeoutId);
  };
}
