import type { Services } from './services';

/** A job that does `work` at start and then after every pause. A failed round is logged, and the next one still comes. */
export const recurringJob =
  (pauseMs: number, work: (services: Services) => Promise<unknown>) => (services: Services) => {
    const { clock, log } = services;
    let round: Promise<unknown>;
    let callOff = () => {};

    function run() {
      round = work(services)
        .catch((error: unknown) => log.warn({ err: error, job: work.name }, 'recurring job failed'))
        .then(() => (callOff = clock.at(clock.now() + pauseMs, run)));
    }

    run();
    return async () => {
      await round;
      callOff();
    };
  };
