type Job = () => Promise<unknown>;

/** One call's jobs, one at a time. It can be parked: what came before still runs, and what comes after waits. */
export function createCallQueue(emptied: () => void) {
  let tail: Promise<unknown> = Promise.resolve();
  let length = 0;
  let parking: { reached: Promise<unknown>; resume: (job: Job) => void } | undefined;
  let isParked = false;

  function add<Result>(job: () => Promise<Result>): Promise<Result> {
    length += 1;
    const result = tail.then(job);
    const finish = () => --length === 0 && emptied();
    tail = result.then(finish, finish);
    return result;
  }

  return {
    add,
    /** With the job that is running. */
    length: () => length,
    isBusy: () => length > 0 && !isParked,
    isParking: () => parking !== undefined,
    /** Resolves when the jobs that came before are done. */
    park(): Promise<unknown> {
      if (parking) return parking.reached;
      const reached = tail;
      const firstJob = new Promise<Job>((resume) => (parking = { reached, resume }));
      const own = parking;
      void add(async () => {
        isParked = parking === own;
        await (
          await firstJob
        )();
      });
      return reached;
    },
    /** `firstJob` runs ahead of those that waited. */
    resume(firstJob: Job) {
      parking?.resume(firstJob);
      parking = undefined;
      isParked = false;
    },
  };
}
