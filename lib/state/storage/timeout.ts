/** How long storage may take before a read counts as failed or a write is reported as failing. */
export const STORAGE_TIMEOUT_MS = 10_000;

/** Rejects if `operation` has not settled after `timeoutMs`. Does not cancel `operation`. */
export function awaitWithTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
