import { perform } from './effects';
import type { Basics } from './parts';

const longestSilenceMs = 2000;

/** Plays music to a caller whose next step is held up, until the returned function is called. */
export function planInterlude(parts: Basics & { stopped: AbortSignal }, lineId: string) {
  const music = { lineId, background: 'music' } as const;
  let started: Promise<unknown> | undefined;
  const cancel = parts.clock.at(parts.clock.now() + longestSilenceMs, () => {
    if (!parts.stopped.aborted) started = perform(parts, [{ type: 'start_background', ...music }]);
  });
  return async () => {
    cancel();
    await started?.then(() => perform(parts, [{ type: 'stop_background', ...music }]));
  };
}
