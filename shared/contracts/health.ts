import { z } from 'zod';
import { endpoint } from './endpoint';

const status = z.enum(['up', 'down']);

/** 503 when either is down, with an error's `code` and `message` beside them. */
export const healthEndpoints = {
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
