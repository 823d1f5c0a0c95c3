import { setImmediate as nextTurn } from 'node:timers/promises';

/** A ring takes a dozen turns of the event loop, and may wait this long at each. */
const turnMs = 0.25;

/** Works through many items, stepping aside so often that calls in the same process never wait for it. */
export async function inTurns<Item>(items: Iterable<Item> | AsyncIterable<Item>, work: (item: Item) => void) {
  let turnEnds = performance.now() + turnMs;
  for await (const item of items) {
    work(item);
    if (performance.now() < turnEnds) continue;
    await nextTurn();
    turnEnds = performance.now() + turnMs;
  }
}
