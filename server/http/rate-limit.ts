import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { tooOften } from './refusals';

/** Counts one use for a key, and refuses past the limit. Each server process counts for itself. */
function rateLimit(points: number, durationSec: number): (key: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points, duration: durationSec });
  return (key) => limiter.consume(key).catch((over: RateLimiterRes) => Promise.reject(tooOften(over.msBeforeNext)));
}

export const perMinute = (points: number) => rateLimit(points, 60);
export const perHour = (points: number) => rateLimit(points, 60 * 60);

/** Does work for a key, and refuses while `most` are already under way for it. */
export function atOnce(most: number) {
  const underWay = new Map<string, number>();
  const count = (key: string) => underWay.get(key) ?? 0;
  return async (key: string, work: () => Promise<void>) => {
    if (count(key) >= most) throw tooOften(5000);
    underWay.set(key, count(key) + 1);
    await work().finally(() => underWay.set(key, count(key) - 1));
  };
}
