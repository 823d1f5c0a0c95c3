import { systemClock } from '@/server/clock';

/** Runs with real time, and can also be moved forward. */
export function createTestClock() {
  const timers = new Set<{ time: number; task: () => void; disarm: () => void }>();
  let offset = 0;
  const now = () => Date.now() + offset;
  const nextDue = () => Math.min(...[...timers].map((timer) => timer.time));

  function fire(timer) {
    timer.disarm();
    if (timers.delete(timer)) timer.task();
  }

  function arm(timer) {
    timer.disarm();
    timer.disarm = systemClock.at(timer.time - offset, () => fire(timer));
  }

  /** Jumps to the time at once, and runs what has become due in order. */
  function set(time) {
    offset = new Date(time).getTime() - Date.now();
    for (const timer of [...timers].sort((a, b) => a.time - b.time)) {
      if (timer.time <= now()) fire(timer);
      else if (timers.has(timer)) arm(timer);
    }
  }

  return {
    now,
    nextDue,
    set,
    advance: (ms) => set(now() + ms),
    at(time, task) {
      const timer = { time, task, disarm: () => {} };
      timers.add(timer);
      arm(timer);
      return () => {
        timers.delete(timer);
        timer.disarm();
      };
    },
  };
}
