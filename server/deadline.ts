export class DeadlinePassed extends Error {}

/** Aborts the work at the deadline, and rejects even if the work ignores that. */
export function byDeadline<Result>(
  deadline: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const stop = new AbortController();

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new DeadlinePassed());
      stop.abort();
    }, deadline - Date.now());

    work(stop.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
