import { licences, organisations } from '@/drizzle/schema';
import { dateOfWallTime, dayMs, minuteMs } from '@shared/schedule/wall-clock';
import { between, eq } from 'drizzle-orm';
import { publish } from '../events/topics';
import { licenceEnd } from '../records/licence';
import { recurringJob } from '../recurring-job';
import type { Services } from '../services';

/** Tells colleagues when a licence has run out at midnight. The gate and routing read the clock and never wait for this. */
export function licenceExpiries(services: Services) {
  const { db, clock } = services;
  let toldUntil = clock.now();

  async function announceExpiries() {
    const now = clock.now();
    const nearby = await db
      .selectDistinct({ orgId: licences.orgId, validUntil: licences.validUntil, timezone: organisations.timezone })
      .from(licences)
      .innerJoin(organisations, eq(organisations.id, licences.orgId))
      .where(between(licences.validUntil, dateOfWallTime(toldUntil - 2 * dayMs), dateOfWallTime(now)));
    for (const licence of nearby) {
      const end = licenceEnd(licence, licence.timezone);
      if (end <= toldUntil || end > now) continue;
      const event = { type: 'setup', id: null, at: new Date(end).toISOString() } as const;
      await publish(db, licence.orgId, { ...event, resource: 'licences' }, { ...event, resource: 'members' });
    }
    toldUntil = now;
  }

  return recurringJob(minuteMs, announceExpiries)(services);
}
