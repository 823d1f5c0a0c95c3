type Job = () => Promise<unknown>;

/** One call's jobs, one at a time. It can be parked: what came before still runs, and what comes after waits. */
export function createCallQueue(emptied: () => void) {
  let tail: Promise<unknown> = Promise.resolve();
  let length = 0;
  let parking: { reached: Promise<unknown>; left: Promise<unknown> } | undefined;
  let handOver: (firstJob: Job) => void = () => {};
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
    isBusy: () => length > 0 && !isParked,
    isParking: () => parking !== undefined,
    /** Resolves when the jobs that came before are done. */
    park(): Promise<unknown> {
      if (parking) return parking.reached;
      const reached = tail;
      const firstJob = new Promise<Job>((resolve) => (handOver = resolve));
      const left = add(() => {
        isParked = parking?.reached === reached;
        return firstJob.then((job) => job());
      });
      parking = { reached, left };
      return reached;
    },
    /** If the queue is parked, runs `firstJob` ahead of those that waited, and resolves when it is done. */
    async resume(firstJob: Job) {
      const left = parking?.left;
      handOver(firstJob);
      parking = undefined;
      isParked = false;
      await left;
    },
  };
}
