import type { z } from 'zod';

/** `member` and `admin` also need an active licence. */
export type Access = 'public' | 'signed_in' | 'member' | 'admin';

/** One route, as both the server and the app know it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Its only parameter, if any, is `:id`. */
  path: string;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file of at most this many bytes instead of JSON. */
  uploadBytes?: number;
  /** Without one the answer has no body. */
  reply?: z.ZodType;
  /** 200 with a reply and 204 without, unless given. */
  status?: number;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

type Part = 'query' | 'body' | 'reply';

/** What a client may send. */
export type InputOf<E extends Endpoint, P extends Part> = E[P] extends z.ZodType ? z.input<E[P]> : undefined;
/** What is left after checking, with defaults filled in. */
export type OutputOf<E extends Endpoint, P extends Part> = E[P] extends z.ZodType ? z.output<E[P]> : undefined;
export type IdOf<E extends Endpoint> = E['path'] extends `${string}:id${string}` ? string : undefined;
