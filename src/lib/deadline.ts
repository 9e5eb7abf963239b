class DeadlinePassed extends Error {
  readonly code = 'deadline-exceeded';
}

/** Stops waiting; the work itself may still finish. */
export function withDeadline<T>(work: Promise<T>, millis: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DeadlinePassed('No answer in time')), millis);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
