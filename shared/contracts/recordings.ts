import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, line } from './fields';

export const recordingKinds = ['conversation', 'voicemail'] as const;

/** A link can be started for this long, and then lasts to the end of the audio. */
export const recordingLinkSec = 15 * 60;

export const recording = z.object({
  id,
  kind: z.enum(recordingKinds),
  durationSec: z.int(),
  /** Signed for the member who asked. Fetching it counts as listening, so load it only to play it. */
  url: z.string(),
});
export type Recording = z.infer<typeof recording>;

export const recordingEndpoints = {
  /** A player sends no headers, so the token is the permission. Answers with the file, in ranges if asked. */
  audio: endpoint({
    method: 'get',
    path: '/recordings/:id/audio',
    access: 'public',
    query: z.object({ token: line(1000) }),
    status: 200,
  }),
  export: endpoint({
    method: 'post',
    path: '/recordings/:id/export',
    access: 'admin',
    reply: z.object({ url: z.string(), fileName: z.string() }),
  }),
  remove: endpoint({ method: 'delete', path: '/recordings/:id', access: 'admin' }),
};
