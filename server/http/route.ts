import type { MemberRow, OrganisationRow, SignInRow } from '@/drizzle/schema';
import type { Endpoint, IdOf, OutputOf } from '@shared/contracts/endpoint';
import type { Licence } from '@shared/contracts/licences';
import type { Language } from '@shared/language';
import type { Request, Response } from 'express';

/** Who is asking, as read from the database for this request. */
export interface Actor {
  orgId: string;
  member: MemberRow;
  organisation: OrganisationRow;
  licence: Licence | null;
  signIn: SignInRow;
}

interface RouteRequest<E extends Endpoint> {
  actor: E['access'] extends 'public' ? undefined : Actor;
  id: IdOf<E>;
  query: OutputOf<E, 'query'>;
  body: E['uploadBytes'] extends number ? Buffer : OutputOf<E, 'body'>;
  language: Language;
  request: Request;
  response: Response;
}

type Reply<E extends Endpoint> = OutputOf<E, 'reply'> extends undefined ? void : OutputOf<E, 'reply'>;

export interface Route {
  endpoint: Endpoint;
  handle(request: Record<keyof RouteRequest<Endpoint>, unknown>): unknown;
}

/** The handler runs once access, the id, the query and the body have passed the endpoint's checks. */
export const route = <E extends Endpoint>(
  endpoint: E,
  handle: (request: RouteRequest<E>) => Reply<E> | Promise<Reply<E>>,
): Route => ({ endpoint, handle });
