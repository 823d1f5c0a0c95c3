import { z } from 'zod';
import { callRecord } from './call-records';
import { endpoint } from './endpoint';
import { id, listOf, named, pageQuery } from './fields';

const callBack = z.object({
  id,
  /** The caller's latest unanswered call. */
  call: callRecord,
  missedCount: z.int(),
  /** The latest of those calls on which they left a voicemail. */
  voicemailCallId: id.nullable(),
  takenBy: named.nullable(),
});
export type CallBack = z.infer<typeof callBack>;

export const callBackEndpoints = {
  /** The latest caller first. */
  list: endpoint({
    method: 'get',
    path: '/call-backs',
    access: 'member',
    query: z.object(pageQuery),
    reply: listOf(callBack).extend({ total: z.int() }),
  }),
  /** Refused with `call_back_taken` when a colleague has it. */
  take: endpoint({ method: 'post', path: '/call-backs/:id/take', access: 'member', reply: callBack }),
  /** Anyone may, so that an entry never waits for someone who has gone home. */
  release: endpoint({ method: 'post', path: '/call-backs/:id/release', access: 'member', reply: callBack }),
  clear: endpoint({ method: 'delete', path: '/call-backs/:id', access: 'member' }),
};
