import { z } from 'zod';
import { endpoint } from './endpoint';

const status = z.enum(['up', 'down']);

export const healthEndpoints = {
  lines: endpoint({
    method: 'get',
    path: '/health/lines',
    access: 'member',
    reply: z.object({ state: z.enum(['up', 'phone_system_down', 'trunk_down']) }),
  }),
  /** 503 when either is down, with an error's `code` and `message` beside them. */
  get: endpoint({
    method: 'get',
    path: '/health',
    access: 'public',
    reply: z.object({
      database: status,
      asterisk: status,
      code: z.string().optional(),
      message: z.string().optional(),
    }),
  }),
};
