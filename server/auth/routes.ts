import { authEndpoints } from '@shared/contracts/auth';
import { limits } from '@shared/limits';
import { perMinute } from '../http/rate-limit';
import { route } from '../http/route';
import { unlessSilent } from '../http/unless-silent';
import { toMember } from '../records/member';
import { toOrganisation } from '../records/organisation';
import type { Services } from '../services';
import { codeMail } from './code-mail';
import { codeLifetimeMin, createCodes } from './codes';
import { mailDown } from './refusals';
import { createSignIns } from './sign-ins';

export function authRoutes(services: Services) {
  const { mailer, log, clock } = services;
  const codes = createCodes(services);
  const signIns = createSignIns(services);
  const countSignInRequest = perMinute(limits.signInRequestsPerAddressPerMinute);

  return [
    route(authEndpoints.signIn, async ({ body: { email, code }, language, request, response }) => {
      await countSignInRequest(request.ip ?? '');
      if (code) {
        await unlessSilent(codes.redeem(email, code));
        return signIns.start(email);
      }
      const issued = await unlessSilent(codes.issue(email));
      await mailer.send({ to: email, ...codeMail(issued, language) }).catch((error: unknown) => {
        log.warn({ err: error }, 'sign-in code not sent');
        throw mailDown();
      });
      response.status(202);
      return { expiresInSec: codeLifetimeMin * 60 };
    }),
    route(authEndpoints.refresh, ({ body }) => unlessSilent(signIns.refresh(body.refreshToken))),
    route(authEndpoints.signOut, ({ body }) => unlessSilent(signIns.signOut(body.refreshToken))),
    route(authEndpoints.me, ({ actor: { member, organisation, licence, signIn } }) => ({
      member: {
        ...toMember(member, licence?.state === 'active', organisation.timezone, clock.now()),
        deviceToken: signIn.deviceToken,
      },
      organisation: toOrganisation(organisation),
      licence,
    })),
  ];
}
