import { limits } from '@shared/limits';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import type { Gate } from './auth/gate';
import { featureRoutes } from './features';
import { answerErrors } from './http/answer-errors';
import { apiRouter, type Admit } from './http/api-router';
import { perMinute } from './http/rate-limit';
import { notFound } from './http/refusals';
import { securityHeaders } from './http/security-headers';
import type { Services } from './services';

export function createApp(services: Services, gate: Gate, webApp: RequestHandler): Express {
  const countRequest = perMinute(limits.requestsPerMemberPerMinute);
  const admit: Admit = async (request, access) => {
    const actor = await gate.admit(/^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1], access);
    await countRequest(actor.member.id);
    return actor;
  };

  return express()
    .set('trust proxy', services.settings.trustedProxies ?? 'loopback')
    .set('etag', false)
    .use(securityHeaders(services.settings.publicUrl))
    .use(services.audio.router)
    .use(compression({ threshold: '16kb' }))
    .use(apiRouter(featureRoutes(services), admit))
    .use(webApp)
    .use((_request, _response, next) => next(notFound()))
    .use(answerErrors(services.log));
}
