/** Each caller gets a run of `work` that began after it asked. All who ask during one run share the next. */
export function shareRuns(work: () => Promise<unknown>): () => Promise<unknown> {
  let running: Promise<unknown> | undefined;
  let next: Promise<unknown> | undefined;

  function run(): Promise<unknown> {
    next = undefined;
    return (running = work().finally(() => (running = undefined)));
  }

  return () => next ?? (running ? (next = running.then(run, run)) : run());
}
