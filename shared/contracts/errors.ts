import { z } from 'zod';
import { named } from './fields';

export const usage = named.extend({
  type: z.enum(['number', 'group', 'menu', 'member', 'organisation']),
  as: z.enum([
    'entry',
    'closed',
    'schedule',
    'announcement',
    'overflow',
    'greeting',
    'key',
    'timeout',
    'invalid',
    'fallback',
    'voicemail',
  ]),
  digit: z.string().optional(),
});
/** One place that stands in the way of a delete. */
export type Usage = z.infer<typeof usage>;

export const errorReply = z.object({
  code: z.string(),
  /** In the language of the request's Accept-Language. */
  message: z.string(),
  /** By dotted path, such as `options.2.targetId`. */
  fields: z.record(z.string(), z.string()).optional(),
  usedBy: z.array(usage).optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;
