import { contactNumbers, contacts, licences, members } from '@/drizzle/schema';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queries } from '../../server/database/database';
import { isLicensed } from '../../server/records/licence';
import { loadRoutingSetup } from '../../server/records/routing-setup';
import type { Cast } from './simulate-day';

/** An organisation's set-up, members and contacts as they stand, in an order that does not depend on their ids. */
export async function loadCast(db: Queries, orgId: string, now: number): Promise<Cast> {
  const setup = await loadRoutingSetup(db, orgId);
  const memberRows = await db
    .select()
    .from(members)
    .leftJoin(licences, eq(licences.memberId, members.id))
    .where(and(eq(members.orgId, orgId), isNull(members.removedAt)))
    .orderBy(members.email);
  return {
    setup,
    members: memberRows.map(({ members: { id, name, mobileNumber }, licences: licence }) => ({
      ...{ id, name, mobileNumber, licensed: isLicensed(licence, setup.organisation.timezone, now) },
      ...{ connectOnPickup: false, fallback: null, returnsAt: null, reservedCallId: null, inCall: false },
      state: 'available',
    })),
    contacts: await db
      .select({ name: contacts.name, e164: contactNumbers.e164 })
      .from(contactNumbers)
      .innerJoin(contacts, eq(contacts.id, contactNumbers.contactId))
      .where(eq(contactNumbers.orgId, orgId))
      .orderBy(contactNumbers.e164),
  };
}
