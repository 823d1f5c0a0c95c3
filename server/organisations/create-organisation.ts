import { licences, members, messages, organisations } from '@/drizzle/schema';
import type { Language } from '@shared/language';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../database/database';
import { claimPrefixes } from './prefixes';
import { standardVoicemail } from './standard-voicemail';

export interface NewOrganisation {
  name: string;
  country: string;
  timezone: string;
  language: Language;
  numberPrefixes: string[];
  adminEmail: string;
  adminName: string;
  licences: number;
  validUntil: string;
}

/** An organisation with its standard voicemail message, its licences and a first administrator who holds one. */
export async function createOrganisation(db: Queries, now: number, details: NewOrganisation) {
  const { adminEmail, adminName, licences: licenceCount, validUntil, ...organisation } = details;
  const [orgId, adminId, voicemailMessageId] = [randomUUID(), randomUUID(), randomUUID()];
  const at = new Date(now);
  const voicemail = await standardVoicemail(details.language);

  await db.transaction(async (tx) => {
    await claimPrefixes(tx, orgId, details.numberPrefixes);
    await tx.insert(organisations).values({ ...organisation, id: orgId, voicemailMessageId, createdAt: at });
    await tx.insert(messages).values({ ...voicemail, id: voicemailMessageId, orgId, source: 'text' });
    await tx.insert(members).values({
      id: adminId,
      orgId,
      email: adminEmail,
      name: adminName,
      role: 'admin',
      updatedAt: at,
    });
    await tx
      .insert(licences)
      .values(
        Array.from({ length: licenceCount }, (_, index) => ({ orgId, validUntil, memberId: index ? null : adminId })),
      );
  });
  return { orgId, adminId, voicemailMessageId };
}
