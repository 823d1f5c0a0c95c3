import type { Access } from '@shared/contracts/endpoint';
import { id as idField } from '@shared/contracts/fields';
import { limits } from '@shared/limits';
import { check } from '@shared/validation/field-errors';
import express, { Router, type Request, type Response } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';
import { atOnce } from './rate-limit';
import { found, invalidFields, tooLarge, unchangeable } from './refusals';
import { requestLanguage } from './request-language';
import type { Actor, Route } from './route';

export type Admit = (request: Request, access: Exclude<Access, 'public'>) => Promise<Actor>;

function checked(schema: z.ZodType | undefined, input: unknown) {
  if (!schema) return undefined;
  const result = check(schema, input);
  if (result.problems) throw invalidFields(result.problems);
  return result.value;
}

/** A record may be sent back whole, so read-only fields are passed over. A change of only those must not seem saved. */
function assertChangesSomething(sent: unknown, understood: unknown) {
  const fieldsOf = (body: unknown) => Object.keys(body ?? {}).filter((field) => field !== 'version');
  const [field] = fieldsOf(sent);
  if (field && fieldsOf(understood).length === 0) throw unchangeable(field);
}

const anyContentType = () => true;
const takesId = ({ endpoint }: Route) => endpoint.path.includes(':id');
const filledIn = (query: object) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export function apiRouter(routes: Route[], admit: Admit): Router {
  const router = Router();
  const asUpload = atOnce(limits.uploadsPerOrganisation);

  // Fixed paths go first, so that /calls/live is not taken for a call's id.
  for (const route of routes.toSorted((a, b) => Number(takesId(a)) - Number(takesId(b)))) {
    const { method, path, access, query, body, uploadBytes, reply, status } = route.endpoint;
    const limit = uploadBytes ?? limits.jsonBodyBytes;
    const readBody = promisify(express[uploadBytes ? 'raw' : 'json']({ type: anyContentType, limit }));

    async function serve(actor: Actor | undefined, request: Request, response: Response) {
      await readBody(request, response);
      response.status(status ?? (reply ? 200 : 204)).set('Cache-Control', 'no-store');
      const asked = {
        actor,
        id: takesId(route) ? found(idField.safeParse(request.params.id).data) : undefined,
        query: checked(query, filledIn(request.query)),
        body: uploadBytes ? (request.body ?? Buffer.alloc(0)) : checked(body, request.body ?? {}),
        language: requestLanguage(request),
        request,
        response,
      };
      if (method === 'patch') assertChangesSomething(request.body, asked.body);
      const answer = await route.handle(asked);
      if (!response.headersSent) response.json(answer);
    }

    router[method](path, async (request, response) => {
      // Admission comes before the body, so that a stranger cannot make the server hold an upload.
      const actor = access === 'public' ? undefined : await admit(request, access);
      // Express would take in the whole body before refusing it. Only a connection that then closes needs that.
      if (response.shouldKeepAlive && Number(request.get('Content-Length')) > limit) throw tooLarge(limit);
      if (uploadBytes && actor) await asUpload(actor.orgId, () => serve(actor, request, response));
      else await serve(actor, request, response);
    });
  }
  return router;
}
