/** Each caller gets a run of `work` that began after it asked. All who ask during one run share the next. */
export function shareRuns<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<Result> | undefined;
  let next: Promise<Result> | undefined;

  function run(): Promise<Result> {
    next = undefined;
    return (running = work().finally(() => (running = undefined)));
  }

  return () => next ?? (running ? (next = running.then(run, run)) : run());
}
