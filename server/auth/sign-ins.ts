import { signIns } from '@/drizzle/schema';
import type { Tokens } from '@shared/contracts/auth';
import { and, eq, lt, lte } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { send } from '../events/bus';
import { signInEnded } from '../events/topics';
import type { Services } from '../services';
import { unauthenticated } from './refusals';
import { createTokens, refreshLifetimeSec } from './tokens';

export function createSignIns({
  db,
  clock,
  settings,
}: Pick<Services, 'db' | 'clock'> & { settings: { authSecret: string } }) {
  const tokens = createTokens(settings.authSecret, clock);
  const expiry = () => new Date(clock.now() + refreshLifetimeSec * 1000);

  async function end(signInId: string) {
    await db.delete(signIns).where(eq(signIns.id, signInId));
    await send(db, signInEnded, { signInId });
  }

  return {
    async start(email: string): Promise<Tokens> {
      const signInId = randomUUID();
      await db.delete(signIns).where(lt(signIns.expiresAt, new Date(clock.now())));
      await db.insert(signIns).values({ id: signInId, email, expiresAt: expiry() });
      return tokens.issue({ signInId, generation: 1 });
    },

    /**
     * A refresh token can be sent again until a token of the next pair has been used, since the reply may have been
     * lost. After that its use means that two parties hold it, and the sign-in ends for both.
     */
    async refresh(refreshToken: string): Promise<Tokens> {
      const claims = await tokens.read(refreshToken, 'refresh');
      if (!claims) throw unauthenticated();
      const { signInId, generation } = claims;
      const rotated = await db
        .update(signIns)
        .set({ receivedGeneration: generation, expiresAt: expiry() })
        .where(and(eq(signIns.id, signInId), lte(signIns.receivedGeneration, generation)));
      if (rotated.rowCount) return tokens.issue({ signInId, generation: generation + 1 });
      await end(signInId);
      throw unauthenticated();
    },

    async signOut(refreshToken: string): Promise<void> {
      const claims = await tokens.read(refreshToken, 'refresh');
      if (claims) await end(claims.signInId);
    },
  };
}
