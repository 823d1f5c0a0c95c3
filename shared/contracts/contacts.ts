import { z } from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';
import { id, line, listOf, name, orNone, pageQuery, typedNumber, version } from './fields';
import { changesTo } from './resource';

const source = z.enum(['shared', 'device']);

const contact = z.object({
  id,
  orgId: id,
  name: z.string(),
  company: z.string().nullable(),
  numbers: z.array(z.string()),
  /** `device` for one that a member shared from their phone. Both kinds identify callers for everyone. */
  source,
  version,
});
export type Contact = z.infer<typeof contact>;

const fields = {
  name,
  company: orNone(line(limits.nameLength)),
  numbers: z.array(typedNumber.min(1)).min(1).max(limits.contactNumbers),
};

export const contactEndpoints = {
  list: endpoint({
    method: 'get',
    path: '/contacts',
    access: 'member',
    query: z.object({ search: line(limits.nameLength).optional(), ...pageQuery }),
    reply: listOf(contact),
  }),
  get: endpoint({ method: 'get', path: '/contacts/:id', access: 'member', reply: contact }),
  create: endpoint({
    method: 'post',
    path: '/contacts',
    access: 'member',
    body: z.object({ ...fields, company: fields.company.default(null), source: source.default('shared') }),
    reply: contact,
    status: 201,
  }),
  update: endpoint({
    method: 'patch',
    path: '/contacts/:id',
    access: 'admin',
    body: changesTo(fields),
    reply: contact,
  }),
  remove: endpoint({ method: 'delete', path: '/contacts/:id', access: 'admin' }),
};
