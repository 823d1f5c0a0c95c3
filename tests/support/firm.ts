import { licences, members, organisations } from '@/drizzle/schema';
import { createSignIns } from '@/server/auth/sign-ins';
import { createOrganisation } from '@/server/organisations/create-organisation';
import { eq } from 'drizzle-orm';
import { randomInt, randomUUID } from 'node:crypto';
import { apiClient } from './api-client';

const names = ['Aino Aalto', 'Benjamin Berg', 'Cecilia Castrén', 'Daniel Dahl', 'Elina Eskola', 'Fanni Forsman'];
const validUntil = '2099-12-31';
const freshTokenMs = 10 * 60_000;

// Firms in several processes can share one phone network, so each process starts counting somewhere else.
let firms = randomInt(10_000, 90_000);

/** A new device signed in as `email`. It signs in anew when a test moves the clock past its token. */
export function signedIn(server, email: string, url = server.url) {
  const signIn = () => createSignIns(server).start(email);
  let current;
  async function accessToken() {
    const now = server.clock.now();
    if (!current || Math.abs(now - current.at) > freshTokenMs) current = { at: now, tokens: signIn() };
    try {
      return (await current.tokens).accessToken;
    } catch (error) {
      current = undefined;
      throw error;
    }
  }
  return { ...apiClient(url, accessToken), accessToken, signIn };
}

/**
 * A Finnish firm with an administrator and `agents` agents, all licensed, Available and with mobile numbers that no
 * other firm has. `server` needs `url`, `db`, `clock` and `settings.authSecret`.
 */
export async function createFirm(server, { agents = 3, spareLicences = 2, ...organisation } = {}) {
  const serial = ++firms;
  const prefix = `+3589${serial}`;
  const emailOf = (index) => `member${index}@firm${serial}.example.com`;
  const mobileOf = (index) => `+35840${serial}${String(index).padStart(3, '0')}`;
  const { orgId, adminId, voicemailMessageId } = await createOrganisation(server.db, server.clock.now() - 60_000, {
    name: 'Koivu Oy',
    country: 'FI',
    timezone: 'Europe/Helsinki',
    language: 'en',
    numberPrefixes: [prefix],
    adminEmail: emailOf(0),
    adminName: 'Maija Mäkelä',
    licences: 1 + spareLicences,
    validUntil,
  });
  if (Object.keys(organisation).length)
    await server.db.update(organisations).set(organisation).where(eq(organisations.id, orgId));

  const asMember = ({ id, name, email, mobileNumber }) => ({
    id,
    name,
    email,
    mobileNumber,
    ...signedIn(server, email),
  });
  const counts = { members: 0, numbers: 0, outsiders: 0 };

  async function addMember({ licence = {}, ...columns } = {}) {
    const index = ++counts.members;
    const at = new Date(server.clock.now() - 60_000);
    const row = {
      id: randomUUID(),
      orgId,
      name: names[index - 1] ?? `Member ${index}`,
      email: emailOf(index),
      mobileNumber: mobileOf(index),
      updatedAt: at,
      ...columns,
    };
    await server.db.insert(members).values(row);
    if (licence) await server.db.insert(licences).values({ orgId, memberId: row.id, validUntil, ...licence });
    return asMember(row);
  }

  const [admin] = await server.db
    .update(members)
    .set({ mobileNumber: mobileOf(0) })
    .where(eq(members.id, adminId))
    .returning();
  return {
    orgId,
    voicemailMessageId,
    admin: asMember(admin),
    agents: await Promise.all(Array.from({ length: agents }, () => addMember())),
    /** Takes any column of `members`, and `licence`: null for none, or columns of `licences`. */
    addMember,
    /** An unused number within the firm's prefix. */
    nextNumber: () => `${prefix}${String(++counts.numbers).padStart(3, '0')}`,
    /** An unused Finnish mobile number for someone outside the firm. */
    nextOutsider: () => `+35850${serial}${String(++counts.outsiders).padStart(3, '0')}`,
  };
}
