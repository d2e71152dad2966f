/** Runs jobs one after another. A job's failure goes to its caller and holds up no other job. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve();

  return <Result>(job: () => Promise<Result>): Promise<Result> => {
    const result = last.then(job, job);
    last = result;
    return result;
  };
}
