import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { tooOften } from './refusals';

/** Counts one use for a key, and refuses past the limit. Each server process counts for itself. */
export function perMinute(points: number): (key: string) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return (key) => limiter.consume(key).catch((over: RateLimiterRes) => Promise.reject(tooOften(over.msBeforeNext)));
}
