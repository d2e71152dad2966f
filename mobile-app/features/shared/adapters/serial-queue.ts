type Job = () => Promise<void>;

/** Runs jobs one after another. A job's failure goes to its caller and holds up no other job. */
export function createSerialQueue(): (job: Job) => Promise<void> {
  let last = Promise.resolve();

  return (job) => {
    last = last.then(job, job);
    return last;
  };
}
