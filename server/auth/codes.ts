import { signInCodes } from '@/drizzle/schema';
import { limits } from '@shared/limits';
import { and, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';
import { createHmac, randomInt } from 'node:crypto';
import { tooOften } from '../http/refusals';
import type { Services } from '../services';
import { spentCode, wrongCode } from './refusals';

export const codeLifetimeMin = 10;
const hourMs = 60 * 60 * 1000;

export function createCodes({ db, clock, settings }: Services) {
  // Six digits are quickly tried against a plain hash, so the hash is keyed.
  const hash = (email: string, code: string) =>
    createHmac('sha256', settings.authSecret).update(`sign-in code ${email} ${code}`).digest('hex');

  return {
    async issue(email: string): Promise<string> {
      const now = clock.now();
      const code = randomInt(1_000_000).toString().padStart(6, '0');
      const fresh = { codeHash: hash(email, code), attempts: 0, expiresAt: new Date(now + codeLifetimeMin * 60_000) };
      const countedLongAgo = lt(signInCodes.sentSince, new Date(now - hourMs));
      await db
        .delete(signInCodes)
        .where(
          and(countedLongAgo, sql`(${eq(signInCodes.email, email)} or ${lt(signInCodes.expiresAt, new Date(now))})`),
        );
      const issued = await db
        .insert(signInCodes)
        .values({ email, sentSince: new Date(now), ...fresh })
        .onConflictDoUpdate({
          target: signInCodes.email,
          set: { ...fresh, sentCount: sql`${signInCodes.sentCount} + 1` },
          setWhere: lt(signInCodes.sentCount, limits.signInCodesPerEmailPerHour),
        });
      if (issued.rowCount) return code;
      const [counted] = await db.select().from(signInCodes).where(eq(signInCodes.email, email));
      throw tooOften((counted?.sentSince.getTime() ?? now) + hourMs - now);
    },

    /** One statement counts the attempt and spends a right code, so parallel guesses gain nothing. */
    async redeem(email: string, code: string): Promise<void> {
      const [attempt] = await db
        .update(signInCodes)
        .set({
          attempts: sql`${signInCodes.attempts} + 1`,
          codeHash: sql`nullif(${signInCodes.codeHash}, ${hash(email, code)})`,
        })
        .where(
          and(
            eq(signInCodes.email, email),
            isNotNull(signInCodes.codeHash),
            gt(signInCodes.expiresAt, new Date(clock.now())),
            lt(signInCodes.attempts, limits.signInCodeAttempts),
          ),
        )
        .returning();
      if (!attempt) throw spentCode();
      if (attempt.codeHash !== null) throw wrongCode();
    },
  };
}
