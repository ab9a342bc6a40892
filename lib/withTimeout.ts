class TimeoutError extends Error {
  override name = 'TimeoutError';
}

/** Rejects if the call has not returned in time. A call into the system may never return. */
export function withTimeout<Result>(call: Promise<Result>, ms: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError()), ms);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
