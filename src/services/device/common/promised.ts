/** Runs synchronous work now, for a caller that expects a failure as a rejection. */
export function promised<Result>(work: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(work()));
}
