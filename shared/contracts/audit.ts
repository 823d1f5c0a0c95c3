import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant, listOf, pageQuery } from './fields';

const auditEntry = z.object({
  id: z.string(),
  at: instant,
  /** Null for the operator and for the switchboard itself. */
  actorName: z.string().nullable(),
  action: z.enum(['created', 'changed', 'deleted', 'assigned', 'unassigned', 'imported', 'listened', 'exported']),
  subjectType: z.enum([
    'organisation',
    'member',
    'state',
    'licence',
    'number',
    'group',
    'schedule',
    'message',
    'menu',
    'contact',
    'recording',
  ]),
  /** For a licence or a state the member's, and for a recording the call's. */
  subjectId: id.nullable(),
  subjectName: z.string(),
  /** The fields that a change touched, by their names in the API. */
  changes: z.array(z.object({ field: z.string(), from: z.unknown(), to: z.unknown() })),
});
export type AuditEntry = z.infer<typeof auditEntry>;

export const auditEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/audit',
    access: 'admin',
    query: z.object({
      ...pageQuery,
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    reply: listOf(auditEntry),
  }),
};
