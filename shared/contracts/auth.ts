import { z } from 'zod';
import { because } from '../validation/field-errors';
import { endpoint } from './endpoint';
import { email } from './fields';
import { licence } from './licences';
import { member } from './members';
import { organisation } from './organisation';

export const signInCode = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine(
    (code) => /^\d{6}$/.test(code),
    because({ en: 'The code has six digits.', fi: 'Koodissa on kuusi numeroa.', sv: 'Koden har sex siffror.' }),
  );

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const refreshToken = z.object({ refreshToken: z.string().max(500) });

const me = z.object({
  member: member.extend({ deviceToken: z.string().nullable() }),
  organisation,
  /** Null when none is assigned. */
  licence: licence.nullable(),
});
export type Me = z.infer<typeof me>;

export const authEndpoints = {
  /** Without a code it mails one and answers 202. */
  signIn: endpoint({
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    body: z.object({ email, code: signInCode.optional() }),
    reply: z.union([tokens, z.object({ expiresInSec: z.int() })]),
  }),
  refresh: endpoint({ method: 'post', path: '/auth/refresh', access: 'public', body: refreshToken, reply: tokens }),
  signOut: endpoint({ method: 'post', path: '/auth/signout', access: 'public', body: refreshToken }),
  me: endpoint({ method: 'get', path: '/me', access: 'signed_in', reply: me }),
};
