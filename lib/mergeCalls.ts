/**
 * Runs `job` one at a time. Calls made during a run share one further run, so each caller gets
 * the outcome of a run that began after its call.
 */
export function mergeCalls<Result>(job: () => Promise<Result>): () => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | null = null;
  return () => {
    if (!waiting) {
      waiting = previous.then(() => {
        waiting = null;
        return job();
      });
      // The callers get the failure; the next run only waits for it.
      previous = waiting.catch(() => undefined);
    }
    return waiting;
  };
}
