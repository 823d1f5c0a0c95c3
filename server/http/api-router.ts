import type { Access } from '@shared/contracts/endpoint';
import { id as idField } from '@shared/contracts/fields';
import { limits } from '@shared/limits';
import { check } from '@shared/validation/field-errors';
import express, { Router, type Request } from 'express';
import { promisify } from 'node:util';
import type { z } from 'zod';
import { found, invalidFields, tooLarge } from './refusals';
import { requestLanguage } from './request-language';
import type { Actor, Route } from './route';

export type Admit = (request: Request, access: Exclude<Access, 'public'>) => Promise<Actor>;

function checked(schema: z.ZodType | undefined, input: unknown) {
  if (!schema) return undefined;
  const result = check(schema, input);
  if (result.problems) throw invalidFields(result.problems);
  return result.value;
}

const anyContentType = () => true;
const takesId = ({ endpoint }: Route) => endpoint.path.includes(':id');
const filledIn = (query: object) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

export function apiRouter(routes: Route[], admit: Admit): Router {
  const router = Router();

  // Fixed paths go first, so that /calls/live is not taken for a call's id.
  for (const route of routes.toSorted((a, b) => Number(takesId(a)) - Number(takesId(b)))) {
    const { method, path, access, query, body, uploadBytes, reply, status } = route.endpoint;
    const limit = uploadBytes ?? limits.jsonBodyBytes;
    const readBody = promisify(express[uploadBytes ? 'raw' : 'json']({ type: anyContentType, limit }));

    router[method](path, async (request, response) => {
      // Admission comes before the body, so that a stranger cannot make the server hold an upload.
      const actor = access === 'public' ? undefined : await admit(request, access);
      // Express would take in the whole body before refusing it. Only a connection that then closes needs that.
      if (response.shouldKeepAlive && Number(request.get('Content-Length')) > limit) throw tooLarge(limit);
      await readBody(request, response);
      response.status(status ?? (reply ? 200 : 204)).set('Cache-Control', 'no-store');
      const answer = await route.handle({
        actor,
        id: takesId(route) ? found(idField.safeParse(request.params.id).data) : undefined,
        query: checked(query, filledIn(request.query)),
        body: uploadBytes ? (request.body ?? Buffer.alloc(0)) : checked(body, request.body ?? {}),
        language: requestLanguage(request),
        request,
        response,
      });
      if (!response.headersSent) response.json(answer);
    });
  }
  return router;
}
