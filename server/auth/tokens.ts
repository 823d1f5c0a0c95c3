import type { Tokens } from '@shared/contracts/auth';
import { jwtVerify, SignJWT } from 'jose';
import { createSecretKey } from 'node:crypto';
import type { Clock } from '../clock';

const accessLifetimeSec = 15 * 60;
/** A device that stays away this long signs in again. */
export const refreshLifetimeSec = 90 * 24 * 60 * 60;

/** Which sign-in a token belongs to, and which of its pairs of tokens it is from. */
export interface TokenClaims {
  signInId: string;
  generation: number;
}

type Purpose = 'access' | 'refresh';

export function createTokens(authSecret: string, clock: Clock) {
  const key = createSecretKey(authSecret, 'utf8');

  const sign = ({ signInId, generation }: TokenClaims, purpose: Purpose, lifetimeSec: number) =>
    new SignJWT({ signInId, generation })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(purpose)
      .setExpirationTime(Math.floor(clock.now() / 1000) + lifetimeSec)
      .sign(key);

  return {
    issue: async (claims: TokenClaims): Promise<Tokens> => ({
      accessToken: await sign(claims, 'access', accessLifetimeSec),
      refreshToken: await sign(claims, 'refresh', refreshLifetimeSec),
    }),
    read: (token: string, purpose: Purpose): Promise<TokenClaims | undefined> =>
      jwtVerify<TokenClaims>(token, key, {
        algorithms: ['HS256'],
        audience: purpose,
        currentDate: new Date(clock.now()),
      }).then(
        ({ payload }) => payload,
        () => undefined,
      ),
  };
}
