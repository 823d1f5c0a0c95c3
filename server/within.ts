/** The outcome of `work`, or what `otherwise` gives if that takes longer. It times the machine, so no `Clock` moves it. */
export function within<Result, Late>(ms: number, work: PromiseLike<Result>, otherwise: () => Late) {
  let timer: NodeJS.Timeout;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, ms))).then(otherwise);
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
