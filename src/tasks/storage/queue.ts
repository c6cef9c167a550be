/** Runs jobs one at a time, in the order given. A failure stops only its own. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <Value>(job: () => Promise<Value>): Promise<Value> => {
    const outcome = last.then(job);
    last = outcome.catch(() => {});
    return outcome;
  };
}
