/**
 * Returns a function that runs `task` without overlap. A call during a run causes one more run,
 * and resolves when that ends. A failed run is logged, so the function never rejects.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;

  async function runWhileRequested(): Promise<void> {
    // Lets the caller store this promise before `task` can call the runner again.
    await Promise.resolve();
    while (isRunRequested) {
      isRunRequested = false;
      await task().catch((error: unknown) => console.warn('A serial task failed', error));
    }
    currentRun = null;
  }

  return () => {
    isRunRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  };
}
