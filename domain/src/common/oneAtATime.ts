type Turn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs work in the order it was asked for. A failure reaches its own caller and does not stop the next. */
export function oneAtATime(): Turn {
  let previous: Promise<unknown> = Promise.resolve();

  return (work) => {
    const result = previous.then(work);
    previous = Promise.allSettled([result]);
    return result;
  };
}
