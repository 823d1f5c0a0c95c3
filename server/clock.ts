export interface Clock {
  /** Epoch ms. */
  now(): number;
  /** Runs `task` once when the time is reached, and returns a way to call it off. */
  at(time: number, task: () => void): () => void;
}

/** Node fires a longer timeout at once. */
const longestTimeoutMs = 2 ** 31 - 1;

export const systemClock: Clock = {
  now: () => Date.now(),
  at(time, task) {
    let timer: NodeJS.Timeout;
    const wait = () => {
      timer = setTimeout(() => (Date.now() < time ? wait() : task()), Math.min(time - Date.now(), longestTimeoutMs));
    };
    wait();
    return () => clearTimeout(timer);
  },
};
