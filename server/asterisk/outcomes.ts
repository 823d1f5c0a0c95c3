import { setTimeout as pause } from 'node:timers/promises';
import { hasStatus, unless } from './ari-client';

/** A channel on its way out has left the application (409) or is down (412) before it is gone (404). */
export const unlessGone = <T>(request: Promise<T>) => unless([404, 409, 412], request);

export const unlessMissing = <T>(request: Promise<T>) => unless([404], request);

export const unlessExists = (request: Promise<void>) => unless([409], request);

const retryDelaysMs = [1, 2, 5, 10, 20, 50, 100, 200, 400, 800];

/** Asterisk refuses some requests for an instant, while another of its threads moves the object between states. */
export async function onceSettled<T>(passingStatuses: number[], request: () => Promise<T>): Promise<T> {
  for (const delayMs of retryDelaysMs) {
    try {
      return await request();
    } catch (error) {
      if (!hasStatus(error, passingStatuses)) throw error;
      await pause(delayMs);
    }
  }
  return request();
}
