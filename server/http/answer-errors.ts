import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseDown } from '../database/failures';
import { Refusal } from './refusal';
import { databaseDown, notFound, serverFault, tooLarge, unreadableRequest } from './refusals';
import { requestLanguage } from './request-language';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseDown(error)) return databaseDown();
  // Express and its body parsers mark the client's mistakes with a status.
  const { status = 500, limit = 0 } = Object(error) as { status?: number; limit?: number };
  if (status === 413) return tooLarge(limit);
  if (status === 404) return notFound();
  return status < 500 ? unreadableRequest() : serverFault();
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error: unknown, request, response, _next) => {
    const refusal = refusalFor(error);
    // The route's pattern is logged instead of the address, which may hold a signed link.
    const route = (request.route as { path?: string } | undefined)?.path;
    if (refusal.status === 500) log.error({ err: error, method: request.method, route }, 'request failed');
    if (response.headersSent) return void response.destroy();
    if (refusal.details.retryAfterSec) response.set('Retry-After', String(refusal.details.retryAfterSec));
    response.status(refusal.status).json(refusal.reply(requestLanguage(request)));
  };
