import { z } from 'zod';
import { endpoint } from './endpoint';
import { day, id, listOf } from './fields';

export const licence = z.object({
  id,
  orgId: id,
  memberId: id.nullable(),
  /** Reads `expired` from the day after `validUntil`. */
  state: z.enum(['active', 'expired', 'suspended']),
  validUntil: day,
});
export type Licence = z.infer<typeof licence>;

export const licenceEndpoints = {
  list: endpoint({ method: 'get', path: '/licences', access: 'admin', reply: listOf(licence) }),
  assign: endpoint({
    method: 'patch',
    path: '/licences/:id',
    access: 'admin',
    body: z.object({ memberId: id.nullable() }),
    reply: licence,
  }),
};
