import { z } from 'zod';
import { endpoint } from './endpoint';
import { usage } from './errors';
import { id } from './fields';

/** What would stand in the way of deleting a record. The delete itself checks again. */
export const usesEndpoint = endpoint({
  method: 'get',
  path: '/uses',
  access: 'admin',
  query: z.object({ of: id }),
  reply: z.object({ usedBy: z.array(usage) }),
});
