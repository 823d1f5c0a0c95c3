import { z } from 'zod';
import { limits } from '../limits';
import { endpoint } from './endpoint';

const importResult = z.object({
  added: z.int(),
  /** Known contacts that gained a number or a company. An import never removes or renames anything. */
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  /** Why each row was skipped, or why one of its numbers was left out. `row` counts cards in a vCard file. */
  remarks: z.array(z.object({ row: z.int(), name: z.string(), reason: z.string(), skipped: z.boolean() })),
  /** The first of the added and updated contacts, as they are stored. */
  sample: z.array(z.object({ name: z.string(), company: z.string().nullable(), numbers: z.array(z.string()) })),
});
export type ImportResult = z.infer<typeof importResult>;

export const contactImportEndpoints = {
  run: endpoint({
    method: 'post',
    path: '/contacts/import',
    access: 'admin',
    /** A preview gives the same answer and saves nothing. */
    query: z.object({ preview: z.stringbool().default(false) }),
    uploadBytes: limits.importBytes,
    reply: importResult,
  }),
};
