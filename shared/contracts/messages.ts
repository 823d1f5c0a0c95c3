import { z } from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { id, language, line, name, paragraph, version } from './fields';
import { changesTo, resourceEndpoints } from './resource';

const source = z.enum(['recording', 'text']);
const text = paragraph(limits.messageTextLength).min(1);

const voiceMessage = z.object({
  id,
  orgId: id,
  name: z.string(),
  source,
  /** A short-lived signed link. Null when the audio file is missing. */
  audioUrl: z.string().nullable(),
  text: z.string().nullable(),
  language,
  durationSec: z.int(),
  /** Whether the caller can leave a voicemail after it, when it is a target. */
  takesVoicemail: z.boolean(),
  version,
});
export type VoiceMessage = z.infer<typeof voiceMessage>;

/** The audio exactly as callers will get it. `audioToken` saves it into a message. */
const preparedAudio = z.object({ audioToken: z.string(), audioUrl: z.string(), durationSec: z.int() });
export type PreparedAudio = z.infer<typeof preparedAudio>;

const fields = { name, source, text: text.nullable(), language, audioToken: line(1000), takesVoicemail: z.boolean() };

/** What a message says: a text to speak, or the token of a recording. */
export const messageContent = z.object({ language, text: text.optional(), audioToken: fields.audioToken.optional() });

export const messageEndpoints = {
  speak: endpoint({
    method: 'post',
    path: '/messages/speech',
    access: 'admin',
    body: z.object({ text, language }),
    reply: preparedAudio,
  }),
  upload: endpoint({
    method: 'post',
    path: '/messages/audio',
    access: 'admin',
    uploadBytes: limits.messageBytes,
    reply: preparedAudio,
  }),
  ...resourceEndpoints({
    path: '/messages',
    readers: 'admin',
    item: voiceMessage,
    create: z
      .object({ ...fields, takesVoicemail: z.boolean().default(true) })
      .partial({ source: true, text: true, language: true, audioToken: true }),
    update: changesTo(fields),
  }),
};
