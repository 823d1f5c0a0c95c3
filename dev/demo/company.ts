import { licences, members, organisations, signIns } from '@/drizzle/schema';
import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { randomUUID } from 'node:crypto';
import { saveContacts } from '../../server/contacts/store';
import type { Queries } from '../../server/database/database';
import { publish } from '../../server/events/topics';
import { createOrganisation, type NewOrganisation } from '../../server/organisations/create-organisation';
import type { Services } from '../../server/services';
import { demoLogins, emailOf, sharedContacts, staff, type StaffKey } from './people';
import { addRouting } from './routing';

const timezone = 'Europe/Helsinki';
const isoDay = (day: DateTime) => day.toFormat('yyyy-MM-dd');

type Founding = Pick<NewOrganisation, 'name' | 'adminEmail' | 'adminName' | 'licences'>;

async function found(tx: Queries, today: DateTime, founding: Founding) {
  const at = today.minus({ months: 2 }).toJSDate();
  const validUntil = isoDay(today.plus({ years: 2 }).endOf('year'));
  const details = { country: 'FI', timezone, language: 'en', validUntil } as const;
  const created = await createOrganisation(tx, at.getTime(), { ...founding, ...details, numberPrefixes: [] });
  // No operator would allot every number to two firms, so this goes past the check for it.
  await tx
    .update(organisations)
    .set({ numberPrefixes: ['+'], allowForeign: true, allowPremiumRate: true })
    .where(eq(organisations.id, created.orgId));
  return { ...created, at, validUntil };
}

async function addHalla(services: Services, tx: Queries, today: DateTime): Promise<string> {
  const founding = {
    name: 'Halla Lämpö Oy',
    adminEmail: demoLogins.admin.email,
    adminName: staff.maija.name,
    licences: 3,
  };
  const { orgId, adminId, voicemailMessageId, at, validUntil } = await found(tx, today, founding);

  const memberIds = {} as Record<StaffKey, string>;
  for (const key of Object.keys(staff) as StaffKey[]) {
    const email = emailOf(key);
    const id = (memberIds[key] = email === founding.adminEmail ? adminId : randomUUID());
    await tx
      .insert(members)
      .values({ ...staff[key], id, orgId, email, updatedAt: at })
      .onConflictDoUpdate({ target: members.id, set: staff[key] });
    const lastDay = email === demoLogins.expired.email ? isoDay(today.minus({ weeks: 5 })) : validUntil;
    await tx.insert(licences).values({ orgId, memberId: id, validUntil: lastDay }).onConflictDoNothing();
    // As if the app were on their phone, so that there are pushes to see.
    await tx
      .insert(signIns)
      .values({ email, deviceToken: `ExponentPushToken[${key}]`, expiresAt: new Date(validUntil) });
  }

  await addRouting(services, tx, { orgId, voicemailMessageId, memberIds });
  const contacts = sharedContacts.map(([name, company, ...numbers]) => ({ id: randomUUID(), name, company, numbers }));
  await saveContacts(tx, orgId, contacts);
  // The server is already running, and has seen a database with no numbers.
  await publish(tx, orgId, { type: 'setup', resource: 'numbers', id: null, at: at.toISOString() });
  return orgId;
}

/** Adds the demo company and an empty organisation unless the database has them, and gives the company's id. */
export async function ensureDemoCompany(services: Services): Promise<string> {
  const { db, clock } = services;
  const [admin] = await db.select().from(members).where(eq(members.email, demoLogins.admin.email));
  if (admin) return admin.orgId;

  const today = DateTime.fromMillis(clock.now(), { zone: timezone });
  return db.transaction(async (tx) => {
    await found(tx, today, {
      name: 'Studio Kaisla Oy',
      adminEmail: demoLogins.empty.email,
      adminName: 'Noora Kaisla',
      licences: 10,
    });
    return addHalla(services, tx, today);
  });
}
