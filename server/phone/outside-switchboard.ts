import { numbers } from '@/drizzle/schema';
import { and, eq } from 'drizzle-orm';
import type { Queries } from '../database/database';
import { invalidField } from '../http/refusals';

/** Ringing one of the organisation's own numbers would only bring the call back in. */
export async function assertOutsideSwitchboard(db: Queries, orgId: string, e164: string, field: string): Promise<void> {
  if ((await db.$count(numbers, and(eq(numbers.orgId, orgId), eq(numbers.e164, e164)))) === 0) return;
  throw invalidField(field, {
    en: 'This is one of the company’s own numbers. Give the number of a phone.',
    fi: 'Tämä on yrityksen oma vaihdenumero. Anna puhelimen numero.',
    sv: 'Det här är ett av företagets egna nummer. Ange numret till en telefon.',
  });
}
