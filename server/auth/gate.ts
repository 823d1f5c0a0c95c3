import { licences, members, organisations, signIns } from '@/drizzle/schema';
import type { Access } from '@shared/contracts/endpoint';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { Refusal } from '../http/refusal';
import type { Actor } from '../http/route';
import { unlessSilent } from '../http/unless-silent';
import { toLicence } from '../records/licence';
import type { Services } from '../services';
import { noLicence, notAdmin, notMember, unauthenticated } from './refusals';
import { createTokens } from './tokens';

export type Gate = ReturnType<typeof createGate>;

/** Decides who gets in. Nothing is cached, so a sign-out, a removal or a lost licence counts from the next request. */
export function createGate({ db, clock, settings }: Services) {
  const tokens = createTokens(settings.authSecret, clock);
  const signInsWithMember = db
    .select({ signIn: signIns, member: members, organisation: organisations, licence: licences })
    .from(signIns)
    .leftJoin(members, and(eq(members.email, signIns.email), isNull(members.removedAt)))
    .leftJoin(organisations, eq(organisations.id, members.orgId))
    .leftJoin(licences, eq(licences.memberId, members.id))
    .where(sql`${signIns.id} = any(${sql.placeholder('ids')})`)
    .prepare('sign_ins_with_member');

  const lookUp = (ids: string[]) => unlessSilent(signInsWithMember.execute({ ids }));

  type Row = Awaited<ReturnType<typeof lookUp>>[number];

  function judge(row: Row | undefined, access: Access): Actor | Refusal {
    if (!row) return unauthenticated();
    const { signIn, member, organisation } = row;
    if (!member || !organisation) return notMember();
    const licence = row.licence && toLicence(row.licence, organisation.timezone, clock.now());
    if (access !== 'signed_in' && licence?.state !== 'active') return noLicence();
    if (access === 'admin' && member.role !== 'admin') return notAdmin();
    return { orgId: organisation.id, signIn, member, organisation, licence };
  }

  return {
    async admit(accessToken: string | undefined, access: Access): Promise<Actor> {
      const claims = await tokens.read(accessToken ?? '', 'access');
      if (!claims) throw unauthenticated();
      const { signInId, generation } = claims;
      const [row] = await lookUp([signInId]);
      if (row && row.signIn.receivedGeneration < generation) {
        await db
          .update(signIns)
          .set({ receivedGeneration: generation })
          .where(and(eq(signIns.id, signInId), lt(signIns.receivedGeneration, generation)));
      }
      const verdict = judge(row, access);
      if (verdict instanceof Refusal) throw verdict;
      return verdict;
    },

    /** Whether each of these sign-ins still belongs to a licensed member. */
    async recheck(ids: string[]): Promise<Map<string, Actor | Refusal>> {
      const rows = new Map((await lookUp(ids)).map((row) => [row.signIn.id, row]));
      return new Map(ids.map((id) => [id, judge(rows.get(id), 'member')]));
    },
  };
}
