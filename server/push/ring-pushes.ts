import { members, organisations, signIns } from '@/drizzle/schema';
import type { LiveCall } from '@shared/contracts/live-calls';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Services } from '../services';
import { ringWording } from './ring-wording';

/** Opens the Incoming sheet on the devices of members whose phones have started to ring. */
export function ringPushes({ db, clock, push, switchboard }: Services) {
  const devicesOf = db
    .select({
      token: signIns.deviceToken,
      ownLanguage: members.language,
      language: organisations.language,
      country: organisations.country,
    })
    .from(members)
    .innerJoin(organisations, eq(organisations.id, members.orgId))
    .innerJoin(signIns, eq(signIns.email, members.email))
    .where(
      and(
        eq(members.orgId, sql.placeholder('orgId')),
        sql`${members.id} = any(${sql.placeholder('memberIds')})`,
        isNotNull(signIns.deviceToken),
        gt(signIns.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('devices_of_members');

  async function membersRung(call: LiveCall, memberIds: string[]) {
    // Whoever asked for the ring, by dialling or picking up, has the app open already.
    const unaware = memberIds.filter((id) => !call.rings.some(({ member, claimed }) => member.id === id && claimed));
    if (unaware.length === 0) return;
    const devices = await devicesOf.execute({ orgId: call.orgId, memberIds: unaware, now: new Date(clock.now()) });
    if (devices.length === 0) return;
    const deadTokens = await push.send(
      devices.map(({ token, ownLanguage, language, country }) => ({
        deviceToken: token as string,
        callId: call.id,
        ...ringWording(call, ownLanguage ?? language, country),
      })),
    );
    if (deadTokens.length === 0) return;
    await db.update(signIns).set({ deviceToken: null }).where(inArray(signIns.deviceToken, deadTokens));
  }

  return switchboard.join({ membersRung });
}
