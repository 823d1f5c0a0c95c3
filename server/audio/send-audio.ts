import type { Response } from 'express';
import { audioRefusals } from './refusals';

/** Answers with a file, honouring range requests. Throws a 404 refusal when it is not there. */
export function sendAudioFile(response: Response, path: string, cacheControl = 'private, no-store'): Promise<void> {
  const options = { dotfiles: 'allow', cacheControl: false, headers: { 'Cache-Control': cacheControl } } as const;
  return new Promise((resolve, reject) => {
    response.sendFile(path, options, (error?: Error & { status?: number; code?: string }) => {
      // A player that seeks drops its request halfway, which is no fault.
      if (!error || response.headersSent || error.code === 'ECONNABORTED') return resolve();
      if (error.status === 404) return reject(audioRefusals.gone());
      if (error.status === undefined || error.status >= 500) return reject(error);
      // A range past the end, or a condition that does not hold.
      response.status(error.status).end();
      resolve();
    });
  });
}
